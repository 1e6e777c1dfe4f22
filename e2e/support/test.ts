import { test as baseTest, expect } from '@playwright/test';

const LOCAL_URL = /^(blob:)?http:\/\/localhost:|^data:/;

interface Fixtures {
  /** Whether the page may log errors, as React does for a caught render error. */
  allowsConsoleErrors: boolean;
  pageMonitor: void;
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
          ['error', 'warning'].includes(message.type())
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
