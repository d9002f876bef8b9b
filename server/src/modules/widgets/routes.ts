import type { CalendarDate } from '@throughline/domain/dates';
import { idSchema } from '@throughline/domain/fields';
import { workSummarySchema } from '@throughline/domain/widgets';
import { z } from 'zod';
import { registerReadRoute } from '../../http/routes';
import { getRecord } from '../../resources/repository';
import { getZonedDate } from '../../timeZones';
import type { ServerModule } from '../serverModule';
import { getWorkSummary } from './repository';
import { widgetResource } from './service';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const workSummaryQuerySchema = z.object({
  initiative_id: idSchema.optional(),
  utc_offset_minutes: z.coerce
    .number()
    .int()
    .min(-MAX_UTC_OFFSET_MINUTES)
    .max(MAX_UTC_OFFSET_MINUTES)
    .optional()
    .describe("Sets the date from which a task is overdue. The default is the organisation's time zone"),
});

function getDateAtOffset(instant: Date, offsetMinutes: number): CalendarDate {
  return getZonedDate(new Date(instant.getTime() + offsetMinutes * 60_000), 'UTC');
}

export const widgetsModule: ServerModule = {
  resources: { widget: widgetResource },
  registerRoutes(app) {
    registerReadRoute(
      app,
      {
        url: '/work-summary',
        summary: 'Count the tasks and open issues of the organisation or of one initiative',
        query: workSummaryQuerySchema,
        response: workSummarySchema,
      },
      async (context, { query: { initiative_id: initiativeId, utc_offset_minutes: offsetMinutes } }) => {
        if (initiativeId) await getRecord(context, 'initiative', initiativeId);
        const currentDate =
          offsetMinutes === undefined
            ? context.currentDate
            : getDateAtOffset(context.services.clock.now(), offsetMinutes);
        return getWorkSummary({ ...context, currentDate }, initiativeId);
      },
    );
  },
};
