import { idParamsSchema, registerReadRoute } from '../../http/routes';
import { portfolioQuerySchema } from '../exports/portfolio';
import type { ServerModule } from '../serverModule';
import { createDecisionReport, createInitiativeReport, createPortfolioReport } from './service';

export const reportsModule: ServerModule = {
  registerRoutes(app) {
    registerReadRoute(
      app,
      {
        url: '/reports/portfolio.pdf',
        summary: 'Report on the filtered portfolio',
        query: portfolioQuerySchema,
      },
      (context, { query }) => createPortfolioReport(context, query),
    );
    registerReadRoute(
      app,
      { url: '/reports/decisions/:id.pdf', summary: 'Report on a decision', params: idParamsSchema },
      (context, { params }) => createDecisionReport(context, params.id),
    );
    registerReadRoute(
      app,
      { url: '/reports/initiatives/:id.pdf', summary: 'Report on an initiative', params: idParamsSchema },
      (context, { params }) => createInitiativeReport(context, params.id),
    );
  },
};
