import { acceptInvitationSchema, tokensSchema } from '@throughline/domain/accounts';
import { registerAccountRoute } from '../../http/routes';
import { PUBLIC_POST } from '../auth/routes';
import type { ServerModule } from '../serverModule';
import { sendInvitationJob } from './mail';
import { acceptInvitation, invitationResource } from './service';

export const invitationsModule: ServerModule = {
  resources: { invitation: invitationResource },
  jobs: [sendInvitationJob],
  registerRoutes(app) {
    registerAccountRoute(
      app,
      {
        ...PUBLIC_POST,
        url: '/auth/accept-invitation',
        summary: 'Accept an invitation',
        body: acceptInvitationSchema,
        response: tokensSchema,
      },
      (services, { body }) => acceptInvitation(services, body),
    );
  },
};
