import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from './fixtures';
import { createRouteCases, sendRouteCase } from './routeCases';

const encodeCursor = (text) => Buffer.from(text).toString('base64url');

const TEXT_VALUES = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  'x'.repeat(5000),
  `'"\\%_{}`,
  '__proto__',
  'constructor',
  randomUUID(),
  '2027-02-30',
  '0000-01-01',
  '1900-01-01',
  '2199-12-31',
  '9999-12-31T23:59:59-23:59',
  '0000-01-01T00:00:00Z',
  '-1',
  '1e309',
  '99999999999999999999',
  '{"a":',
  '{"__proto__":"\\u0000"}',
  encodeCursor(`9999-12-31T23:59:59-23:59 ${randomUUID()}`),
  encodeCursor('2027-02-30T00:00:00Z 1'),
];
const JSON_VALUES = [
  ...TEXT_VALUES,
  null,
  true,
  0,
  -1,
  0.0001,
  5e-324,
  2 ** 31,
  1e13,
  2 ** 53,
  -1e308,
  [],
  [null],
  ['\0'],
  [{ text: '\0' }],
  {},
  { [randomUUID()]: '\ud800' },
];

const credentials = {
  email: 'unknown@example.test',
  password: 'unknown-password',
  current_password: 'unknown-password',
};
const ACCOUNT_CASE = {
  body: { ...credentials, code: 'unknown', display_name: 'Name', refresh_token: 'unknown' },
};

/** Replaces each parameter and body field of the route's schema with each value in turn. */
function listMutations(operation, routeCase) {
  const bodyFields = Object.keys(operation.requestBody?.content['application/json']?.schema.properties ?? {});
  const targets = [
    ...(operation.parameters ?? [])
      .filter((parameter) => parameter.in !== 'header')
      .map((parameter) => [
        parameter.in === 'path' ? 'params' : 'query',
        parameter.name,
        TEXT_VALUES.map((text) => text.toWellFormed()),
      ]),
    ...bodyFields.map((field) => ['body', field, JSON_VALUES]),
  ];
  return targets.flatMap(([part, field, values]) =>
    values.map((value) => ({ ...routeCase, [part]: { ...routeCase[part], [field]: value } })),
  );
}

test(
  'no input generated from the route schemas produces a 500',
  { timeout: 300_000 },
  async ({ server, org }) => {
    const cases = await createRouteCases(org);
    const { body: document } = await server.anonymous.get('/openapi.json');
    const failures = [];
    let requestCount = 0;
    for (const [path, operations] of Object.entries(document.paths)) {
      for (const [method, operation] of Object.entries(operations)) {
        const route = `${method.toUpperCase()} ${path}`;
        for (const mutation of listMutations(
          operation,
          cases[route] ?? (method === 'get' ? {} : ACCOUNT_CASE),
        )) {
          const { status, body } = await sendRouteCase(org.admin, route, mutation);
          requestCount++;
          if (status >= 500 || body.code?.startsWith('FST_'))
            failures.push(`${status} ${route} ${JSON.stringify(mutation).slice(-120)}`);
        }
      }
    }
    expect(failures).toEqual([]);
    expect(requestCount).toBeGreaterThan(5000);
  },
);

test('a malformed or oversized body gets an error that names the cause', async ({ server, org }) => {
  const sendBody = async (body, contentType = 'application/json', path = '/posts') => {
    const response = await fetch(server.url + path, {
      method: 'POST',
      body,
      headers: { authorization: `Bearer ${org.admin.accessToken}`, 'content-type': contentType },
    });
    return response.json();
  };
  expect(await sendBody('{"body":')).toMatchObject({
    code: 'validation_failed',
    message: expect.stringContaining('JSON'),
  });
  expect(await sendBody(JSON.stringify({ body: 'x'.repeat(2 ** 20) }))).toMatchObject({
    code: 'payload_too_large',
    message: expect.stringContaining('1 MB'),
  });
  expect(await sendBody('--a\r\ntruncated', 'multipart/form-data; boundary=a', '/images')).toMatchObject({
    code: 'validation_failed',
  });
  expect(await sendBody('no boundary', 'multipart/form-data', '/images')).toMatchObject({
    code: 'validation_failed',
  });
});
