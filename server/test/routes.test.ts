import { sql } from 'kysely';
import { expect } from 'vitest';
import { runJobTransaction } from '../src/database/transaction';
import { test } from './fixtures';
import { ACCOUNT_ROUTES, createRouteCases, PUBLIC_ROUTES, sendRouteCase } from './routeCases';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const listIds = (value) => JSON.stringify(value ?? null).match(UUID_PATTERN) ?? [];

async function listRoutes(server) {
  const { body } = await server.anonymous.get('/openapi.json');
  return Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
}

async function expectError(client, route, routeCase, expectedStatus, expectedCode) {
  const { status, body } = await sendRouteCase(client, route, routeCase);
  expect
    .soft([status, body.code], `${route} ${JSON.stringify(routeCase)}`)
    .toEqual([expectedStatus, expectedCode]);
}

test('every route has a case, and each case succeeds for an admin', async ({ server, org }) => {
  const cases = await createRouteCases(org);
  expect
    .soft([...Object.keys(cases), ...ACCOUNT_ROUTES, ...PUBLIC_ROUTES].sort())
    .toEqual((await listRoutes(server)).sort());
  for (const [route, routeCase] of Object.entries(cases)) {
    const { status, body } = await sendRouteCase(org.admin, route, routeCase);
    expect.soft(status, `${route}: ${body.message}`).toBeLessThan(300);
  }
});

test('no token is 401', async ({ server }) => {
  for (const route of await listRoutes(server)) {
    if (!PUBLIC_ROUTES.includes(route)) await expectError(server.anonymous, route, {}, 401, 'invalid_token');
  }
});

test('a deactivated member is 403', async ({ org }) => {
  const cases = await createRouteCases(org);
  const formerAdmin = await org.addMember('admin');
  await org.admin.updateRecord('member', formerAdmin.id, { active: false });
  for (const [route, routeCase] of Object.entries(cases))
    await expectError(formerAdmin, route, routeCase, 403, 'no_membership');
});

test("another organisation's id is 404, in the path, the query and each reference field", async ({
  server,
  org,
}) => {
  const [cases, foreignCases] = [
    await createRouteCases(org),
    await createRouteCases(await server.createOrganisation()),
  ];
  for (const [route, routeCase] of Object.entries(cases)) {
    for (const part of ['params', 'query', 'body']) {
      for (const [field, foreignValue] of Object.entries(foreignCases[route][part] ?? {})) {
        if (listIds(foreignValue).length === 0) continue;
        await expectError(
          org.admin,
          route,
          { ...routeCase, [part]: { ...routeCase[part], [field]: foreignValue } },
          404,
          'not_found',
        );
      }
    }
  }
});

test("no read and no event contains another organisation's data", async ({ server, org }) => {
  const { events } = await org.admin.connectSocket();
  const foreignOrg = await server.createOrganisation();
  const foreignIdPattern = new RegExp(
    [foreignOrg.id, ...listIds(await createRouteCases(foreignOrg))].join('|'),
  );
  for (const [route, routeCase] of Object.entries(await createRouteCases(org))) {
    if (!route.startsWith('GET')) continue;
    const { body } = await sendRouteCase(org.admin, route, routeCase);
    expect
      .soft(Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body), route)
      .not.toMatch(foreignIdPattern);
  }
  expect(events.length).toBeGreaterThan(0);
  expect(JSON.stringify(events)).not.toMatch(foreignIdPattern);
});

test('on the limited plan every write is 403 and every read works', async ({ org }) => {
  const cases = await createRouteCases(org);
  await org.setPlan('limited');
  for (const [route, routeCase] of Object.entries(cases)) {
    if (route.startsWith('GET'))
      expect.soft((await sendRouteCase(org.admin, route, routeCase)).status, route).toBe(200);
    else await expectError(org.admin, route, routeCase, 403, 'plan_limited');
  }
});

test("row-level security hides every tenant table's foreign rows from a query with no condition", async ({
  server,
  org,
}) => {
  await createRouteCases(await server.createOrganisation());
  const tables = (await server.services.ownerDb.introspection.getTables()).filter(({ columns }) =>
    columns.some(({ name }) => name === 'org_id'),
  );
  expect(tables.length).toBeGreaterThan(19);
  await runJobTransaction(server.services, org.id, async ({ db }) => {
    for (const { name } of tables) {
      expect
        .soft((await sql`select from ${sql.table(name)} where org_id <> ${org.id}`.execute(db)).rows, name)
        .toEqual([]);
    }
  });
  await expect(
    runJobTransaction(server.services, org.id, ({ db }) => db.selectFrom('users').selectAll().execute()),
  ).rejects.toThrow('permission denied');
});
