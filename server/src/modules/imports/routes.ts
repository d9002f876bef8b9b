import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { idSchema } from '@throughline/domain/fields';
import { importOptionsSchema, importResultSchema } from '@throughline/domain/imports';
import { z } from 'zod';
import { registerWriteRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { createInitiativeImporter } from './initiativeImporter';
import { importFile } from './service';
import { createTaskImporter } from './taskImporter';

const optionsSchema = importOptionsSchema.extend({
  encoding: importOptionsSchema.shape.encoding.refine(
    (label) => label === undefined || normalizeEncoding(label) !== null,
    'Choose an encoding such as utf-8 or windows-1252',
  ),
});

const importRoute = {
  method: 'POST',
  isMultipart: true,
  body: optionsSchema.extend({
    file: z.custom<Buffer>(Buffer.isBuffer, 'Choose a file').meta({ type: 'string', format: 'binary' }),
  }),
  response: importResultSchema,
} as const;

export const importsModule: ServerModule = {
  registerRoutes(app) {
    registerWriteRoute(
      app,
      {
        ...importRoute,
        url: '/imports/tasks',
        summary: 'Import tasks from a CSV or XLSX file',
        query: optionsSchema.extend({ initiative_id: idSchema }),
      },
      async (context, { query, body }) =>
        importFile(context, await createTaskImporter(context, query.initiative_id), { ...query, ...body }),
    );
    registerWriteRoute(
      app,
      {
        ...importRoute,
        url: '/imports/initiatives',
        summary: 'Import initiatives from a CSV or XLSX file',
        query: optionsSchema,
        lockMode: 'exclusive',
      },
      async (context, { query, body }) =>
        importFile(context, await createInitiativeImporter(context), { ...query, ...body }),
    );
  },
};
