import { expect, test } from '../test/browser/support/fixtures';
import { runTour } from '../test/browser/support/tour';

const PICTURES = [
  {
    path: 'docs/pictures/english.png',
    locale: 'en-US',
    colorScheme: 'light',
    stops: ['lineup', 'live', 'rotation', 'stats'],
  },
  {
    path: 'docs/pictures/korean.png',
    locale: 'ko-KR',
    colorScheme: 'dark',
    stops: ['board', 'picker', 'schedule', 'playing-time'],
  },
];
const TOUR_NAMES = ['field', 'game', 'schedule'];

for (const { path, locale, colorScheme, stops } of PICTURES) {
  test.describe(path, () => {
    test.use({ locale, colorScheme, viewport: { width: 390, height: 780 } });

    test('is written from the running app', async ({ page }) => {
      const imagesByStop = {};
      for (const tourName of TOUR_NAMES) {
        const tourPage = await page.context().browser().newPage();
        await runTour(tourPage, tourName, async (stopName) => {
          if (!stops.includes(stopName)) return;
          await expect(tourPage.getByTestId('toast')).toHaveCount(0);
          imagesByStop[stopName] = (await tourPage.screenshot()).toString('base64');
        });
        await tourPage.close();
      }
      const images = stops.map(
        (stop) =>
          `<img src="data:image/png;base64,${imagesByStop[stop]}" style="border-radius: 20px">`,
      );
      await page.setContent(
        `<main style="display: flex; gap: 20px; padding: 20px; width: max-content; background: #cbd5e1">${images.join('')}</main>`,
      );
      await page.locator('main').screenshot({ path });
    });
  });
}
