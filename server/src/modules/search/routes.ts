import { nameSchema } from '@throughline/domain/fields';
import { SEARCH_ENTITY_TYPES, searchResultSchema } from '@throughline/domain/search';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination';
import { registerReadRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { searchCursorSchema, searchRecords } from './repository';

const searchQuerySchema = pageQuerySchema.extend({
  q: nameSchema,
  entity_type: z.enum(SEARCH_ENTITY_TYPES).optional(),
  cursor: searchCursorSchema.optional(),
});

export const searchModule: ServerModule = {
  registerRoutes(app) {
    registerReadRoute(
      app,
      {
        url: '/search',
        summary: 'Search the titles and descriptions of decisions, initiatives, tasks and issues',
        query: searchQuerySchema,
        response: createPageSchema(searchResultSchema),
      },
      (context, { query }) =>
        searchRecords(context, query.q, {
          entityTypes: query.entity_type ? [query.entity_type] : SEARCH_ENTITY_TYPES,
          cursor: query.cursor,
          limit: query.limit,
        }),
    );
  },
};
