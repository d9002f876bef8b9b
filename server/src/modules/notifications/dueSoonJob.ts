import { runJobTransaction } from '../../database/transaction';
import type { Job } from '../../jobs/job';
import type { TenantContext } from '../../services';
import { getZonedDate, getZonedHour } from '../../timeZones';
import { claimDailyRun, findTasksToRemind, listDailyRuns } from './repository';
import { deliverNotifications } from './service';

const REMINDER_HOUR = 7;

export async function sendReminders(context: TenantContext): Promise<void> {
  if (!(await claimDailyRun(context))) return;
  const tasks = await findTasksToRemind(context);
  await deliverNotifications(
    context,
    tasks.map((task) => ({
      kind: 'due_soon',
      member_id: task.assignee_id,
      target_type: 'task',
      target_id: task.id,
      target_title: task.title,
      details: { due: task.due },
    })),
  );
}

/** Serves each organisation once a day: at 07:00 local time, or at the first occurrence after a missed one. */
export const dueSoonJob: Job = {
  name: 'due_soon',
  // Every UTC offset is a multiple of 15 minutes.
  schedule: '*/15 * * * *',
  async run(services) {
    const now = services.clock.now();
    for (const { id: orgId, time_zone: timeZone, run_date: lastRunDate } of await listDailyRuns(services)) {
      if (getZonedHour(now, timeZone) < REMINDER_HOUR || lastRunDate === getZonedDate(now, timeZone))
        continue;
      // A failure rolls the claim back, so the next occurrence repeats that organisation.
      await runJobTransaction(services, orgId, sendReminders).catch((error: unknown) =>
        services.log.error({ err: error, orgId }, 'cannot create due_soon notifications'),
      );
    }
  },
};
