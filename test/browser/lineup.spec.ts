import { measureDistance } from '@/lib/geometry';

import {
  downloadFile,
  dragByTouch,
  expectTexts,
  findAll,
  findFirst,
  getPoint,
  readPngSize,
  startTouchDrag,
  tapEach,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { importRoster, saveWithName, setUpTeam } from './support/flows';
import { waitForStableDom } from './support/tour';

const getCenter = (page, testId) => getPoint(findFirst(page, testId));

async function openLineup(page, options) {
  await setUpTeam(page, options);
  await importRoster(page, 'GAMD');
  await tapEach(page, 'tab-lineup');
}

test('Auto can be undone after it moves a player who was placed by hand', async ({ page }) => {
  await openLineup(page);
  await tapEach(page, 'bench-2');
  await findAll(page, 'empty-slot').filter({ hasText: 'G' }).click();
  await tapEach(page, 'lineup-auto', 'toast-action');
  await expect(findAll(page, /^placed-/)).toHaveCount(1);
});

test('a touch drag from the bench keeps the token under the finger, lights the target and fills it', async ({
  page,
}) => {
  await openLineup(page);
  const slot = await getCenter(page, 'empty-slot');
  const touch = await startTouchDrag(page, [await getCenter(page, 'bench-2'), slot]);
  await expect
    .poll(async () => measureDistance(await getCenter(page, 'dragged-item'), slot))
    .toBeLessThan(2);
  await expect(findFirst(page, 'drop-target')).toHaveCSS('opacity', '1');
  await touch.release();
  expect(await getCenter(page, 'placed-2')).toEqual(slot);
});

test('a scrolled bench lifts the player under the finger', async ({ page }) => {
  await setUpTeam(page);
  await importRoster(page, 'M'.repeat(15));
  await tapEach(page, 'tab-lineup');
  await findFirst(page, 'bench-13').scrollIntoViewIfNeeded();
  await waitForStableDom(page);
  const slot = await getCenter(page, 'empty-slot');
  await dragByTouch(page, await getCenter(page, 'bench-13'), slot);
  expect(await getCenter(page, 'placed-13')).toEqual(slot);
});

test('tapping a player and then a slot places the player', async ({ page }) => {
  await openLineup(page);
  await tapEach(page, 'bench-3', 'empty-slot');
  await expect(findFirst(page, 'placed-3')).toHaveAccessibleName(/Attack.*Out of position/);
});

test.describe('with the players placed', () => {
  test.beforeEach(async ({ page }) => {
    await openLineup(page);
    await tapEach(page, 'lineup-auto');
  });

  test('a drag from slot to slot swaps them', async ({ page }) => {
    const [first, second] = [await getCenter(page, 'placed-2'), await getCenter(page, 'placed-4')];
    await dragByTouch(page, first, second);
    await expect
      .poll(async () => [await getCenter(page, 'placed-4'), await getCenter(page, 'placed-2')])
      .toEqual([first, second]);
  });

  test('a drag to the bench empties the slot', async ({ page }) => {
    await dragByTouch(page, await getCenter(page, 'placed-2'), await getCenter(page, 'bench'));
    await expect(findFirst(page, 'bench-2')).toBeVisible();
  });

  test('two taps send a player to the bench', async ({ page }) => {
    await tapEach(page, 'placed-2', 'to-bench');
    await expect(findFirst(page, 'bench-2')).toBeVisible();
  });

  test('a cancelled drag changes nothing', async ({ page }) => {
    const touch = await startTouchDrag(page, [
      await getCenter(page, 'placed-2'),
      await getCenter(page, 'bench'),
    ]);
    await touch.cancel();
    await expect(findAll(page, 'dragged-item')).toHaveCount(0);
    await expect(findAll(page, /^placed-/)).toHaveCount(4);
  });

  test('the mode and the lineup of each mode survive a restart', async ({ page }) => {
    await tapEach(page, 'mode-women');
    await expect(findAll(page, 'empty-slot')).toHaveCount(12);
    await page.reload();
    await expect(findFirst(page, 'mode-women')).toBeChecked();
    await tapEach(page, 'mode-men');
    await expect(findAll(page, /^placed-/)).toHaveCount(4);
  });

  test('opening a saved lineup can be undone', async ({ page }) => {
    await saveWithName(page, 'lineup-save', 'Opener');
    await tapEach(page, 'placed-2', 'to-bench', 'lineup-saved', 'saved-row');
    await expect(findFirst(page, 'placed-2')).toBeVisible();
    await tapEach(page, 'toast-action');
    await expect(findFirst(page, 'bench-2')).toBeVisible();
  });

  test('a saved lineup can be renamed, duplicated and deleted', async ({ page }) => {
    await saveWithName(page, 'lineup-save', 'Opener');
    await tapEach(page, 'lineup-saved', 'saved-options');
    await saveWithName(page, 'saved-rename', 'Final');
    await tapEach(page, 'saved-options', 'saved-duplicate');
    await expect(findAll(page, 'saved-row')).toContainText(['Final copy', 'Final']);
    await tapEach(page, 'saved-options', 'saved-delete', 'confirm');
    await expect(findAll(page, 'saved-row')).toHaveCount(1);
  });
});

test("the builder refuses four men's attackers, with the reason", async ({ page }) => {
  await openLineup(page);
  await tapEach(page, 'lineup-custom');
  await findAll(page, 'empty-slot').filter({ hasText: 'M' }).first().click();
  await tapEach(page, 'builder-role-A');
  await expectTexts(page, { 'builder-status': 'Men’s needs 3 A, 3 M, 3 D and 1 G.' });
  await expect(findFirst(page, 'builder-save')).toBeDisabled();
});

test('a custom formation keeps a dragged marker and becomes the current one', async ({ page }) => {
  await openLineup(page);
  const original = await getCenter(page, 'empty-slot');
  await tapEach(page, 'lineup-custom');
  const target = await getPoint(findFirst(page, 'builder-field'), 0.7, 0.1);
  await dragByTouch(page, await getCenter(page, 'empty-slot'), target);
  await saveWithName(page, 'builder-save', 'Overload');
  await expectTexts(page, { 'open-formations': /Overload/ });
  expect((await getCenter(page, 'empty-slot')).x).toBeGreaterThan(original.x + 100);
});

test('Save to Photos writes the standard and square sizes', async ({ page }) => {
  await openLineup(page);
  await tapEach(page, 'lineup-export');
  expect(readPngSize(await downloadFile(page, 'export-photos'))).toEqual({
    width: 1080,
    height: 1350,
  });
  await tapEach(page, 'export-square');
  expect(readPngSize(await downloadFile(page, 'export-photos'))).toEqual({
    width: 1080,
    height: 1080,
  });
});

test('a denied photo permission shows a message and offers sharing', async ({ page }) => {
  await openLineup(page, { query: '?photos=denied' });
  await tapEach(page, 'lineup-export', 'export-photos');
  await expectTexts(page, { 'export-denied': /Use Share instead/ });
  expect(readPngSize(await downloadFile(page, 'export-share')).width).toBe(1080);
});
