import { range } from 'es-toolkit';
import { expectAccessible, getButton, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

test('search groups its results, opens them, and says when it needs a connection', async ({
  openApp,
  org,
  server,
}) => {
  const initiative = await org.leader.createRecord('initiative', { name: 'Quality' });
  await org.leader.createRecord('decision', { title: 'Externe Prüfung' });
  const issue = await org.leader.createRecord('issue', {
    initiative_id: initiative.id,
    title: 'Prüfer fehlt',
  });
  for (const index of range(7))
    await org.leader.createRecord('task', { initiative_id: initiative.id, title: `Prüfung ${index}` });
  await (await server.createOrganisation()).admin.createRecord('initiative', { name: 'Prüfung elsewhere' });

  const page = await openApp(org.viewer);
  await getButton(page, 'Search').click();
  const input = page.getByRole('textbox', { name: 'Search' });
  await input.fill('PRUF');
  const taskRows = getButton(page, /^Prüfung \d Quality To do$/);
  await expect(taskRows).toHaveCount(5);
  await expect(page.getByRole('heading')).toHaveText(['Decisions', 'Tasks', 'Issues']);
  await expectAccessible(page);

  await getButton(page, /^Prüfer fehlt/).click();
  await expect(page).toHaveURL(`/issues/${issue.id}`);
  await getButton(page, 'Back').click();
  await getButton(page, 'Show all tasks').click();
  await expect(taskRows).toHaveCount(7);
  await input.fill('100%');
  await expect(getVisibleText(page, 'No tasks for “100%”')).toBeVisible();

  page.network.setOnline(false);
  await input.fill('prüfung 3');
  await expect(getVisibleText(page, 'Search needs a connection')).toBeVisible();
  page.network.setOnline(true);
  await expect(taskRows).toHaveCount(1);
});
