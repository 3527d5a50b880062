import { expectTexts, fillFields, findAll, findFirst, tapEach, uploadFile } from './actions';
import { expect } from './fixtures';

export async function setUpTeam(page, { mode = 'men', query = '' } = {}) {
  await page.goto(`/${query}`);
  await fillFields(page, { 'setup-name': 'Herons' });
  await tapEach(page, `setup-mode-${mode}`, 'setup-done');
  await expect(findFirst(page, 'add-player')).toBeVisible();
}

export async function openSample(page, sampleName = '') {
  await page.goto(`/?sample=${sampleName}`);
  await expect(findFirst(page, 'lineup-field')).toBeVisible({ timeout: 300_000 });
}

export async function addPlayer(page, { name, number, position = 'M' }) {
  await tapEach(page, 'tab-team', 'add-player', `player-position-${position}`);
  await fillFields(page, { 'player-name': name, 'player-number': number });
  await tapEach(page, 'player-save');
  await expect(findFirst(page, 'add-player')).toBeVisible();
}

/** Adds one player per letter of `positions`, numbered from 1. */
export async function importRoster(page, positions) {
  const rows = [...positions].map(
    (position, index) => `${index + 1},Player ${index + 1},${position}`,
  );
  await tapEach(page, 'tab-team', 'import-roster');
  await uploadFile(page, 'import-file', ['Number,Name,Position', ...rows].join('\n'));
  await tapEach(page, 'import-commit');
  await expect(findFirst(page, 'roster-1')).toBeVisible();
}

/** Schedules a game for the selected day and opens its detail screen. */
export async function scheduleGame(page, opponent = 'Foxes') {
  await tapEach(page, 'tab-schedule', 'add-game');
  await fillFields(page, { 'event-opponent': opponent });
  await tapEach(page, 'event-save');
  await findAll(page, 'event-row').filter({ hasText: opponent }).click();
}

/** Starts a game with #1 in goal and #2 to #10 on the field. #11 is the spare goalie. */
export async function startLiveGame(page, options = {}) {
  await setUpTeam(page, options);
  await importRoster(page, 'GDDDMMAAAMG');
  await tapEach(page, 'tab-lineup', 'lineup-auto');
  await scheduleGame(page);
  await tapEach(page, 'start-live');
  await expectTexts(page, { 'score-us': '0' });
}

/** Ends the live game without ratings, which leaves its detail screen open. */
export async function finishGame(page) {
  await tapEach(page, 'end-game', 'confirm', 'ratings-save');
  await expect(findFirst(page, 'share-result')).toBeVisible();
  // The cards beneath the result render after the first frame.
  await expect(findFirst(page, 'open-log')).toBeVisible();
}

export async function enterResult(page, opponent, ourScore, theirScore) {
  await scheduleGame(page, opponent);
  await tapEach(page, 'enter-score');
  await fillFields(page, { 'final-us': ourScore, 'final-them': theirScore });
  await tapEach(page, 'score-save');
  await expectTexts(page, { 'game-score': `${ourScore}–${theirScore}` });
  await tapEach(page, 'back');
}

export async function saveWithName(page, testId, name) {
  await tapEach(page, testId);
  await fillFields(page, { 'name-input': name });
  await tapEach(page, 'name-save');
}
