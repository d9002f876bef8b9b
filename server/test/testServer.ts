import { randomUUID } from 'node:crypto';
import type { Organisation, Role } from '@throughline/domain/entities';
import { once } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { loadConfig } from '../src/config';
import { createServer, type ServerDependencies } from '../src/createServer';
import { hashPassword } from '../src/modules/auth/passwords';
import { issueTokens } from '../src/modules/auth/tokens';
import { setPlan } from '../src/modules/organisation/operator';
import { insertMember, insertOrganisation } from './accounts';
import { createApiClient } from './apiClient';
import { createTemporaryDatabase } from './databases';

export const TEST_PASSWORD = 'test-password-123';
export const TEST_SETTINGS = {
  JWT_SECRET: 'test-secret-with-at-least-32-characters',
  SMTP_URL: 'smtp://smtp.invalid',
  MAIL_FROM: 'Throughline <throughline@example.test>',
  PUBLIC_URL: 'https://throughline.example.test',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  RATE_LIMIT_PER_MINUTE: '1000000',
};

const getPasswordHash = once(() => hashPassword(TEST_PASSWORD));

/** A running clock that a test can move. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    /** Without `timestamp` the clock returns to the system time. */
    setTime(timestamp?: string) {
      offsetMs = timestamp ? Date.parse(timestamp) - Date.now() : 0;
    },
  };
}

/** Turns a response that does not match its route's schema into a 500. */
function validateResponses(app: FastifyInstance) {
  app.addHook('preSerialization', async (request, reply, payload) => {
    const schema = request.routeOptions.schema?.response?.[reply.statusCode];
    schema?.parse(reply.hasHeader('Preference-Applied') ? payload.result : payload);
    return payload;
  });
}

/** Starts the real server on a loopback port. Without `settings.DATABASE_URL` it gets a new, migrated database. */
export async function startTestServer(
  options: Partial<ServerDependencies> & { settings?: Record<string, string> } = {},
) {
  const { settings = {}, ...dependencies } = options;
  const database = settings.DATABASE_URL
    ? null
    : await createTemporaryDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const config = loadConfig({ ...TEST_SETTINGS, DATABASE_URL: database?.url, ...settings });
  const clock = createTestClock();
  const sentMails = [];
  const sentPushMessages = [];
  const app = await createServer({
    config,
    clock,
    mailer: { sendMail: async (message) => void sentMails.push(message) },
    pushSender: {
      sendMessages: async (messages) => {
        sentPushMessages.push(...messages);
        return messages.map(() => ({ status: 'ok', id: randomUUID() }));
      },
      fetchReceipts: async () => ({}),
    },
    ...dependencies,
  });
  validateResponses(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const { services } = app;

  async function addMember(orgId: string, role: Role, displayName = `Test ${role}`) {
    const email = `${role}-${randomUUID().slice(0, 8)}@example.test`;
    const member = await insertMember(services.ownerDb, {
      org_id: orgId,
      email,
      role,
      display_name: displayName,
      password_hash: await getPasswordHash(),
    });
    const tokens = await issueTokens(services, services.ownerDb, member.user_id);
    return {
      ...member,
      ...createApiClient(url, tokens.access_token),
      email,
      password: TEST_PASSWORD,
      display_name: displayName,
      tokens,
    };
  }

  return {
    app,
    url,
    services,
    clock,
    sentMails,
    sentPushMessages,
    anonymous: createApiClient(url),
    async signIn({ email, password }) {
      const { body: tokens } = await createApiClient(url).post('/auth/signin', { email, password });
      return { ...createApiClient(url, tokens.access_token), tokens };
    },
    /** Creates an organisation with one signed-in member per role. */
    async createOrganisation(values: Partial<Organisation> = {}) {
      const id = await insertOrganisation(services.ownerDb, values);
      return {
        id,
        admin: await addMember(id, 'admin'),
        leader: await addMember(id, 'leader'),
        member: await addMember(id, 'member'),
        viewer: await addMember(id, 'viewer'),
        addMember: (role: Role, displayName?: string) => addMember(id, role, displayName),
        setPlan: (plan: Organisation['plan']) => setPlan(services, id, plan),
      };
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await database?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestOrganisation = Awaited<ReturnType<TestServer['createOrganisation']>>;
