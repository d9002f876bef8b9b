import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import fastifyMultipart from '@fastify/multipart';
import fastifySwagger from '@fastify/swagger';
import { ENTITY_NAMES } from '@throughline/domain/entities';
import { MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES } from '@throughline/domain/limits';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { createDatabase, createPool } from './database/connection';
import { registerAuthentication } from './http/authentication';
import { registerErrorHandler, sendError } from './http/errorHandler';
import { createLoggerOptions } from './http/logging';
import { startJobRunner } from './jobs/jobRunner';
import { serverModules } from './modules';
import { attachSocketServer } from './realtime/socketServer';
import { registerResourceRoutes } from './resources/routes';
import type { Services } from './services';

const POOL_SIZE = 12;

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
  }
}

export type ServerDependencies = Pick<Services, 'config' | 'clock' | 'mailer' | 'pushSender'>;

async function registerHttpPlugins(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  // Queries select explicit columns and the tests validate every response, so serialisation skips the schema.
  app.setSerializerCompiler(() => JSON.stringify);
  // HTTP clients commonly send this content type on a request that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
  // Android's HTTP cache outlives sign-out.
  app.addHook('onRequest', async (_request, reply) => void reply.header('Cache-Control', 'no-store'));
  registerErrorHandler(app);

  await app.register(fastifyHelmet);
  await app.register(fastifyCors, {
    origin: app.services.config.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Idempotent-Replayed', 'Preference-Applied', 'Retry-After', 'Content-Disposition'],
    maxAge: 7200,
  });
  await app.register(fastifyMultipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 20 },
  });
  await app.register(fastifySwagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Throughline', version: '1.0.0' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
      security: [{ accessToken: [] }],
    },
  });
  await registerAuthentication(app);
}

/** Builds the HTTP, Socket.IO and job server on a migrated database. The caller listens and closes. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config } = dependencies;
  const app = Fastify({
    logger: createLoggerOptions(config),
    trustProxy: config.TRUST_PROXY,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: sendError,
  });
  const pool = createPool(config.DATABASE_URL, {
    maxSize: POOL_SIZE,
    onError: (error) => app.log.warn({ err: error }, 'database connection error'),
  });
  // Fastify runs onClose hooks in reverse order, so the pool closes last.
  app.addHook('onClose', () => pool.end());
  app.decorate('services', {
    ...dependencies,
    log: app.log,
    pool,
    ownerDb: createDatabase(pool),
    resources: Object.assign({}, ...serverModules.map(({ resources }) => resources)),
    publishEvents: attachSocketServer(app, config),
    signAccessToken: (claims) => app.jwt.sign(claims),
  });

  await registerHttpPlugins(app);
  for (const entityName of ENTITY_NAMES) registerResourceRoutes(app, entityName);
  for (const serverModule of serverModules) serverModule.registerRoutes?.(app);

  const jobRunner = await startJobRunner(
    app.services,
    serverModules.flatMap(({ jobs = [] }) => jobs),
  );
  app.addHook('onClose', () => jobRunner.stop());
  return app;
}
