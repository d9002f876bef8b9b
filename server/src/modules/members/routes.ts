import { reassignmentResultSchema, reassignmentSchema } from '@throughline/domain/members';
import { idParamsSchema, registerWriteRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { reassignOpenWork } from './reassignment';
import { memberResource } from './service';

export const membersModule: ServerModule = {
  resources: { member: memberResource },
  registerRoutes(app) {
    registerWriteRoute(
      app,
      {
        method: 'POST',
        url: '/members/:id/reassign',
        summary: "Reassign a member's open tasks, initiatives and issues",
        params: idParamsSchema,
        body: reassignmentSchema,
        response: reassignmentResultSchema,
        lockMode: 'exclusive',
      },
      (context, { params, body }) => reassignOpenWork(context, params.id, body),
    );
  },
};
