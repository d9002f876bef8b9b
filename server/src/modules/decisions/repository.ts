import { xor } from 'es-toolkit';
import { sql } from 'kysely';
import { updateRows } from '../../resources/repository';
import type { TenantContext } from '../../services';
import { refreshInitiativeSummaries } from '../initiatives/repository';

/** Stores the links of one decision or one initiative, and updates the id lists on the other side. */
export async function replaceDecisionLinks(
  context: TenantContext,
  source: { decisionId: string } | { initiativeId: string },
  previousIds: readonly string[] = [],
  linkedIds: readonly string[] = [],
): Promise<void> {
  const changedIds = xor(previousIds, linkedIds);
  if (changedIds.length === 0) return;
  const [sourceColumn, sourceId, targetColumn] =
    'decisionId' in source
      ? (['decision_id', source.decisionId, 'initiative_id'] as const)
      : (['initiative_id', source.initiativeId, 'decision_id'] as const);
  await context.db.deleteFrom('decision_links').where(sourceColumn, '=', sourceId).execute();
  await sql`
    insert into decision_links (org_id, ${sql.ref(sourceColumn)}, ${sql.ref(targetColumn)})
    select ${context.organisation.id}, ${sourceId}, unnest(${linkedIds}::uuid[])`.execute(context.db);

  if ('decisionId' in source) return refreshInitiativeSummaries(context, changedIds);
  const initiativeIds = sql`array(select initiative_id from decision_links where decision_id = decisions.id order by 1)`;
  await updateRows(context, 'decision', { id: changedIds }, { initiative_ids: initiativeIds });
}
