import { sql } from 'kysely';
import type { ServerModule } from '../serverModule';

export const timeEntriesModule: ServerModule = {
  resources: {
    time_entry: {
      virtualFields: ['locked'],
      selectColumns: () => ({
        locked: sql`exists (
          select from timesheet_submissions submission
          where submission.member_id = time_entries.member_id
            and submission.week_start = date_trunc('week', time_entries.work_date::timestamp)::date)`,
      }),
    },
  },
};
