import { type BrowserContextOptions, expect, type Page, test as baseTest } from '@playwright/test';
import { startNetworkProxy } from '@throughline/server/test/networkProxy';
import { startTestServer, type TestOrganisation, type TestServer } from '@throughline/server/test/testServer';
import { seedSampleData } from '../../dev/server/sampleData/seed';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../../dev/server/testLogins';

/** Chromium logs every failed or refused request as a console error. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

interface OpenAppOptions extends BrowserContextOptions {
  /** A deep link, such as `/tasks/<id>`. */
  path?: string;
  /** Runs before the app loads, for example to install a fake clock. */
  beforeLoad?(page: Page): Promise<unknown>;
}

/** `network` is the device's own link to the server: `page.network.setOnline(false)`. A reload works offline. */
type AppPage = Page & { network: Awaited<ReturnType<typeof startNetworkProxy>> };

interface TestFixtures {
  org: TestOrganisation;
  /** Opens the app on a new phone-sized device, signed in as `account`, or signed out for null. */
  openApp(account: { email: string; password: string } | null, options?: OpenAppOptions): Promise<AppPage>;
}

interface WorkerFixtures {
  server: TestServer;
  /** The test logins of the sample organisations. The tests of a worker share them, so only read. */
  sample: Record<keyof typeof TEST_LOGINS, { email: string; password: string }>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provideValue) => {
      const server = await startTestServer({ settings: { CORS_ORIGINS: process.env.E2E_APP_URL } });
      await provideValue(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  sample: [
    async ({ server }, provideValue) => {
      await seedSampleData(server.services);
      await provideValue(
        Object.fromEntries(
          Object.entries(TEST_LOGINS).map(([role, email]) => [
            role,
            { email, password: TEST_LOGIN_PASSWORD },
          ]),
        ),
      );
    },
    { scope: 'worker' },
  ],
  org: async ({ server }, provideValue) => {
    await provideValue(await server.createOrganisation());
    server.clock.setTime();
  },
  openApp: async ({ browser, server }, provideValue) => {
    const pages = [];
    const errors = [];
    await provideValue(async (account, { path = '/', beforeLoad, ...contextOptions } = {}) => {
      const network = await startNetworkProxy(Number(new URL(server.url).port));
      const tokens = account && (await server.signIn(account)).tokens;
      const localStorage = [
        { name: 'dev/apiUrl', value: network.url },
        { name: 'dev/tokens', value: JSON.stringify(tokens) },
      ];
      const context = await browser.newContext({
        baseURL: process.env.E2E_APP_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'UTC',
        storageState: { cookies: [], origins: [{ origin: process.env.E2E_APP_URL, localStorage }] },
        ...contextOptions,
      });
      const page = Object.assign(await context.newPage(), { network });
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on(
        'console',
        (message) =>
          message.type() === 'error' &&
          !NETWORK_LOG_PATTERN.test(message.text()) &&
          errors.push(message.text()),
      );
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });
    for (const page of pages) {
      await page.context().close();
      page.network.close();
    }
    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
