import { drawOnBoard, expectTexts, findAll, findFirst, tapEach } from './support/actions';
import { expect, test } from './support/fixtures';
import { saveWithName, setUpTeam } from './support/flows';

test('the banner shows on Schedule and Stats only', async ({ page }) => {
  await setUpTeam(page);
  for (const [tab, bannerCount] of Object.entries({
    stats: 1,
    lineup: 0,
    board: 0,
    team: 0,
    schedule: 1,
  })) {
    await tapEach(page, `tab-${tab}`);
    await expect(page.getByTestId('banner')).toHaveCount(bannerCount);
  }
  await tapEach(page, 'play-now', 'clock-toggle');
  await expect(page.getByTestId('banner')).toHaveCount(0);
});

for (const query of ['?ads=slow', '?ads=failed', '?store=none']) {
  test(`with ${query} there is no banner and no message`, async ({ page }) => {
    await setUpTeam(page, { query });
    await tapEach(page, 'tab-stats');
    await expect(findFirst(page, 'schedule-game')).toBeVisible();
    await expect(page.getByTestId(/^(banner|toast)$/)).toHaveCount(0);
  });
}

for (const [productId, bannerCount] of [
  ['remove_ads', 0],
  ['premium', 1],
]) {
  test(`after buying ${productId}, a restart without the store shows ${bannerCount} banners`, async ({
    page,
  }) => {
    await setUpTeam(page);
    await tapEach(page, 'open-settings', `buy-${productId}`);
    await expectTexts(page, { [`buy-${productId}`]: /Owned/ });
    await page.goto('/team?billing=unavailable');
    await tapEach(page, 'open-settings', 'restore-purchases');
    await expectTexts(page, { toast: /isn’t available/, [`buy-${productId}`]: /Owned/ });
    await tapEach(page, 'back', 'tab-schedule', 'month-next');
    await expect(findAll(page, 'banner')).toHaveCount(bannerCount);
  });
}

for (const [result, message] of Object.entries({
  cancelled: /cancelled/,
  failed: /didn’t go through/,
})) {
  test(`a purchase that is ${result} says so and grants nothing`, async ({ page }) => {
    await setUpTeam(page, { query: `?billing=${result}` });
    await tapEach(page, 'open-settings', 'buy-remove_ads');
    await expectTexts(page, { toast: message, 'buy-remove_ads': /\$2\.99/ });
  });
}

test('a purchase fails quietly offline', async ({ page, context }) => {
  await setUpTeam(page);
  await context.setOffline(true);
  await tapEach(page, 'open-settings', 'buy-premium');
  await expectTexts(page, { toast: 'The store isn’t available right now' });
});

test('Restore grants what the store account owns', async ({ page }) => {
  await setUpTeam(page, { query: '?owned=premium' });
  await tapEach(page, 'open-settings', 'restore-purchases');
  await expectTexts(page, { 'buy-premium': /Owned/, 'buy-remove_ads': /\$2\.99/ });
});

async function reachBoardLimit(page, options) {
  await setUpTeam(page, options);
  await tapEach(page, 'tab-board');
  await drawOnBoard(page, [0.3, 0.3], [0.7, 0.6]);
  await saveWithName(page, 'board-save', 'Play');
  for (let copyCount = 0; copyCount < 3; copyCount += 1)
    await tapEach(page, 'board-save', 'name-save-new');
  await expect(findFirst(page, 'free-limit')).toBeVisible();
}

test('buying Premium at the limit saves the fourth board', async ({ page }) => {
  await reachBoardLimit(page);
  await tapEach(page, 'limit-premium', 'board-menu', 'board-saved');
  await expect(findAll(page, 'saved-row')).toHaveCount(4);
});

test('without billing, the limit offers only replacing a board', async ({ page }) => {
  await reachBoardLimit(page, { query: '?store=none' });
  await expect(findAll(page, 'limit-premium')).toHaveCount(0);
  await tapEach(page, 'limit-replace', 'confirm', 'board-menu', 'board-saved');
  await expect(findAll(page, 'saved-row')).toHaveCount(3);
});

test('a third custom formation can replace a saved one', async ({ page }) => {
  await setUpTeam(page);
  for (const name of ['First', 'Second', 'Third']) {
    await tapEach(page, 'tab-lineup', 'lineup-custom');
    await saveWithName(page, 'builder-save', name);
  }
  await tapEach(page, 'limit-replace', 'confirm');
  await expectTexts(page, { 'open-formations': /Third/ });
});
