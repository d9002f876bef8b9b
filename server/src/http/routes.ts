import type { Readable } from 'node:stream';
import type { DomainError } from '@throughline/domain/errors';
import { RETURN_EVENTS_PREFERENCE, type WriteEnvelope } from '@throughline/domain/events';
import { idSchema } from '@throughline/domain/fields';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { runMemberTransaction } from '../database/transaction';
import type { MemberContext, Services } from '../services';
import type { AccessTokenClaims } from './authentication';
import { runWriteTransaction } from './writeTransaction';

export const idParamsSchema = z.object({ id: idSchema });

const errorBodySchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  field_errors: z.record(z.string(), z.string()).optional(),
});
const writeHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(200).optional(),
  prefer: z.string().optional(),
});

/** A response that is not JSON. With `fileName` it is sent as a download. */
export class FileResponse {
  constructor(
    readonly content: Buffer | string | Readable,
    readonly contentType: string,
    readonly fileName?: string,
  ) {}
}

interface RouteOptions<Params, Query, Body, Result> {
  url: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** In a multipart request each file field is a Buffer. */
  body?: z.ZodType<Body>;
  isMultipart?: boolean;
  /** Omitted for a 204 response and for a FileResponse. */
  response?: z.ZodType<Result>;
  statusCode?: 200 | 201 | 204;
}

type WriteMethod = 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type RouteInput<Params, Query, Body> = { params: Params; query: Query; body: Body };
type AnyRouteOptions = RouteOptions<unknown, unknown, unknown, unknown>;

function createRouteSchema({
  url,
  summary,
  params,
  query,
  body,
  isMultipart,
  response,
  statusCode = 200,
}: AnyRouteOptions): FastifySchema {
  return {
    summary,
    tags: url.split('/').slice(1, 2),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(isMultipart && { consumes: ['multipart/form-data'] }),
    response: { [statusCode]: response ?? z.unknown(), default: errorBodySchema },
  };
}

function sendResult(reply: FastifyReply, statusCode: number, result: unknown): FastifyReply {
  reply.code(statusCode);
  if (statusCode === 204) return reply.send();
  if (!(result instanceof FileResponse)) return reply.send(result);
  if (result.fileName) {
    reply.header(
      'Content-Disposition',
      `attachment; filename="${result.fileName.replace(/[^\w.-]+/g, '-')}"`,
    );
  }
  return reply.type(result.contentType).send(result.content);
}

/** The schemas of the route have validated and converted these values. */
function getRouteInput<Input>(request: FastifyRequest): Input {
  return request as Input;
}

/** Registers a GET route that runs as the caller's member, under row-level security. */
export function registerReadRoute<Params, Query, Result = FileResponse>(
  app: FastifyInstance,
  options: RouteOptions<Params, Query, never, Result>,
  read: (context: MemberContext, input: RouteInput<Params, Query, never>) => Promise<NoInfer<Result>>,
): void {
  app.get(options.url, { schema: createRouteSchema(options) }, async (request, reply) => {
    const result = await runMemberTransaction(
      app.services,
      { userId: request.user.sub, lockMode: 'none' },
      (context) => read(context, getRouteInput(request)),
    );
    return sendResult(reply, 200, result);
  });
}

/** Registers a route that runs in the write transaction: tenant-scoped, idempotent, refused on the limited plan. */
export function registerWriteRoute<Params, Query, Body, Result = void>(
  app: FastifyInstance,
  options: RouteOptions<Params, Query, Body, Result> & { method: WriteMethod; lockMode?: 'exclusive' },
  write: (
    context: MemberContext,
    input: RouteInput<Params, Query, Body>,
  ) => Promise<NoInfer<Result> | DomainError>,
): void {
  const { method, url, statusCode = 200, lockMode = 'shared' } = options;
  app.route<{ Headers: z.infer<typeof writeHeadersSchema> }>({
    method,
    url,
    schema: { ...createRouteSchema(options), headers: writeHeadersSchema },
    async handler(request, reply) {
      const idempotencyKey = request.headers['idempotency-key'];
      const response = await runWriteTransaction(
        app.services,
        { userId: request.user.sub, lockMode, idempotencyKey, statusCode },
        (context) => write(context, getRouteInput(request)),
      );
      if (response.isReplayed) reply.header('Idempotent-Replayed', 'true');
      if (request.headers.prefer !== RETURN_EVENTS_PREFERENCE)
        return sendResult(reply, response.statusCode, response.body);
      const envelope: WriteEnvelope = { result: response.body, events: response.events };
      reply.header('Preference-Applied', RETURN_EVENTS_PREFERENCE);
      return sendResult(reply, response.statusCode === 204 ? 200 : response.statusCode, envelope);
    },
  });
}

/** Registers a route outside any organisation, such as sign-in. `user` is set unless the route `isPublic`. */
export function registerAccountRoute<Params, Query, Body, Result = FileResponse | void>(
  app: FastifyInstance,
  options: RouteOptions<Params, Query, Body, Result> & { method: 'GET' | 'POST'; isPublic?: boolean },
  handle: (
    services: Services,
    input: RouteInput<Params, Query, Body> & { user: AccessTokenClaims },
  ) => Promise<NoInfer<Result>>,
): void {
  const { method, url, isPublic, statusCode = 200 } = options;
  app.route({
    method,
    url,
    config: { isPublic },
    schema: { ...createRouteSchema(options), ...(isPublic && { security: [] }) },
    handler: async (request, reply) =>
      sendResult(reply, statusCode, await handle(app.services, getRouteInput(request))),
  });
}
