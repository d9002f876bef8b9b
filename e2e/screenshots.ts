import sharp from 'sharp';
import { getButton, getVisibleText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP] = [390, 844, 16].map((points) => points * SCALE);

async function captureScreen(page, expectedText) {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  // Lets the secondary queries of the screen finish.
  await page.waitForTimeout(500);
  return page.screenshot();
}

function saveStrip(name, screenshots) {
  return sharp({
    create: {
      width: screenshots.length * (WIDTH + GAP) - GAP,
      height: HEIGHT,
      channels: 4,
      background: '#0000',
    },
  })
    .composite(screenshots.map((input, index) => ({ input, left: index * (WIDTH + GAP), top: 0 })))
    .png({ palette: true })
    .toFile(`docs/images/${name}.png`);
}

test('regenerate the screenshots in docs/images', async ({ openApp, sample }) => {
  const page = await openApp(sample.member, { deviceScaleFactor: SCALE });
  const home = await captureScreen(page, 'Target €2.4M');
  await openTab(page, 'Feed');
  const feed = await captureScreen(page, 'Status update');
  await openTab(page, 'My Tasks');
  const myTasks = await captureScreen(page, 'Overdue');
  await getButton(page, /Timesheet/).click();
  const timesheet = await captureScreen(page, 'Renegotiate freight contracts');

  const leaderPage = await openApp(sample.leader, { deviceScaleFactor: SCALE, path: '/portfolio' });
  const portfolio = await captureScreen(leaderPage, 'ERP rollout');
  await leaderPage.getByRole('tab', { name: 'Timeline' }).click();
  const timeline = await captureScreen(leaderPage, '1 year');
  await leaderPage.getByRole('tab', { name: 'Decisions' }).click();
  await getButton(leaderPage, /^Cut operating cost/).click();
  const decision = await captureScreen(leaderPage, 'Approve supplier shortlist is blocked');
  await getButton(leaderPage, /^Procurement savings/)
    .first()
    .click();
  const initiative = await captureScreen(leaderPage, 'Target €2.4M');
  await getButton(leaderPage, 'Open board').click();
  const board = await captureScreen(leaderPage, 'Prepare the steering update');
  await getButton(leaderPage, /^Renegotiate freight contracts/).click();
  const task = await captureScreen(leaderPage, 'Checklist');

  await saveStrip('overview', [decision, initiative, board, myTasks, timesheet]);
  await saveStrip('guide', [home, portfolio, timeline, task, feed]);
});
