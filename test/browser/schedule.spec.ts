import { expectTexts, fillFields, findAll, findFirst, tapEach } from './support/actions';
import { expect, test } from './support/fixtures';
import { enterResult, setUpTeam, startLiveGame } from './support/flows';

for (const timezoneId of ['America/New_York', 'Asia/Seoul']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test.beforeEach(async ({ page }) => {
      await setUpTeam(page);
      await tapEach(page, 'tab-schedule', 'add-training');
      await fillFields(page, { 'event-date': '2027-03-02', 'event-time': '20:30' });
      await tapEach(page, 'event-repeat');
      await fillFields(page, { 'repeat-until': '2027-03-30' });
      await tapEach(page, 'event-save');
    });

    test('a weekly training keeps its local day and time', async ({ page }) => {
      await expect(findAll(page, 'dot-training')).toHaveCount(5);
      await tapEach(page, 'day-2027-03-30');
      await expectTexts(page, { 'event-row': /8:30 PM/ });
    });

    test('an occurrence and all that follow can be deleted', async ({ page }) => {
      await tapEach(
        page,
        'day-2027-03-16',
        'event-row',
        'event-edit',
        'event-delete',
        'scope-following',
        'confirm',
      );
      await expect(findAll(page, 'dot-training')).toHaveCount(2);
      await expect(page.getByText('No events')).toBeVisible();
    });

    test('one occurrence can be cancelled', async ({ page }) => {
      await tapEach(page, 'event-row', 'event-edit', 'event-cancelled', 'event-save', 'confirm');
      await expect(findFirst(page, 'event-edit')).toBeVisible();
      await tapEach(page, 'back');
      await expectTexts(page, { 'event-row': /Cancelled/ });
      await tapEach(page, 'day-2027-03-09');
      await expect(findFirst(page, 'event-row')).not.toContainText('Cancelled');
    });
  });
}

test('deleting a game asks with its result, event count and rating count', async ({ page }) => {
  await startLiveGame(page);
  for (const scorer of [7, 8, 11]) await tapEach(page, 'record-goal', `pick-${scorer}`, 'pick-9');
  await tapEach(page, 'record-groundball', 'pick-2', 'quick-save', 'quick-oppgoal');
  await tapEach(page, 'end-game', 'confirm', ...Array(10).fill('rating-value-7'), 'rating-skip');
  await tapEach(page, 'ratings-save', 'event-edit', 'event-delete');
  await expect(page.getByText('Removes the 3–1 result, 9 events and 10 ratings.')).toBeVisible();
});

test('a game started by mistake returns to scheduled', async ({ page }) => {
  await setUpTeam(page);
  await tapEach(
    page,
    'tab-schedule',
    'play-now',
    'clock-toggle',
    'live-menu',
    'live-revert',
    'confirm',
  );
  await expect(findFirst(page, 'enter-score')).toBeVisible();
  await tapEach(page, 'back');
  await expect(findAll(page, 'event-row')).toHaveCount(1);
  await expect(findAll(page, 'resume-live')).toHaveCount(0);
});

test('scrolling the log loads its earlier events', async ({ page }) => {
  await setUpTeam(page);
  await enterResult(page, 'Foxes', 15, 10);
  await tapEach(page, 'event-row', 'open-log');
  await findFirst(page, 'log-earlier').scrollIntoViewIfNeeded();
  await expect(findAll(page, 'log-row')).toHaveCount(25);
});
