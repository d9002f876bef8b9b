import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

async function listCommentTargets(member) {
  const notifications = await member.listRecords('notification');
  return notifications.flatMap(({ kind, target_type }) => (kind === 'comment' ? target_type : [])).sort();
}

test('a comment notifies the members responsible for its target', async ({ org }) => {
  const { id: initiativeId } = await org.leader.createRecord('initiative');
  const targets = {
    post: await org.admin.createRecord('post'),
    task: await org.leader.createRecord('task', { initiative_id: initiativeId, assignee_id: org.member.id }),
    issue: await org.member.createRecord('issue', { initiative_id: initiativeId }),
    decision: await org.leader.createRecord('decision', { sponsor_id: org.admin.id }),
  };
  for (const [targetType, { id }] of Object.entries(targets)) {
    await org.viewer.createRecord('comment', { target_type: targetType, target_id: id });
  }
  expect(await listCommentTargets(org.admin)).toEqual(['decision', 'post']);
  expect(await listCommentTargets(org.leader)).toEqual(['decision', 'issue']);
  expect(await listCommentTargets(org.member)).toEqual(['issue', 'task']);
  expect(await listCommentTargets(org.viewer)).toEqual([]);
});

test('a mentioned author gets only the mention, and an edit notifies only new mentions', async ({ org }) => {
  const post = await org.leader.createRecord('post', { body: 'Original post' });
  const comment = await org.viewer.createRecord('comment', {
    target_type: 'post',
    target_id: post.id,
    body: '@Test leader well done',
  });
  const edited = await org.viewer.updateRecord('comment', comment.id, {
    body: '@Test leader and @Test member',
  });

  expect([comment.edited_at, edited.edited_at]).toEqual([null, expect.any(String)]);
  expect(await org.leader.listRecords('notification')).toMatchObject([
    {
      kind: 'mentioned',
      target_type: 'post',
      target_id: post.id,
      target_title: 'Original post',
      details: { excerpt: '@Test leader well done' },
    },
  ]);
  expect(await org.member.listRecords('notification')).toMatchObject([{ kind: 'mentioned' }]);
});

test('deleting a comment or a post removes its text from notifications', async ({ org }) => {
  const post = await org.leader.createRecord('post', { body: 'Post text' });
  const target = { target_type: 'post', target_id: post.id } as const;
  const comment = await org.viewer.createRecord('comment', { ...target, body: 'First text' });
  await org.viewer.createRecord('comment', { ...target, body: 'Second text' });
  const serializeNotifications = async () => JSON.stringify(await org.leader.listRecords('notification'));

  await org.viewer.deleteRecord('comment', comment.id);
  expect(await serializeNotifications()).not.toContain('First text');
  expect(await serializeNotifications()).toContain('Second text');
  await org.leader.deleteRecord('post', post.id);
  expect(await serializeNotifications()).not.toMatch(/Post text|Second text/);
  expect(await org.leader.listRecords('notification')).toHaveLength(2);
});
