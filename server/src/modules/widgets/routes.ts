import { idSchema } from '@throughline/domain/fields';
import { workSummarySchema } from '@throughline/domain/widgets';
import { z } from 'zod';
import { registerReadRoute } from '../../http/routes';
import { getRecord } from '../../resources/repository';
import type { ServerModule } from '../serverModule';
import { getWorkSummary } from './repository';
import { widgetResource } from './service';

export const widgetsModule: ServerModule = {
  resources: { widget: widgetResource },
  registerRoutes(app) {
    registerReadRoute(
      app,
      {
        url: '/work-summary',
        summary: 'Count the tasks and open issues of the organisation or of one initiative',
        query: z.object({ initiative_id: idSchema.optional() }),
        response: workSummarySchema,
      },
      async (context, { query }) => {
        if (query.initiative_id) await getRecord(context, 'initiative', query.initiative_id);
        return getWorkSummary(context, query.initiative_id);
      },
    );
  },
};
