import type { AlignmentDecision, InitiativeHours } from '@throughline/domain/alignment';
import type { DateRange } from '@throughline/domain/dates';
import { sql } from 'kysely';
import { createCondition } from '../../resources/repository';
import type { TenantContext } from '../../services';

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
  period: Partial<DateRange>,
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
