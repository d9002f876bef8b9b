import { CREATE_PATH } from '@throughline/domain/conflicts';
import type { AnyEntity } from '@throughline/domain/entities';
import { xor } from 'es-toolkit';
import { sql } from 'kysely';
import { recordActivity } from '../../resources/history';
import { updateRows } from '../../resources/repository';
import type { CompletedWrite } from '../../resources/resource';
import { describeWrite } from '../../resources/service';
import type { MemberContext } from '../../services';

const LINK_SIDES = {
  decision: { table: 'decisions', linkColumn: 'decision_id', idsField: 'initiative_ids' },
  initiative: { table: 'initiatives', linkColumn: 'initiative_id', idsField: 'decision_ids' },
} as const;
type LinkedEntityName = keyof typeof LINK_SIDES;
type LinkSide = (typeof LINK_SIDES)[LinkedEntityName];

/** A link is written from either side, so last-write-wins needs the write's timestamp on both id lists. */
async function copyFieldWrite(
  context: MemberContext,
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

function getLinkedIds({ idsField }: LinkSide, record: AnyEntity | null): string[] {
  return (record?.[idsField] ?? []) as string[];
}

/** Stores the links of a written decision or initiative, and updates the id lists and history of the other side. */
export async function replaceDecisionLinks(
  context: MemberContext,
  sourceName: LinkedEntityName,
  { previous, current, record }: Omit<CompletedWrite<AnyEntity>, 'hasChanged'>,
): Promise<void> {
  const source = { ...LINK_SIDES[sourceName], id: record.id };
  const linkedIds = getLinkedIds(source, current);
  const targetName = sourceName === 'decision' ? 'initiative' : 'decision';
  const target = { ...LINK_SIDES[targetName], ids: xor(getLinkedIds(source, previous), linkedIds) };
  if (target.ids.length === 0) return;

  const [sourceColumn, targetColumn] = [sql.ref(source.linkColumn), sql.ref(target.linkColumn)];
  await context.db.deleteFrom('decision_links').where(source.linkColumn, '=', source.id).execute();
  await sql`
    insert into decision_links (org_id, ${sourceColumn}, ${targetColumn})
    select ${context.organisation.id}, ${source.id}, unnest(${linkedIds}::uuid[])`.execute(context.db);
  const targetRecords = await updateRows(
    context,
    targetName,
    { id: target.ids },
    {
      [target.idsField]: sql`array(select ${sourceColumn} from decision_links where ${targetColumn} = id order by 1)`,
    },
  );
  await copyFieldWrite(context, source, target);

  const targetWrites = targetRecords.map((targetRecord) => {
    const previousIds = xor(getLinkedIds(target, targetRecord), [source.id]).sort();
    return describeWrite({ ...targetRecord, [target.idsField]: previousIds }, targetRecord);
  });
  recordActivity(context, targetName, targetWrites);
}
