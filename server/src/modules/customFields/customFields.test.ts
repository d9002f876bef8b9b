import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

const CHOICE_FIELD = {
  entity: 'task',
  label: 'Priority',
  type: 'choice',
  options: ['High', 'Medium', 'Low'],
};

async function createFieldWithValues(admin) {
  const field = await admin.createRecord('custom_field', CHOICE_FIELD);
  const initiative = await admin.createRecord('initiative');
  const [task] = await Promise.all(
    ['High', 'High', 'Medium', null].map((value) =>
      admin.createRecord('task', { initiative_id: initiative.id, custom: { [field.id]: value } }),
    ),
  );
  return { field, initiative, task, path: `/custom-fields/${field.id}` };
}

test('a rename keeps values; a type change and a deletion are refused with the record count', async ({
  org: { admin },
}) => {
  const { field, task, path } = await createFieldWithValues(admin);
  await admin.updateRecord('custom_field', field.id, { label: 'Urgency' });
  for (const response of [await admin.patch(path, { type: 'text' }), await admin.delete(path)])
    expect(response.body).toMatchObject({ code: 'resource_in_use', record_count: 3 });
  expect((await admin.getRecord('task', task.id)).custom).toEqual({ [field.id]: 'High' });
});

test('only unused options can be removed', async ({ org: { admin } }) => {
  const { path } = await createFieldWithValues(admin);
  expect((await admin.patch(path, { options: ['Medium', 'Low'] })).body).toMatchObject({
    code: 'resource_in_use',
    record_count: 2,
    removed_options: ['High'],
  });
  expect((await admin.patch(path, { options: ['Medium', 'High', 'Urgent'] })).status).toBe(200);
});

test('an unused field can change its type and be deleted', async ({ org: { admin } }) => {
  const { id } = (await admin.post('/custom-fields', CHOICE_FIELD)).body;
  expect(await admin.updateRecord('custom_field', id, { type: 'number' })).toMatchObject({ options: [] });
  expect((await admin.patch(`/custom-fields/${id}`, { type: 'choice' })).body.field_errors).toEqual({
    options: 'Add at least one option',
  });
  expect((await admin.delete(`/custom-fields/${id}`)).status).toBe(204);
});

test('tasks keep the values of an archived field and stay editable', async ({ org: { admin } }) => {
  const { field, task } = await createFieldWithValues(admin);
  await admin.updateRecord('custom_field', field.id, { archived: true });
  expect(await admin.updateRecord('task', task.id, { title: 'Renamed', custom: task.custom })).toMatchObject({
    title: 'Renamed',
    custom: { [field.id]: 'High' },
  });
});

test('a value must suit its field and entity, and null removes it', async ({ org: { admin } }) => {
  const { field, initiative, task } = await createFieldWithValues(admin);
  const setValue = async (path, value) => (await admin.patch(path, { custom: { [field.id]: value } })).body;
  expect((await setValue(`/tasks/${task.id}`, 'Urgent')).field_errors).toEqual({
    [`custom.${field.id}`]: 'Choose one of the options',
  });
  expect((await setValue(`/initiatives/${initiative.id}`, 'High')).code).toBe('not_found');
  expect((await setValue(`/tasks/${task.id}`, null)).custom).toEqual({});
});

test('the limit of 50 fields applies to creating and restoring', async ({ org: { admin } }) => {
  const createField = (values) => admin.post('/custom-fields', { entity: 'task', type: 'text', ...values });
  const { id } = (await createField({ label: 'Archived', archived: true })).body;
  const responses = await Promise.all(
    Array.from({ length: 51 }, (_, index) => createField({ label: `Field ${index}` })),
  );
  expect(responses.filter(({ status }) => status !== 201)).toMatchObject([
    { body: { code: 'limit_exceeded' } },
  ]);
  expect((await admin.patch(`/custom-fields/${id}`, { archived: false })).body.code).toBe('limit_exceeded');
});

test('a label is unique among the visible fields of an entity', async ({ org: { admin } }) => {
  const createField = (values) =>
    admin.post('/custom-fields', { entity: 'task', type: 'text', label: 'Cost centre', ...values });
  const archivedField = (await createField({ archived: true })).body;
  const otherField = (await createField({ label: 'Cost centre %' })).body;
  for (const entity of ['task', 'initiative']) expect((await createField({ entity })).status).toBe(201);
  for (const response of [
    await createField({ label: 'COST-CENTRE' }),
    await admin.patch(`/custom-fields/${otherField.id}`, { label: 'Cost centre' }),
    await admin.patch(`/custom-fields/${archivedField.id}`, { archived: false }),
  ]) {
    expect(response.body.code).toBe('already_exists');
  }
});
