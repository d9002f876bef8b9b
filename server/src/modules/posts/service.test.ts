import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';

describe('mentions', () => {
  test('an accented name in NFC, in NFD and without the accent notifies once per post', async ({ org }) => {
    const member = await org.addMember('member', 'Chloé Martin');
    const mentions = ['@Chlo\u00e9', '@Chloe\u0301 Martin', '@chloe'];
    const postIds = [];
    for (const body of [...mentions, mentions.join(' ')]) {
      postIds.push((await org.leader.createRecord('post', { body })).id);
    }
    const notifications = await member.listRecords('notification');
    expect(notifications.map(({ target_id }) => target_id).sort()).toEqual(postIds.sort());
  });

  test('an ambiguous name notifies only a picked member, and never the author', async ({ org }) => {
    const first = await org.addMember('member', 'Sam Lee');
    const second = await org.addMember('member', 'Sam Park');
    await org.leader.createRecord('post', { body: '@Sam and @Test leader' });
    await org.leader.createRecord('post', { body: '@Sam', mentioned_member_ids: [second.id] });
    expect(await first.listRecords('notification')).toEqual([]);
    expect(await org.leader.listRecords('notification')).toEqual([]);
    expect(await second.listRecords('notification')).toHaveLength(1);
  });

  test('an edit stamps edited_at, updates the mentions and notifies only new ones', async ({ org }) => {
    const { id } = await org.leader.createRecord('post', { body: '@Test member @Test admin' });
    expect(await org.leader.updateRecord('post', id, { body: '@Test member @Test viewer' })).toMatchObject({
      edited_at: expect.any(String),
      mentioned_member_ids: [org.member.id, org.viewer.id].sort(),
    });
    expect(await org.member.listRecords('notification')).toHaveLength(1);
    expect(await org.viewer.listRecords('notification')).toHaveLength(1);
  });
});

describe('status updates', () => {
  test('store the progress and health at posting time', async ({ org }) => {
    const { id } = await org.leader.createRecord('initiative');
    const postUpdate = () => org.leader.createRecord('post', { initiative_id: id, kind: 'status_update' });
    const getLastUpdateTime = async () =>
      (await org.leader.getRecord('initiative', id)).last_status_update_at;
    const first = await postUpdate();
    await org.leader.createRecord('task', { initiative_id: id, status: 'done' });
    await org.leader.createRecord('issue', { initiative_id: id, severity: 'critical' });
    const second = await postUpdate();

    expect(second).toMatchObject({ previous_progress: 0, progress: 100, health: 'red' });
    expect(await org.leader.updateRecord('post', first.id, { body: 'Edited' })).toMatchObject({
      previous_progress: null,
      progress: 0,
      health: 'green',
    });
    expect(await getLastUpdateTime()).toBe(second.created_at);
    await org.leader.deleteRecord('post', second.id);
    expect(await getLastUpdateTime()).toBe(first.created_at);
  });

  test('need an initiative', async ({ org }) => {
    expect(await org.admin.post('/posts', { body: 'Update', kind: 'status_update' })).toMatchObject({
      status: 400,
      body: { field_errors: { initiative_id: expect.any(String) } },
    });
  });
});

test('likes are idempotent, hold under concurrency and are not an edit', async ({ org }) => {
  const { id } = await org.leader.createRecord('post');
  const path = `/posts/${id}/like`;
  await Promise.all([org.viewer, org.viewer, org.member, org.admin].map((member) => member.put(path)));
  expect(await org.leader.getRecord('post', id)).toMatchObject({ like_count: 3, edited_at: null });

  const response = await org.viewer.delete(path);
  expect(response).toMatchObject({ status: 200, body: { like_count: 2 } });
  expect(response.body.liked_by_member_ids).not.toContain(org.viewer.id);
  expect((await org.viewer.delete(path)).body).toEqual(response.body);
});
