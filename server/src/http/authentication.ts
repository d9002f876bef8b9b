import fastifyJwt from '@fastify/jwt';
import fastifyRateLimit from '@fastify/rate-limit';
import { DomainError } from '@throughline/domain/errors';
import type { FastifyInstance } from 'fastify';

export interface AccessTokenClaims {
  /** The user id. */
  sub: string;
  /** The id of the refresh token chain, which identifies one sign-in. */
  sid: string;
  exp: number;
}

declare module '@fastify/jwt' {
  interface FastifyJWT {
    payload: Omit<AccessTokenClaims, 'exp'>;
    user: AccessTokenClaims;
  }
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route requires an access token unless it sets this. */
    isPublic?: boolean;
  }
}

export function verifyAccessToken(app: FastifyInstance, token: string): AccessTokenClaims {
  try {
    return app.jwt.verify<AccessTokenClaims>(token);
  } catch {
    throw new DomainError('invalid_token', 'the access token is missing, malformed or expired');
  }
}

export async function registerAuthentication(app: FastifyInstance): Promise<void> {
  const { config } = app.services;
  await app.register(fastifyJwt, {
    secret: config.JWT_SECRET,
    sign: { expiresIn: '15m' },
    verify: { algorithms: ['HS256'] },
  });
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.isPublic || request.is404) return;
    request.user = verifyAccessToken(app, request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
  });
  await app.register(fastifyRateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => (request.routeOptions.config.isPublic ? request.ip : request.user.sub),
    errorResponseBuilder: (_request, { max, after }) =>
      new DomainError('rate_limited', `over ${max} requests per minute; retry in ${after}`),
  });
}
