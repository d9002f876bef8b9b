import type { FastifyServerOptions } from 'fastify';
import type { Config } from '../config';

/** Logs no headers, query strings, bodies or database row details, which can hold tokens and codes. */
export function createLoggerOptions(config: Config): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    serializers: {
      req: (request) => ({
        method: request.method,
        url: request.url.split('?')[0],
        remoteAddress: request.ip,
      }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}
