import { sum } from 'es-toolkit/math';

import { expectTexts, findAll, findFirst, setDeviceTime, tapEach } from './support/actions';
import { expect, test } from './support/fixtures';
import { finishGame, importRoster, scheduleGame, setUpTeam } from './support/flows';

const SHIFT_SECONDS = 360;

test.beforeEach(async ({ page }) => {
  await setDeviceTime(page, 0);
  await setUpTeam(page);
  await importRoster(page, 'GDDDMMMAAAGDDMMMAAA');
  await scheduleGame(page);
});

test('a planned game for 19 players with one injury gives the right minutes', async ({ page }) => {
  await tapEach(
    page,
    'plan-rotation',
    'cell-8-0',
    'pin-A',
    'plan-save',
    'start-live',
    'clock-toggle',
  );
  await setDeviceTime(page, 240);
  await expectTexts(page, { clock: '8:00' });
  await tapEach(page, 'open-subs', 'placed-8', 'subs-out');
  await expect(findAll(page, 'empty-slot')).toHaveCount(1);
  await tapEach(page, /^bench-(9|10|17|18|19)$/, 'sheet-close');

  for (let shift = 1; shift < 8; shift += 1) {
    await setDeviceTime(page, shift * SHIFT_SECONDS);
    await tapEach(page, 'shift-apply');
    await expect(findAll(page, 'shift-apply')).toHaveCount(0);
    if (shift % 2 === 0) {
      await tapEach(page, 'period-next');
      await expectTexts(page, { clock: '12:00' });
      await tapEach(page, 'clock-toggle');
    }
  }
  await setDeviceTime(page, 8 * SHIFT_SECONDS);
  await finishGame(page);

  const attackerMinutes = (await findAll(page, /^minutes-(9|10|17|18|19)$/).allTextContents()).map(
    (text) => parseInt(text),
  );
  expect(sum(attackerMinutes)).toBe(3 * 48 - 4);
  expect(Math.max(...attackerMinutes) - Math.min(...attackerMinutes)).toBeLessThanOrEqual(6);
  await tapEach(page, 'minutes-8');
  await expectTexts(page, { 'player-minutes': '4', 'player-share': '100.0%' });
  await tapEach(page, 'back', 'minutes-1');
  await expectTexts(page, { 'player-minutes': '24', 'player-share': '50.0%' });
});

test('"Played as planned" gives a score-only game the minutes of its plan', async ({ page }) => {
  await tapEach(page, 'plan-rotation');
  const plannedMinutes = await findFirst(page, 'planned-2').textContent();
  await tapEach(page, 'plan-save', 'enter-score', 'score-save', 'played-as-planned', 'confirm');
  await expectTexts(page, { 'minutes-2': plannedMinutes });
});

test('Undo after an injury returns the player to the field and to the game', async ({ page }) => {
  await tapEach(page, 'plan-rotation', 'cell-8-0', 'pin-A', 'plan-save', 'start-live');
  await tapEach(page, 'open-subs', 'placed-8', 'subs-out');
  await expect(findFirst(page, 'arrived-8')).toBeVisible();
  await tapEach(page, 'sheet-close', 'live-undo', 'open-subs', 'placed-8', /^bench-/);
  await expect(findFirst(page, 'bench-8')).toBeVisible();
});

test('a planned change names who goes on and off', async ({ page }) => {
  await tapEach(page, 'plan-rotation', 'plan-save', 'start-live', 'clock-toggle');
  await setDeviceTime(page, SHIFT_SECONDS);
  await tapEach(page, 'shift-apply');
  await expectTexts(page, { 'log-fold': /On( #\d+){8}\sOff( #\d+){8}/ });
});

test('the bench lists the most overdue player first', async ({ page }) => {
  await tapEach(
    page,
    'back',
    'tab-lineup',
    'lineup-auto',
    'tab-schedule',
    'event-row',
    'start-live',
    'clock-toggle',
  );
  await setDeviceTime(page, 120);
  await tapEach(page, 'open-subs', 'placed-2', 'bench-12');
  await expect(findAll(page, /^bench-/).last()).toHaveText(/^2 .*2 min$/);
});

test('an absent player leaves the picker and returns with one tap', async ({ page }) => {
  await tapEach(page, 'game-attendance', 'attendance-8', 'back', 'start-live', 'record-goal');
  await expect(findAll(page, /^pick-\d/)).toHaveCount(18);
  await tapEach(page, 'arrived-8');
  await expect(findFirst(page, 'pick-8')).toBeVisible();
});

test('the rotation card prints on one page', async ({ page, context }) => {
  await tapEach(page, 'plan-rotation', 'plan-share', 'export-print');
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const printPage = await context.newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
