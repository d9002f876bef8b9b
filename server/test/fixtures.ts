import { test as baseTest } from 'vitest';
import { startTestServer, type TestOrganisation, type TestServer } from './testServer';

/** `server` is shared by the tests of one file; `org` is new for each test and resets the clock. */
export const test = baseTest.extend<{ server: TestServer; org: TestOrganisation }>({
  server: [
    async ({}, provideValue) => {
      const server = await startTestServer();
      await provideValue(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  org: async ({ server }, provideValue) => {
    server.clock.setTime();
    await provideValue(await server.createOrganisation());
  },
});
