import type { AlignmentDecision, AlignmentQuery, InitiativeHours } from '@throughline/domain/alignment';
import { CREATE_PATH } from '@throughline/domain/conflicts';
import { xor } from 'es-toolkit';
import { sql } from 'kysely';
import { createCondition, updateRows } from '../../resources/repository';
import type { TenantContext } from '../../services';
import { refreshInitiativeSummaries } from '../initiatives/repository';

const DECISION_SIDE = { table: 'decisions', linkColumn: 'decision_id', idsField: 'initiative_ids' } as const;
const INITIATIVE_SIDE = {
  table: 'initiatives',
  linkColumn: 'initiative_id',
  idsField: 'decision_ids',
} as const;
type LinkSide = typeof DECISION_SIDE | typeof INITIATIVE_SIDE;

/** A link is written from either side, so last-write-wins needs the write's timestamp on both id lists. */
async function copyFieldWrite(
  context: TenantContext,
  source: LinkSide & { id: string },
  target: LinkSide & { ids: readonly string[] },
): Promise<void> {
  await sql`
    update ${sql.table(target.table)}
    set field_writes = field_writes
      || jsonb_build_object(${sql.lit(target.idsField)}, source.write || jsonb_build_object('version', version))
    from (
      select coalesce(field_writes -> ${sql.lit(source.idsField)}, field_writes -> ${sql.lit(CREATE_PATH)}) as write
      from ${sql.table(source.table)} where id = ${source.id}) source
    where id = any(${target.ids})
      and source.write -> 'timestamp' >= coalesce(field_writes -> ${sql.lit(target.idsField)} -> 'timestamp', '0')
  `.execute(context.db);
}

/** Stores the links of one decision or one initiative, and updates the id lists on the other side. */
export async function replaceDecisionLinks(
  context: TenantContext,
  record: { decisionId: string } | { initiativeId: string },
  previousIds: readonly string[] = [],
  linkedIds: readonly string[] = [],
): Promise<void> {
  const changedIds = xor(previousIds, linkedIds);
  if (changedIds.length === 0) return;
  const [source, target] =
    'decisionId' in record
      ? [{ ...DECISION_SIDE, id: record.decisionId }, INITIATIVE_SIDE]
      : [{ ...INITIATIVE_SIDE, id: record.initiativeId }, DECISION_SIDE];
  await context.db.deleteFrom('decision_links').where(source.linkColumn, '=', source.id).execute();
  await sql`
    insert into decision_links (org_id, ${sql.ref(source.linkColumn)}, ${sql.ref(target.linkColumn)})
    select ${context.organisation.id}, ${source.id}, unnest(${linkedIds}::uuid[])`.execute(context.db);

  if (target === INITIATIVE_SIDE) {
    await refreshInitiativeSummaries(context, changedIds);
  } else {
    const initiativeIds = sql`array(select initiative_id from decision_links where decision_id = decisions.id order by 1)`;
    await updateRows(context, 'decision', { id: changedIds }, { initiative_ids: initiativeIds });
  }
  await copyFieldWrite(context, source, { ...target, ids: changedIds });
}

export function findAlignmentDecisions({ db }: TenantContext): Promise<AlignmentDecision[]> {
  return db
    .selectFrom('decisions')
    .select(['id', 'status', 'review_date'])
    .orderBy('created_at')
    .$castTo<AlignmentDecision>()
    .execute();
}

/** Lists every initiative with its hours in `period`, including entries that the actor may not read. */
export function findInitiativeHours(
  { db }: TenantContext,
  period: AlignmentQuery,
): Promise<InitiativeHours[]> {
  const totals = db
    .selectFrom('time_entries')
    .select(({ fn }) => ['initiative_id', fn.sum('minutes').as('minutes')])
    .where(createCondition('time_entry', period))
    .groupBy('initiative_id')
    .as('totals');
  return db
    .selectFrom('initiatives')
    .leftJoin(totals, 'totals.initiative_id', 'initiatives.id')
    .select(['id', 'status', 'decision_ids', sql`coalesce(totals.minutes, 0)::float8 / 60`.as('hours')])
    .orderBy('created_at')
    .$castTo<InitiativeHours>()
    .execute();
}
