import { weekStartSchema } from '@throughline/domain/entities';
import { assertRole } from '@throughline/domain/permissions';
import { timesheetSummarySchema } from '@throughline/domain/timesheets';
import { z } from 'zod';
import { registerReadRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { findTimesheetSummaries } from './repository';
import { timeEntryResource, timesheetSubmissionResource } from './service';

export const timeEntriesModule: ServerModule = {
  resources: { time_entry: timeEntryResource, timesheet_submission: timesheetSubmissionResource },
  registerRoutes(app) {
    registerReadRoute(
      app,
      {
        url: '/timesheet-summaries',
        summary: "List each member's total and submission for one week (admins only)",
        query: z.object({ week_start: weekStartSchema }),
        response: z.strictObject({ items: z.array(timesheetSummarySchema) }),
      },
      async (context, { query }) => {
        assertRole(context.actor, 'admin');
        return { items: await findTimesheetSummaries(context, query.week_start) };
      },
    );
  },
};
