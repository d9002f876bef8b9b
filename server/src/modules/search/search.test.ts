import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

async function searchRecords(member, query: string, params = {}) {
  return (await member.get(`/search?${new URLSearchParams({ q: query, ...params })}`)).body;
}

async function searchTitles(member, query: string, params = {}) {
  return (await searchRecords(member, query, params)).items.map(({ title }) => title);
}

async function createTasks(org, titles: string[]) {
  const initiative = await org.leader.createRecord('initiative');
  for (const title of titles) await org.leader.createRecord('task', { initiative_id: initiative.id, title });
  return initiative;
}

test('search finds the four entities of the own organisation only', async ({ org, server }) => {
  const initiative = await org.leader.createRecord('initiative', { name: 'Freight savings' });
  await org.leader.createRecord('decision', { title: 'Freight strategy' });
  await org.leader.createRecord('task', { initiative_id: initiative.id, title: 'Freight tender' });
  await org.leader.createRecord('issue', { initiative_id: initiative.id, title: 'Freight strike' });
  const otherOrg = await server.createOrganisation();
  await createTasks(otherOrg, ['Freight audit']);

  expect(await searchRecords(org.viewer, 'freight')).toMatchObject({
    items: [
      { entity_type: 'issue', title: 'Freight strike', status: 'open', initiative_id: initiative.id },
      { entity_type: 'task', title: 'Freight tender', status: 'todo', initiative_id: initiative.id },
      { entity_type: 'initiative', id: initiative.id, status: 'active' },
      { entity_type: 'decision', title: 'Freight strategy', status: 'proposed', initiative_id: null },
    ],
    next_cursor: null,
  });
  expect(await searchTitles(otherOrg.admin, 'freight')).toEqual(['Freight audit']);
});

test('search ignores case and accents, and takes punctuation as text', async ({ org }) => {
  const queriesByTitle = {
    'Prüfung der Straße': ['PRUFUNG', 'Prüfung'.normalize('NFD'), 'strasse  prüf'],
    'Øresund – Łódź': ['oresund lodz'],
    'Προϋπολογισμός έργου': ['ΠΡΟΥΠΟΛΟΓΙΣ', 'προυπολογισμος'],
    'Отчёт о бюджете': ['ОТЧЕТ'],
    予算の見直し: ['予算'],
    'Cut cost by 12%': ['12%', '%', '％'],
    'Rename cost_centre': ['_', 't_c'],
    'Move C:\\data': ['\\'],
    "Call O'Brien": ["o'b", 'O’Brien'],
  };
  await createTasks(org, [...Object.keys(queriesByTitle), 'Close 120 cost centres']);
  for (const [title, queries] of Object.entries(queriesByTitle)) {
    for (const query of queries) expect(await searchTitles(org.member, query), query).toEqual([title]);
  }
  expect(await searchTitles(org.member, '\u0301')).toEqual([]);
});

test('results are ranked, and follow edits and deletions', async ({ org }) => {
  const initiative = await createTasks(org, ['Replan', 'Approve plan', 'Plan the launch', 'Plan']);
  const task = await org.leader.createRecord('task', {
    initiative_id: initiative.id,
    title: 'Hire',
    description: 'See the plan',
  });
  await org.leader.createRecord('task', { initiative_id: initiative.id, title: 'Plan B', status: 'done' });
  expect(await searchTitles(org.member, 'plan')).toEqual([
    'Plan',
    'Plan the launch',
    'Plan B',
    'Approve plan',
    'Replan',
    'Hire',
  ]);

  await org.leader.updateRecord('task', task.id, { title: 'Recruit' });
  expect(await searchTitles(org.member, 'hire')).toEqual([]);
  expect(await searchTitles(org.member, 'recruit')).toEqual(['Recruit']);
  await org.leader.deleteRecord('task', task.id);
  expect(await searchTitles(org.member, 'recruit')).toEqual([]);
});

test('pages cover every match once, and the first page has every type', async ({ org }) => {
  const taskTitles = range(7).map((index) => `Audit ${index}`);
  await createTasks(org, taskTitles);
  await org.leader.createRecord('decision', { title: 'Change the auditor' });

  const pages = [await searchRecords(org.member, 'audit', { limit: 3 })];
  while (pages.at(-1).next_cursor)
    pages.push(await searchRecords(org.member, 'audit', { limit: 3, cursor: pages.at(-1).next_cursor }));
  const titles = pages.flatMap(({ items }) => items.map(({ title }) => title));
  expect(titles[1]).toBe('Change the auditor');
  expect(titles.sort()).toEqual([...taskTitles, 'Change the auditor']);
  expect(await searchTitles(org.member, 'audit', { entity_type: 'decision' })).toEqual([
    'Change the auditor',
  ]);
});

test('a deletion between two pages skips no match', async ({ org }) => {
  await createTasks(org, ['Audit', 'Audit IT', 'Audit sales']);
  const firstPage = await searchRecords(org.member, 'audit', { limit: 1 });
  await org.leader.deleteRecord('task', firstPage.items[0].id);
  expect(await searchTitles(org.member, 'audit', { cursor: firstPage.next_cursor })).toEqual([
    'Audit IT',
    'Audit sales',
  ]);
});

test('an invalid query is refused', async ({ org }) => {
  for (const query of [
    '',
    'q=%20',
    'q=%00',
    `q=${'a'.repeat(121)}`,
    'q=a&cursor=-1',
    'q=a&entity_type=member',
  ])
    expect((await org.member.get(`/search?${query}`)).body.code, query).toBe('validation_failed');
});
