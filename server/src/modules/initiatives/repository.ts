import { OPEN_ISSUE_STATUSES } from '@throughline/domain/entities';
import { sql } from 'kysely';
import { selectRecords, updateRows } from '../../resources/repository';
import type { TenantContext } from '../../services';

/** Columns of `initiatives` that summarise other tables, so that a Portfolio read needs no joins. */
const SUMMARY_COLUMNS = {
  critical_issue_ids: sql`array(
    select id from issues
    where initiative_id = initiatives.id and severity = 'critical' and status = any(${OPEN_ISSUE_STATUSES})
    order by created_at, id)`,
  missed_kpi_ids: sql`array(
    select id from indicators where initiative_id = initiatives.id and kind = 'KPI' and not is_target_met
    order by created_at, id)`,
  next_milestone_due: sql`(select min(due) from milestones where initiative_id = initiatives.id and not done)`,
  actual_spend: sql`(select latest_value from indicators where id = initiatives.spend_indicator_id)`,
  last_status_update_at: sql`(
    select max(created_at) from posts where initiative_id = initiatives.id and kind = 'status_update')`,
};

/** Recomputes the summary columns, and emits the initiatives in which one changed. */
export async function refreshInitiativeSummaries(
  context: TenantContext,
  initiativeIds: readonly string[],
): Promise<void> {
  const storedValues = sql.join(Object.keys(SUMMARY_COLUMNS).map((column) => sql.ref(column)));
  const isOutdated = sql<boolean>`id = any(${initiativeIds}) and (${storedValues}) is distinct from (${sql.join(Object.values(SUMMARY_COLUMNS))})`;
  await updateRows(context, 'initiative', isOutdated, SUMMARY_COLUMNS);
}

/** Sees only the entries that the actor may read, which for the initiative's owner and for admins is all. */
export async function hasLockedEntries(context: TenantContext, initiativeId: string): Promise<boolean> {
  const entries = selectRecords(context, 'time_entry', { initiative_id: initiativeId }).clearOrderBy();
  const { rows } = await sql`select from ${entries} as entries where locked limit 1`.execute(context.db);
  return rows.length > 0;
}
