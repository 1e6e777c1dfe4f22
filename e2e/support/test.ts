import { expect, test as baseTest, type Page } from '@playwright/test';

const LOCAL_URL = /^(blob:)?http:\/\/localhost:|^data:/;

interface Fixtures {
  /** Whether the page may log errors, as React does for a caught render error. */
  allowsConsoleErrors: boolean;
  pageMonitor: void;
}

/** The preview's `fail` option causes errors, which the app logs. */
function isRequestedFailure(page: Page, text: string): boolean {
  return page.url().includes('fail=') && text.startsWith('[Ridgebook]');
}

/** Every test fails on a request that leaves localhost, and on any error or warning in the page. */
export const test = baseTest.extend<Fixtures>({
  allowsConsoleErrors: [false, { option: true }],
  pageMonitor: [
    async ({ context, page, allowsConsoleErrors }, runTest) => {
      const problems: string[] = [];
      await context.route(
        url => !LOCAL_URL.test(url.href),
        route => {
          problems.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      page.on('pageerror', error => problems.push(`Uncaught ${error.stack}`));
      page.on('console', message => {
        if (
          !allowsConsoleErrors &&
          ['error', 'warning'].includes(message.type()) &&
          !isRequestedFailure(page, message.text())
        ) {
          problems.push(`Console ${message.type()}: ${message.text()}`);
        }
      });

      await runTest();

      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
