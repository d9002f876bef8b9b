import {
  changePasswordSchema,
  refreshTokenSchema,
  requestPasswordResetSchema,
  resetPasswordSchema,
  signInSchema,
  signOutSchema,
  tokensSchema,
} from '@throughline/domain/accounts';
import { registerAccountRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { requestPasswordReset, resetPassword, sendPasswordResetJob } from './passwordReset';
import { changePassword, signIn } from './service';
import { deleteExpiredAttemptsJob } from './throttle';
import { revokeSession, rotateRefreshToken } from './tokens';

export const PUBLIC_POST = { method: 'POST', isPublic: true } as const;

export const authModule: ServerModule = {
  jobs: [sendPasswordResetJob, deleteExpiredAttemptsJob],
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
    registerAccountRoute(
      app,
      {
        ...PUBLIC_POST,
        url: '/auth/request-password-reset',
        summary: 'E-mail a password reset code',
        body: requestPasswordResetSchema,
        statusCode: 204,
      },
      (services, { body }) => requestPasswordReset(services, body.email),
    );
    registerAccountRoute(
      app,
      {
        ...PUBLIC_POST,
        url: '/auth/reset-password',
        summary: 'Set a new password with a reset code, and sign in',
        body: resetPasswordSchema,
        response: tokensSchema,
      },
      (services, { body }) => resetPassword(services, body),
    );
    registerAccountRoute(
      app,
      {
        method: 'POST',
        url: '/auth/change-password',
        summary: "Change the caller's password",
        body: changePasswordSchema,
        statusCode: 204,
      },
      (services, { user, body }) => changePassword(services, user, body),
    );
  },
};
