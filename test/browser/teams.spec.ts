import {
  drawOnBoard,
  expectTexts,
  fillFields,
  findAll,
  findFirst,
  tapEach,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addPlayer, enterResult, importRoster, setUpTeam } from './support/flows';

async function addGirlsTeam(page) {
  await tapEach(page, 'tab-team', 'open-teams', 'add-team', 'setup-mode-women', 'format-8v8');
  await fillFields(page, { 'setup-name': 'Girls U10' });
  await tapEach(page, 'setup-done');
}

async function switchTeam(page, name) {
  await tapEach(page, 'tab-team', 'open-teams');
  await findAll(page, 'team-row').filter({ hasText: name }).click();
  await expect(findFirst(page, 'open-teams')).toContainText(name);
}

async function expectTeam(page, { playerCount, slotCount, boardItemCount, opponent, record }) {
  await tapEach(page, 'tab-team');
  await expect(findAll(page, /^roster-/)).toHaveCount(playerCount);
  await tapEach(page, 'tab-lineup');
  await expect(findAll(page, 'empty-slot')).toHaveCount(slotCount);
  await tapEach(page, 'tab-board');
  await expect(findFirst(page, 'board-surface')).toHaveAccessibleName(
    new RegExp(`${boardItemCount} item`),
  );
  await tapEach(page, 'tab-schedule');
  await expect(findAll(page, 'event-row')).toHaveText([new RegExp(opponent)]);
  await tapEach(page, 'tab-stats');
  await expectTexts(page, { 'stat-record': record });
}

test("a girls' 8v8 team and a boys' full-field team stay separate through a new season", async ({
  page,
}) => {
  const boys = {
    playerCount: 7,
    slotCount: 10,
    boardItemCount: 1,
    opponent: 'Foxes',
    record: '1-0-0',
  };
  const girls = {
    playerCount: 3,
    slotCount: 8,
    boardItemCount: 0,
    opponent: 'Owls',
    record: '0-0-1',
  };
  await setUpTeam(page);
  await importRoster(page, 'GAAMMDD');
  await enterResult(page, 'Foxes', 3, 1);
  await tapEach(page, 'tab-board');
  await drawOnBoard(page, [0.3, 0.3], [0.7, 0.6]);
  await expectTeam(page, boys);

  await addGirlsTeam(page);
  await importRoster(page, 'GAM');
  await enterResult(page, 'Owls', 0, 4);
  await expectTeam(page, girls);

  await tapEach(page, 'tab-team', 'team-card', 'new-season', 'returning-3', 'season-start');
  await expectTeam(page, { ...girls, playerCount: 2, record: '0-0-0' });
  await tapEach(page, 'open-seasons');
  await findAll(page, 'season-row').filter({ hasText: 'All time' }).click();
  await expectTexts(page, { 'stat-record': girls.record });

  await switchTeam(page, 'Herons');
  await expectTeam(page, boys);
});

test('a live game can be resumed from another team', async ({ page }) => {
  await setUpTeam(page);
  await tapEach(page, 'tab-schedule', 'play-now', 'quick-oppgoal', 'back');
  await addGirlsTeam(page);
  await tapEach(page, 'resume-live');
  await expectTexts(page, { 'score-them': '1' });
  await expect(findFirst(page, 'record-goal')).toBeEnabled();
});

test('deleting a team opens the next one, and deleting the last returns to setup', async ({
  page,
}) => {
  await setUpTeam(page);
  await addGirlsTeam(page);
  await tapEach(page, 'team-card', 'team-delete', 'confirm');
  await expect(findFirst(page, 'open-teams')).toContainText('Herons');
  await tapEach(page, 'team-card', 'team-delete', 'confirm');
  await expect(findFirst(page, 'setup-name')).toBeVisible();
});

test('"Save and add another" keeps the name field focused and offers the next number', async ({
  page,
}) => {
  await setUpTeam(page);
  await tapEach(page, 'add-player');
  await fillFields(page, { 'player-name': 'Sam Lee' });
  await tapEach(page, 'player-save-another');
  await expect(findFirst(page, 'player-number')).toHaveValue('2');
  await expect(findFirst(page, 'player-name')).toBeFocused();
});

test('a custom uniform survives a restart', async ({ page }) => {
  await setUpTeam(page);
  await tapEach(page, 'open-uniform', 'pattern-hoops');
  await fillFields(page, { 'uniform-hex': '#123ABC' });
  await tapEach(page, 'uniform-save', 'open-uniform');
  await page.reload();
  await expect(findFirst(page, 'pattern-hoops')).toBeChecked();
  await expect(findFirst(page, 'uniform-hex')).toHaveValue('#123abc');
});

test.describe('on a Korean device', () => {
  test.use({ locale: 'ko-KR' });

  test('the app starts in Korean, also for a count of one', async ({ page }) => {
    await setUpTeam(page);
    await addPlayer(page, { name: '김민준', number: 7 });
    await expect(findFirst(page, 'team-card')).toContainText('선수 1명');
  });
});
