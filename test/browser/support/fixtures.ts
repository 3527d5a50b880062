import { expect, test as base } from '@playwright/test';

export { expect };

/** Fails any test in which the page throws, or sends a request to another origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('request', (request) => {
      const url = request.url();
      if (/^(http|ws)/.test(url) && !url.startsWith(baseURL))
        problems.push(`Network request: ${url}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});
