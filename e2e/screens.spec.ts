import { expectAccessible, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';
import { listScreenLinks } from './support/screenLinks';

test('every screen loads on a 320-wide phone, with no console error and no serious accessibility violation', async ({
  openApp,
  sample,
  server,
}) => {
  test.slow();
  const page = await openApp(sample.admin, { viewport: { width: 320, height: 640 } });
  for (const { path, expectedText } of (await listScreenLinks(server)).links) {
    await test.step(path, async () => {
      await page.goto(path);
      await expect(getVisibleText(page, new RegExp(expectedText)).first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await expectAccessible(page);
    });
  }
});
