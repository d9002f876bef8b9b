import { expect } from 'vitest';
import { test } from './fixtures';
import { createRouteCases, sendRouteCase } from './routeCases';

// In the route cases `leader` owns the initiative and sponsors the decision, `member` is assigned the task and
// owns the issue, and the admin wrote the post, the comment and the personal records.

const VIEWER_WRITES = [
  'PATCH /me',
  'POST /posts',
  'POST /comments',
  'POST /images',
  'PUT /posts/{id}/like',
  'DELETE /posts/{id}/like',
  'POST /widgets',
  'POST /notifications/mark-all-read',
];
const MEMBER_WRITES = [...VIEWER_WRITES, 'POST /time-entries', 'POST /timesheet-submissions', 'POST /issues'];
const LEADER_WRITES = [...MEMBER_WRITES, 'POST /initiatives', 'POST /decisions', 'POST /imports/initiatives'];
const ASSIGNEE_WRITES = [
  'PATCH /tasks/{id}',
  'POST /tasks/{id}/checklist',
  'PATCH /tasks/{id}/checklist/{item_id}',
  'DELETE /tasks/{id}/checklist/{item_id}',
  'PATCH /issues/{id}',
];
const OWNER_WRITES = [
  ...ASSIGNEE_WRITES,
  ...['milestones', 'indicators', 'measurements'].flatMap((path) => [
    `POST /${path}`,
    `PATCH /${path}/{id}`,
    `DELETE /${path}/{id}`,
  ]),
  ...['initiatives', 'decisions'].flatMap((path) => [`PATCH /${path}/{id}`, `DELETE /${path}/{id}`]),
  'POST /tasks',
  'DELETE /tasks/{id}',
  'DELETE /issues/{id}',
  'POST /imports/tasks',
];

test.for([
  { actor: 'a viewer', getClient: (org) => org.viewer, expectedRoutes: VIEWER_WRITES },
  {
    actor: 'an unrelated member',
    getClient: (org) => org.addMember('member'),
    expectedRoutes: MEMBER_WRITES,
  },
  {
    actor: 'the assignee',
    getClient: (org) => org.member,
    expectedRoutes: [...MEMBER_WRITES, ...ASSIGNEE_WRITES],
  },
  {
    actor: 'an unrelated leader',
    getClient: (org) => org.addMember('leader'),
    expectedRoutes: LEADER_WRITES,
  },
  { actor: 'the owner', getClient: (org) => org.leader, expectedRoutes: [...LEADER_WRITES, ...OWNER_WRITES] },
  {
    actor: 'an owner demoted to viewer',
    getClient: (org) =>
      org.admin.updateRecord('member', org.leader.id, { role: 'viewer' }).then(() => org.leader),
    expectedRoutes: VIEWER_WRITES,
  },
])('$actor may make exactly these writes', async ({ getClient, expectedRoutes }, { org }) => {
  const writeCases = Object.entries(await createRouteCases(org)).filter(
    ([route]) => !route.startsWith('GET'),
  );
  const client = await getClient(org);
  const permittedRoutes = [];
  for (const [route, routeCase] of writeCases) {
    const { status } = await sendRouteCase(client, route, routeCase);
    if (status < 300) permittedRoutes.push(route);
    else expect.soft([403, 404], route).toContain(status);
  }
  expect(permittedRoutes.sort()).toEqual([...expectedRoutes].sort());
});
