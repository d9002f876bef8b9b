import { alignmentQuerySchema, alignmentSchema } from '@throughline/domain/alignment';
import { registerReadRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { decisionResource, getAlignment } from './service';

export const decisionsModule: ServerModule = {
  resources: { decision: decisionResource },
  registerRoutes(app) {
    registerReadRoute(
      app,
      {
        url: '/alignment',
        summary: 'Get the hours that served a decision in a period, and the current alignment gaps',
        query: alignmentQuerySchema,
        response: alignmentSchema,
      },
      (context, { query }) => getAlignment(context, query),
    );
  },
};
