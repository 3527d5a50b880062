import { createRandomSource } from '@/lib/random';

import {
  downloadFile,
  expectTexts,
  failNextCommit,
  fillFields,
  findAll,
  findFirst,
  getPoint,
  tapEach,
  uploadFile,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { importRoster, setUpTeam } from './support/flows';
import { waitForStableDom } from './support/tour';

const RELOAD_COUNT = 50;

test('reloading at random moments loses and doubles no confirmed event', async ({ page }) => {
  test.slow();
  const random = createRandomSource(2027);
  const readScore = async () => Number(await findFirst(page, 'score-them').textContent());
  await setUpTeam(page);
  await tapEach(page, 'tab-schedule', 'play-now');
  for (let reloadIndex = 0; reloadIndex < RELOAD_COUNT; reloadIndex += 1) {
    const previousScore = await readScore();
    await tapEach(page, 'quick-oppgoal');
    await page.waitForTimeout(random() * 60);
    const confirmedScore = await readScore();
    await page.reload();
    expect([confirmedScore, previousScore + 1]).toContain(await readScore());
  }
});

test('a read error shows a way back, and the screen works on a retry', async ({ page }) => {
  await page.addInitScript(() => (window.failNextStatement = 'group by'));
  await setUpTeam(page);
  await tapEach(page, 'tab-stats');
  await expect(findFirst(page, 'error-screen')).toBeVisible();
  await expect(findFirst(page, 'tab-team')).toBeVisible();
  await tapEach(page, 'error-retry');
  await expectTexts(page, { 'stat-winrate': '—' });
});

async function submitWithRetry(page, testId) {
  await findFirst(page, testId).waitFor();
  await waitForStableDom(page);
  await failNextCommit(page);
  await tapEach(page, testId, 'retry');
}

async function submitTwice(page, testId) {
  await findFirst(page, testId).click({ trial: true });
  await findFirst(page, testId).evaluate((element) => {
    element.click();
    element.click();
  });
}

for (const [fault, submit] of Object.entries({
  'a failed write and a retry': submitWithRetry,
  'a double tap': submitTwice,
})) {
  test.describe(`after ${fault}, exactly one copy is saved`, () => {
    test('of a team, a player, a uniform and a season', async ({ page }) => {
      await page.goto('/');
      await fillFields(page, { 'setup-name': 'Herons' });
      await submit(page, 'setup-done');
      await tapEach(page, 'add-player');
      await fillFields(page, { 'player-name': 'Sam Lee' });
      await submit(page, 'player-save');
      await tapEach(page, 'open-uniform', 'pattern-sash');
      await submit(page, 'uniform-save');
      await tapEach(page, 'team-card', 'format-7v7');
      await submit(page, 'team-save');
      await tapEach(page, 'team-card', 'new-season');
      await submit(page, 'season-start');

      await expect(findAll(page, /^roster-/)).toHaveText([/Sam Lee/]);
      await tapEach(page, 'open-uniform');
      await expect(findFirst(page, 'pattern-sash')).toBeChecked();
      await tapEach(page, 'back', 'open-teams');
      await expect(findAll(page, 'team-row')).toHaveText([/Herons.*7v7/]);
      await tapEach(page, 'sheet-close', 'tab-stats', 'open-seasons');
      await expect(findAll(page, 'season-row')).toHaveCount(3);
    });

    test('of an import, a lineup, a formation and a board', async ({ page }) => {
      await setUpTeam(page);
      await tapEach(page, 'import-roster');
      await uploadFile(page, 'import-file', '#7 Sam Lee');
      await submit(page, 'import-commit');
      await tapEach(page, 'tab-lineup');
      await submit(page, 'lineup-auto');
      for (const path of [
        ['lineup-custom', 'builder-save'],
        ['lineup-save'],
        ['tab-board', 'board-save'],
      ]) {
        await tapEach(page, ...path);
        await fillFields(page, { 'name-input': 'Opener' });
        await submit(page, 'name-save');
      }

      await tapEach(page, 'board-menu', 'board-saved');
      await expect(findAll(page, 'saved-row')).toHaveText([/Opener/]);
      await page.goto('/');
      await expect(findFirst(page, 'placed-7')).toBeVisible();
      await tapEach(page, 'lineup-saved');
      await expect(findAll(page, 'saved-row')).toHaveText([/OpenerOpener/]);
    });

    test('of everything in a game', async ({ page }) => {
      await setUpTeam(page);
      await importRoster(page, 'GAM');
      const steps = [
        ['tab-schedule', 'add-game', 'event-save'],
        ['event-row', 'game-attendance', 'attendance-3'],
        ['back', 'plan-rotation', 'plan-save'],
        ['start-live'],

        ['record-goal', 'pick-2'],
        ['sheet-close', 'quick-oppgoal'],
        ['end-game', 'confirm'],
        ['rating-value-8', 'ratings-save'],
      ];
      for (const testIds of steps) {
        await tapEach(page, ...testIds.slice(0, -1));
        await submit(page, testIds.at(-1));
      }
      await expectTexts(page, {
        'game-score': '1–1',

        'rating-1': '8',
        'event-count': '2 events',
      });
      await tapEach(page, 'back');
      await expect(findAll(page, 'event-row')).toHaveCount(1);
    });

    test('of a setting, a purchase and a restore', async ({ page }) => {
      await setUpTeam(page);
      await tapEach(page, 'open-settings');
      const backup = await downloadFile(page, 'backup-save');
      await submit(page, 'theme-dark');
      await submit(page, 'buy-premium');
      await expectTexts(page, { 'buy-premium': /Owned/ });
      await uploadFile(page, 'backup-restore', backup);
      await submit(page, 'confirm');
      await expect(findFirst(page, 'theme-system')).toBeChecked();
      await tapEach(page, 'backup-undo', 'confirm');
      await expect(findFirst(page, 'theme-dark')).toBeChecked();
    });
  });
}

/** Two finger taps 120 ms apart by their own timestamps, however slowly they are delivered. */
async function doubleTap(page, testId, secondTestId = testId) {
  const session = await page.context().newCDPSession(page);
  const point = await getPoint(findFirst(page, testId), 0.8, 0.7);
  const startSeconds = Date.now() / 1000;
  async function sendTap(offsetSeconds) {
    const timestamp = startSeconds + offsetSeconds;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timestamp + 0.05,
    });
  }
  await sendTap(0);
  await findFirst(page, secondTestId).waitFor();
  await sendTap(0.17);
  await waitForStableDom(page);
}

test('the second tap of a double tap does not confirm a deletion', async ({ page }) => {
  await setUpTeam(page);
  await tapEach(page, 'tab-lineup', 'lineup-save', 'name-save', 'lineup-saved', 'saved-options');
  await doubleTap(page, 'saved-delete', 'confirm');
  await tapEach(page, 'cancel');
  await expect(findAll(page, 'saved-row')).toHaveCount(1);
});

test('a double tap advances one period', async ({ page }) => {
  await setUpTeam(page);
  await tapEach(page, 'tab-schedule', 'play-now');
  await doubleTap(page, 'period-next');
  await expectTexts(page, { period: 'Q2' });
});

test('the second tap of a double tap does not close the sheet that the first opened', async ({
  page,
}) => {
  await setUpTeam(page);
  await doubleTap(page, 'open-teams', 'add-team');
  await expect(findFirst(page, 'add-team')).toBeVisible();
});
