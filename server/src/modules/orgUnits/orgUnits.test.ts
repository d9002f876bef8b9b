import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

test('concurrent moves cannot form a cycle', async ({ org }) => {
  const units = await Promise.all(
    ['A', 'B', 'C'].map((name) => org.admin.createRecord('org_unit', { name })),
  );
  const responses = await Promise.all(
    units.map(({ id }, index) =>
      org.admin.patch(`/org-units/${id}`, { parent_id: units[(index + 1) % 3].id }),
    ),
  );
  expect(responses.map(({ status, body }) => body.code ?? status).sort()).toEqual([
    200,
    200,
    'cycle_detected',
  ]);
});

test('the tree is at most 12 levels deep', async ({ org }) => {
  let parentId = null;
  for (let level = 1; level <= 12; level++)
    parentId = (await org.admin.createRecord('org_unit', { parent_id: parentId })).id;
  expect((await org.admin.post('/org-units', { name: 'Level 13', parent_id: parentId })).body).toMatchObject({
    code: 'limit_exceeded',
    limit: 12,
  });
});

test('a unit is deleted only when no record refers to it', async ({ org: { admin, member } }) => {
  const { id } = await admin.createRecord('org_unit');
  const child = await admin.createRecord('org_unit', { parent_id: id });
  await admin.createRecord('initiative', { org_unit_id: id });
  await admin.createRecord('invitation', { email: 'new@example.test', role: 'member', org_unit_id: id });
  await admin.updateRecord('member', member.id, { org_unit_id: id });
  expect((await admin.delete(`/org-units/${id}`)).body).toMatchObject({
    code: 'resource_in_use',
    record_count: 4,
  });
  expect((await admin.delete(`/org-units/${child.id}`)).status).toBe(204);
});
