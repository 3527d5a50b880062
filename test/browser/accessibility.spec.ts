import axe from 'axe-core';

import { expect, test } from './support/fixtures';
import { listOverflowingText, scaleText } from './support/large-text';
import { runTour, TOURS, waitForStableDom } from './support/tour';

/** Runs the axe rules named in `runOnly`, or all of them. */
async function listSeriousViolations(page, runOnly) {
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    { runOnly, resultTypes: ['violations'] },
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const tourName of Object.keys(TOURS)) {
  test(`the ${tourName} tour is accessible in both themes and with text at 150%`, async ({
    page,
  }) => {
    test.slow();
    await page.addInitScript(axe.source);
    await runTour(page, tourName, async (stopName) => {
      expect.soft(await listSeriousViolations(page), `${stopName}, light`).toEqual([]);
      await page.emulateMedia({ colorScheme: 'dark' });
      await waitForStableDom(page);
      // Only colours differ between the themes.
      expect
        .soft(await listSeriousViolations(page, ['color-contrast']), `${stopName}, dark`)
        .toEqual([]);
      const restoreText = await scaleText(page, 1.5);
      expect.soft(await listOverflowingText(page), `${stopName}, 150%`).toEqual([]);
      await restoreText.evaluate((restore) => restore());
      await page.emulateMedia({ colorScheme: 'light' });
    });
  });
}
