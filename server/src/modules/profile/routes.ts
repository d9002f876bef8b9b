import { accountSchema, profileChangesSchema } from '@throughline/domain/accounts';
import { writeMetadataSchema } from '@throughline/domain/conflicts';
import { registerAccountRoute, registerWriteRoute } from '../../http/routes';
import { assertActiveSession } from '../auth/tokens';
import type { ServerModule } from '../serverModule';
import { getAccount, updateProfile } from './service';

export const profileModule: ServerModule = {
  registerRoutes(app) {
    registerAccountRoute(
      app,
      {
        method: 'GET',
        url: '/me',
        summary: "Get the caller's account, membership and plan",
        response: accountSchema,
      },
      async (services, { user }) => {
        await assertActiveSession(services.ownerDb, user);
        return getAccount(services, user.sub);
      },
    );
    registerWriteRoute(
      app,
      {
        method: 'PATCH',
        url: '/me',
        summary: "Update the caller's profile",
        body: profileChangesSchema.extend(writeMetadataSchema.shape),
        response: accountSchema,
      },
      (context, { body }) => updateProfile(context, body),
    );
  },
};
