import { refreshTokenSchema, signInSchema, signOutSchema, tokensSchema } from '@throughline/domain/accounts';
import { registerAccountRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { signIn } from './service';
import { revokeSession, rotateRefreshToken } from './tokens';

export const PUBLIC_POST = { method: 'POST', isPublic: true } as const;

export const authModule: ServerModule = {
  registerRoutes(app) {
    registerAccountRoute(
      app,
      { ...PUBLIC_POST, url: '/auth/signin', summary: 'Sign in', body: signInSchema, response: tokensSchema },
      (services, { body }) => signIn(services, body.email, body.password),
    );
    registerAccountRoute(
      app,
      {
        ...PUBLIC_POST,
        url: '/auth/refresh',
        summary: 'Rotate a refresh token',
        body: refreshTokenSchema,
        response: tokensSchema,
      },
      (services, { body }) => rotateRefreshToken(services, body.refresh_token),
    );
    registerAccountRoute(
      app,
      {
        ...PUBLIC_POST,
        url: '/auth/signout',
        summary: 'Sign out',
        body: signOutSchema,
        statusCode: 204,
      },
      (services, { body }) => revokeSession(services, body),
    );
  },
};
