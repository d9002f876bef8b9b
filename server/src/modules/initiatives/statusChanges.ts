import { type Initiative, OPEN_ISSUE_STATUSES } from '@throughline/domain/entities';
import type { StatusChanges, TitleSample } from '@throughline/domain/initiativeReports';
import { pick } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import { findPage } from '../../resources/repository';
import type { TenantContext } from '../../services';

const TITLE_SAMPLE_SIZE = 3;

type TitledTable = 'tasks' | 'milestones' | 'issues';

/** Lists the indicators whose latest value differs from the one that they had at `timestamp`. */
async function findChangedIndicators(
  { db }: TenantContext,
  initiativeId: string,
  timestamp: string,
): Promise<StatusChanges['indicators']> {
  const previousValue = sql<number | null>`(
    select value from measurements where indicator_id = indicators.id and created_at <= ${timestamp}
    order by measured_on desc, sequence_number desc limit 1)`;
  const indicators = await db
    .selectFrom('indicators')
    .select(['name', 'unit', 'latest_value', previousValue.as('previous_value')])
    .where('initiative_id', '=', initiativeId)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  return indicators.filter((indicator) => indicator.latest_value !== indicator.previous_value);
}

export async function getStatusChanges(context: TenantContext, { id }: Initiative): Promise<StatusChanges> {
  const page = await findPage(context, 'post', { initiative_id: id, kind: 'status_update' }, { limit: 1 });
  const [previousUpdate] = page.items;
  const timestamp = previousUpdate?.created_at ?? '-infinity';

  async function findTitleSample(table: TitledTable, condition: RawBuilder<boolean>): Promise<TitleSample> {
    const rows = await context.db
      .selectFrom(table)
      .select(['title', sql<number>`count(*) over ()`.as('count')])
      .where('initiative_id', '=', id)
      .where(condition)
      .orderBy('updated_at', 'desc')
      .limit(TITLE_SAMPLE_SIZE)
      .execute();
    return { count: rows[0]?.count ?? 0, titles: rows.map(({ title }) => title) };
  }

  /** Matches the records whose history sets `field` to `value` after the previous update. */
  const createHistoryCondition = (field: string, value: string): RawBuilder<boolean> => sql`id in (
    select entity_id from activity_events
    where initiative_id = ${id} and created_at > ${timestamp} and changes -> ${field} ->> 'new' = ${value})`;

  const isOpenIssue = sql`status = any(${OPEN_ISSUE_STATUSES})`;
  return {
    previous_update: previousUpdate ? pick(previousUpdate, ['created_at', 'progress', 'health']) : null,
    completed_tasks: await findTitleSample('tasks', sql`completed_at > ${timestamp}`),
    blocked_tasks: await findTitleSample('tasks', sql`status = 'blocked'`),
    reached_milestones: await findTitleSample(
      'milestones',
      sql`done and ${createHistoryCondition('done', 'true')}`,
    ),
    raised_issues: await findTitleSample('issues', sql`${isOpenIssue} and created_at > ${timestamp}`),
    resolved_issues: await findTitleSample(
      'issues',
      sql`not ${isOpenIssue} and ${createHistoryCondition('status', 'resolved')}`,
    ),
    indicators: await findChangedIndicators(context, id, timestamp),
  };
}
