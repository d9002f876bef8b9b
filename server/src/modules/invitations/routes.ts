import { acceptInvitationSchema, tokensSchema } from '@throughline/domain/accounts';
import { type Invitation, invitationDefinition } from '@throughline/domain/entities';
import { bulkInvitationResultSchema, bulkInvitationSchema } from '@throughline/domain/invitations';
import { z } from 'zod';
import { FileResponse, idParamsSchema, registerAccountRoute, registerWriteRoute } from '../../http/routes';
import { PUBLIC_POST } from '../auth/routes';
import type { ServerModule } from '../serverModule';
import { acceptInvitation } from './acceptance';
import { renderInvitationPage, sendInvitationJob } from './messages';
import { createInvitations, invitationResource, resendInvitation } from './service';

export const invitationsModule: ServerModule = {
  resources: { invitation: invitationResource },
  jobs: [sendInvitationJob],
  registerRoutes(app) {
    registerWriteRoute(
      app,
      {
        method: 'POST',
        url: '/invitations/bulk',
        summary: 'Invite several addresses, skipping active members',
        body: bulkInvitationSchema,
        response: bulkInvitationResultSchema,
        lockMode: 'exclusive',
      },
      (context, { body }) => createInvitations(context, body),
    );
    registerWriteRoute(
      app,
      {
        method: 'POST',
        url: '/invitations/:id/resend',
        summary: 'Send an invitation again with a new code',
        params: idParamsSchema,
        response: invitationDefinition.schema as z.ZodType<Invitation>,
        lockMode: 'exclusive',
      },
      (context, { params }) => resendInvitation(context, params.id),
    );
    registerAccountRoute(
      app,
      {
        method: 'GET',
        isPublic: true,
        url: '/invitation',
        summary: 'Show the HTML page of an invitation',
        query: z.object({ code: z.string().default('') }),
      },
      async (services, { query }) =>
        new FileResponse(await renderInvitationPage(services, query.code), 'text/html; charset=utf-8'),
    );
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
