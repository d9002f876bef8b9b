import { Readable } from 'node:stream';
import { dateSchema, idSchema } from '@throughline/domain/fields';
import { decimalSeparatorSchema } from '@throughline/domain/imports';
import { assertDateOrder } from '@throughline/domain/initiatives';
import { z } from 'zod';
import { FileResponse, registerReadRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { type CsvTable, generateCsv } from './csv';
import { createFileName } from './fileName';
import { portfolioQuerySchema } from './portfolio';
import { loadInitiativeTable, loadTaskTable, loadTimeEntryTable } from './service';

const csvQuerySchema = z.object({
  decimal_separator: decimalSeparatorSchema.default('.').describe('A comma also selects the delimiter ";"'),
});

function createCsvResponse<Row>(table: CsvTable<Row>, query: z.infer<typeof csvQuerySchema>): FileResponse {
  const content = Readable.from(generateCsv(table, query.decimal_separator), { objectMode: false });
  return new FileResponse(content, 'text/csv; charset=utf-8', createFileName(table.title, 'csv'));
}

export const exportsModule: ServerModule = {
  registerRoutes(app) {
    registerReadRoute(
      app,
      {
        url: '/exports/tasks.csv',
        summary: 'Export the tasks of an initiative',
        query: csvQuerySchema.extend({ initiative_id: idSchema }),
      },
      async (context, { query }) =>
        createCsvResponse(await loadTaskTable(context, query.initiative_id), query),
    );
    registerReadRoute(
      app,
      {
        url: '/exports/initiatives.csv',
        summary: 'Export the filtered portfolio',
        query: csvQuerySchema.extend(portfolioQuerySchema.shape),
      },
      async (context, { query }) => createCsvResponse(await loadInitiativeTable(context, query), query),
    );
    registerReadRoute(
      app,
      {
        url: '/exports/time-entries.csv',
        summary: 'Export the time entries that the caller may read',
        query: csvQuerySchema.extend({
          start_date: dateSchema,
          end_date: dateSchema,
          member_id: idSchema.optional(),
        }),
      },
      async (context, { query }) => {
        assertDateOrder(query);
        return createCsvResponse(await loadTimeEntryTable(context, query), query);
      },
    );
  },
};
