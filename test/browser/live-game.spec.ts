import {
  expectTexts,
  failNextCommit,
  fillFields,
  findAll,
  findFirst,
  setDeviceTime,
  tapEach,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { finishGame, startLiveGame } from './support/flows';

test.beforeEach(async ({ page }) => {
  await setDeviceTime(page, 0);
  await startLiveGame(page);
});

test('a goal with its assist takes three taps, and one Undo removes both', async ({ page }) => {
  await tapEach(page, 'record-goal', 'pick-7', 'pick-9');
  await expect(findAll(page, 'log-row')).toHaveText([/Assist.*#9/, /Goal.*#7/]);
  await tapEach(page, 'live-undo');
  await expect(findAll(page, 'log-row')).toHaveCount(0);
});

test('Undo after Next period restores the period and keeps the score', async ({ page }) => {
  await tapEach(page, 'quick-oppgoal');
  await expectTexts(page, { 'score-them': '1' });
  await tapEach(page, 'period-next');
  await expectTexts(page, { period: 'Q2' });
  await tapEach(page, 'live-undo');
  await expectTexts(page, { period: 'Q1', 'score-them': '1' });
});

test('after a failed Undo, the next one removes the same event', async ({ page }) => {
  await tapEach(page, 'quick-save', 'quick-oppgoal');
  await expectTexts(page, { 'score-them': '1' });
  await failNextCommit(page);
  await tapEach(page, 'live-undo');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await tapEach(page, 'live-undo');
  await expect(findAll(page, 'log-row')).toHaveText([/Save/]);
});

test('the Assist button takes the latest goal without one, and excludes its scorer', async ({
  page,
}) => {
  await tapEach(page, 'record-goal', 'pick-7', 'pick-none', 'record-goal', 'pick-8', 'pick-9');
  await expect(findAll(page, 'log-row')).toHaveCount(3);
  await tapEach(page, 'record-assist');
  await expect(findFirst(page, 'pick-7')).toBeDisabled();
});

test('an event is stamped at the first tap', async ({ page }) => {
  await tapEach(page, 'clock-toggle');
  await setDeviceTime(page, 470);
  await expectTexts(page, { clock: '4:10' });
  await tapEach(page, 'record-groundball');
  await setDeviceTime(page, 476);
  await tapEach(page, 'pick-2');
  await expectTexts(page, { 'log-row': /Q1 4:10/, clock: '4:04' });
});

test('the clock runs on while the app is closed', async ({ page }) => {
  await tapEach(page, 'clock-toggle');
  await setDeviceTime(page, 300);
  await expectTexts(page, { clock: '7:00' });
  await setDeviceTime(page, 390);
  await page.goto('/');
  await tapEach(page, 'resume-live');
  await expectTexts(page, { clock: '5:30' });
});

test('the clock does not run backwards when the device time does', async ({ page }) => {
  await tapEach(page, 'clock-toggle');
  await setDeviceTime(page, 300);
  await expectTexts(page, { clock: '7:00' });
  let deviceSeconds = -3600;
  await expect(async () => {
    deviceSeconds += 1;
    await setDeviceTime(page, deviceSeconds);
    expect(await findFirst(page, 'clock').textContent()).toMatch(/^6:/);
  }).toPass({ timeout: 15_000 });
});

test('the clock can be corrected', async ({ page }) => {
  await tapEach(page, 'clock-edit', 'stamp-period-3');
  await fillFields(page, { 'stamp-minutes': 4, 'stamp-seconds': 30 });
  await tapEach(page, 'clock-save');
  await expectTexts(page, { period: 'Q3', clock: '4:30' });
});

test('editing the kind of an entry recounts the score', async ({ page }) => {
  await tapEach(
    page,
    'quick-oppgoal',
    'log-row',
    'log-kind',
    'kind-goal',
    'log-player',
    'pick-8',
    'log-save',
  );
  await expectTexts(page, { 'score-us': '1', 'score-them': '0', 'log-row': /Goal.*#8/ });
});

test('the one-tap shortcuts credit whoever is in goal', async ({ page }) => {
  await tapEach(page, 'quick-save', 'goalie-change', 'pick-11');
  await expectTexts(page, { 'goalie-change': /#11/ });
  await tapEach(page, 'quick-oppgoal');
  await finishGame(page);
  await expectTexts(page, {
    'box-1-saves': '1',
    'box-1-goalsAllowed': '0',
    'box-11-goalsAllowed': '1',
  });
});

test('a penalty counts down, and a goal against releases it', async ({ page }) => {
  await tapEach(page, 'clock-toggle', 'record-penalty', 'pick-4', 'penalty-personal-120');
  await setDeviceTime(page, 30);
  await expectTexts(page, { 'penalty-timer': '#4 1:30', strength: 'Man-down' });
  await tapEach(page, 'quick-oppgoal');
  await expect(findAll(page, 'penalty-timer')).toHaveCount(0);
});

test('in Korean with three penalties running, every control is on screen', async ({ page }) => {
  await tapEach(
    page,
    'back',
    'back',
    'tab-team',
    'open-settings',
    'language-ko',
    'back',
    'resume-live',
  );
  for (const number of [2, 3, 10]) await tapEach(page, 'record-penalty', `pick-${number}`);
  await expect(findAll(page, 'penalty-timer')).toHaveCount(3);
  for (const control of await findAll(page, /^(record-|quick-|penalty-timer|live-undo)/).all())
    await expect(control).toBeInViewport({ ratio: 1 });
  expect((await findFirst(page, 'log-list').boundingBox()).height).toBeGreaterThanOrEqual(88);
});

test('a game counts even if the app closes while rating', async ({ page }) => {
  await tapEach(page, 'record-goal', 'pick-7', 'pick-none', 'end-game', 'confirm');
  await expect(findFirst(page, 'rate-2')).toBeVisible();
  await page.goto('/stats');
  await expectTexts(page, { 'stat-record': '1-0-0' });
});

test('ratings and notes appear on the game', async ({ page }) => {
  await tapEach(page, 'end-game', 'confirm', 'rating-skip', 'rating-value-8');
  await fillFields(page, { 'ratings-notes': 'Good clears' });
  await tapEach(page, 'ratings-save');
  await expectTexts(page, { 'rating-2': '8', 'game-notes': 'Good clears' });
});

test('ratings and notes survive a reload before Save', async ({ page }) => {
  await tapEach(page, 'end-game', 'confirm', 'rating-value-8');
  await fillFields(page, { 'ratings-notes': 'Good clears' });
  // The debounced write of the notes has no visible effect to wait for.
  await page.waitForTimeout(1500);
  await page.reload();
  await tapEach(page, 'ratings-save');
  await expectTexts(page, { 'rating-1': '8', 'game-notes': 'Good clears' });
});

test('a missed goal can be added after the game', async ({ page }) => {
  await finishGame(page);
  await tapEach(page, 'open-log', 'log-add', 'log-player', 'pick-7', 'log-save', 'back');
  await expectTexts(page, { 'game-score': '1–0', 'box-7-goals': '1' });
});
