import { test as baseTest, expect } from '@playwright/test';

/** Chromium logs every refused or failed request itself, also when the app handles it. */
const BROWSER_NETWORK_LOG = /^Failed to load resource/;

const DISABLED_CHROMIUM_FEATURES = [
  // These start an extra renderer process for the address bar of every test's window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The switch replaces Playwright's own list, whose navigation and shutdown entries are repeated here.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  // So are its entries that stop Chromium's background requests.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

/** Playwright's `test`, which also fails on any error or warning that the app logs. */
export const test = baseTest.extend({
  launchOptions: ({ launchOptions }, runTests) =>
    runTests({
      ...launchOptions,
      args: [
        ...(launchOptions.args ?? []),
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
      ],
    }),
  page: async ({ page }, runTest) => {
    const logs = [];
    page.on('pageerror', error => logs.push(error.stack));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !BROWSER_NETWORK_LOG.test(message.text())
      ) {
        logs.push(message.text());
      }
    });
    await runTest(page);
    // A route handler that is still fetching would fail when the page closes.
    if (!page.isClosed()) await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(logs).toEqual([]);
  },
});

export { expect };
