import type { Initiative } from '@throughline/domain/entities';
import type { BurnUp, DeletionSummary, MemberHours } from '@throughline/domain/initiativeReports';
import { sql } from 'kysely';
import { countRows } from '../../resources/repository';
import { assertWritePermitted } from '../../resources/service';
import type { MemberContext, TenantContext } from '../../services';
import { hasLockedEntries } from './repository';

export async function getBurnUp({ db, organisation }: TenantContext, { id }: Initiative): Promise<BurnUp> {
  // A task that was created and completed offline has a completed_at before its created_at.
  const { rows } = await sql<BurnUp['items'][number]>`
    select date,
      (sum(sum(created_count)) over (order by date))::integer as task_count,
      (sum(sum(completed_count)) over (order by date))::integer as done_task_count
    from tasks,
      lateral (values (least(created_at, completed_at), 1, 0), (completed_at, 0, 1))
        as change (changed_at, created_count, completed_count),
      cast(changed_at at time zone ${organisation.time_zone} as date) as date
    where initiative_id = ${id} and changed_at is not null
    group by date
    order by date`.execute(db);
  return { items: rows };
}

/** A member's hours are visible only to the initiative's owner and to admins. */
export async function getMemberHours(context: MemberContext, initiative: Initiative): Promise<MemberHours> {
  await assertWritePermitted(context, 'initiative', 'update', initiative);
  const { rows } = await sql<MemberHours['items'][number]>`
    select member_id,
      sum(logged_minutes)::float8 / 60 as logged_hours,
      sum(estimate_minutes)::float8 / 60 as estimate_hours
    from (
      select member_id, minutes as logged_minutes, 0 as estimate_minutes
      from time_entries where initiative_id = ${initiative.id}
      union all
      select assignee_id, 0, estimate_minutes
      from tasks where initiative_id = ${initiative.id} and estimate_minutes > 0
    ) as durations
    group by member_id
    order by member_id is null, logged_hours desc, estimate_hours desc, member_id`.execute(context.db);
  return { items: rows };
}

export async function getDeletionSummary(
  context: MemberContext,
  initiative: Initiative,
): Promise<DeletionSummary> {
  await assertWritePermitted(context, 'initiative', 'delete', initiative);
  return {
    task_count: initiative.task_count,
    issue_count: await countRows(context, 'issue', { initiative_id: initiative.id }),
    logged_hours: initiative.logged_hours,
    has_locked_entries: await hasLockedEntries(context, initiative.id),
  };
}
