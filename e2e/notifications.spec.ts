import { expectAccessible, getButton, getVisibleText, openTab, submitSignIn } from './support/actions';
import { expect, test } from './support/fixtures';

/** Returns a `beforeLoad` hook that sets a key of the push stand-in. */
function setStandInValue(key: string, value: string) {
  return (page) => page.addInitScript((item) => localStorage.setItem(item.key, item.value), { key, value });
}

async function assignTask(org, title: string) {
  const initiative = await org.leader.createRecord('initiative');
  return org.leader.createRecord('task', { initiative_id: initiative.id, assignee_id: org.member.id, title });
}

async function findTokenOwnerId(server) {
  const { rows } = await server.services.pool.query('select id from members where push_token is not null');
  return rows[0]?.id;
}

test('with push denied the list fills live, opens targets and marks them read', async ({ openApp, org }) => {
  const page = await openApp(org.member, { beforeLoad: setStandInValue('dev/pushPermission', 'denied') });
  await expect(getButton(page, 'Notifications')).toBeVisible();
  const task = await assignTask(org, 'Sign lease');
  await assignTask(org, 'Book venue');
  await org.leader.deleteRecord('task', (await assignTask(org, 'Obsolete')).id);
  await getButton(page, 'Notifications, 3 unread').click();

  await getButton(page, /^Unread: Test leader assigned you a task, Sign lease/).click();
  await expect(page).toHaveURL(`/tasks/${task.id}`);
  await getButton(page, 'Back').click();
  await expectAccessible(page);
  await getButton(page, /Obsolete/).click();
  await expect(getVisibleText(page, 'This task no longer exists')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Unread:/)).toHaveText([/Book venue/]);

  await getButton(page, 'Mark all read').click();
  await expect(getButton(page, /^Unread:/)).toHaveCount(0);
  await expect.poll(() => org.member.listRecords('notification', { read: false })).toEqual([]);
});

test('a push that launches the app opens its target and marks it read', async ({ openApp, org }) => {
  const task = await assignTask(org, 'Sign lease');
  const [notification] = await org.member.listRecords('notification');
  const page = await openApp(org.member, {
    beforeLoad: setStandInValue('dev/pushLaunchPayload', JSON.stringify(notification)),
  });
  await expect(getVisibleText(page, task.title)).toBeVisible();
  await expect.poll(() => org.member.listRecords('notification', { read: false })).toEqual([]);
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Add your first widget')).toBeVisible();
});

test('after A signs out offline and B signs in, the device gets no push for A', async ({
  openApp,
  org,
  server,
}) => {
  const page = await openApp(org.member, {
    path: '/notifications',
    beforeLoad: setStandInValue('dev/pushPermission', 'undetermined'),
  });
  await getButton(page, 'Turn on').click();
  await expect.poll(() => findTokenOwnerId(server)).toBe(org.member.id);

  page.network.setOnline(false);
  await getButton(page, 'Back').click();
  await openTab(page, 'More');
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  page.network.setOnline(true);
  await submitSignIn(page, org.viewer);
  await expect.poll(() => findTokenOwnerId(server)).toBe(org.viewer.id);

  await org.leader.createRecord('post', { body: '@Test member and @Test viewer see this' });
  await expect.poll(() => server.sentPushMessages.map(({ data }) => data.member_id)).toEqual([org.viewer.id]);
  expect(await org.member.listRecords('notification')).toHaveLength(1);
});
