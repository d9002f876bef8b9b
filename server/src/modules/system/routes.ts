import { sql } from 'kysely';
import { deleteExpiredRowsJob } from '../../jobs/deleteExpiredRows';
import type { ServerModule } from '../serverModule';

export const systemModule: ServerModule = {
  jobs: [deleteExpiredRowsJob],
  registerRoutes(app) {
    // Every app in an office polls this route from one address, so it has no rate limit.
    app.get(
      '/health',
      {
        logLevel: 'warn',
        config: { isPublic: true, rateLimit: false },
        schema: { summary: 'Check the server and its database', security: [] },
      },
      async () => {
        await sql`select 1`.execute(app.services.ownerDb);
        return { status: 'ok' };
      },
    );
    app.get(
      '/openapi.json',
      { config: { isPublic: true }, schema: { summary: 'Get this document', security: [] } },
      async () => app.swagger(),
    );
  },
};
