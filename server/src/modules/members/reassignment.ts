import {
  type AnyEntity,
  type EntityName,
  getRecordTitle,
  OPEN_ISSUE_STATUSES,
} from '@throughline/domain/entities';
import { createValidationError } from '@throughline/domain/errors';
import {
  type Reassignment,
  type ReassignmentResult,
  WORK_KINDS,
  type WorkKind,
} from '@throughline/domain/members';
import { assertRole } from '@throughline/domain/permissions';
import { sql } from 'kysely';
import { recordActivity } from '../../resources/history';
import { getRecord, updateRows } from '../../resources/repository';
import { describeWrite } from '../../resources/service';
import type { MemberContext } from '../../services';
import { createNotifications, type NotificationDraft } from '../notifications/service';
import { assertEligibleMember } from './service';

const IN_OPEN_INITIATIVE = sql`initiative_id in (select id from initiatives where status <> 'closed')`;
const OPEN_CONDITIONS = {
  task: sql`status <> 'done' and ${IN_OPEN_INITIATIVE}`,
  initiative: sql`status <> 'closed'`,
  issue: sql`status = any(${OPEN_ISSUE_STATUSES}) and ${IN_OPEN_INITIATIVE}`,
};

/** Moves the open records of one kind with a fixed number of statements, and records their history. */
async function reassignRecords(
  context: MemberContext,
  { entityName, memberField }: WorkKind,
  memberId: string,
  recipientId: string,
): Promise<AnyEntity[]> {
  // Recording the field's write makes an earlier offline edit of it lose, as it would against a PATCH.
  const fieldWrite = { timestamp: context.services.clock.now().getTime(), member_id: context.actor.id };
  const records: AnyEntity[] = await updateRows<EntityName>(
    context,
    entityName,
    sql<boolean>`${sql.ref(memberField)} = ${memberId} and ${OPEN_CONDITIONS[entityName]}`,
    {
      [memberField]: recipientId,
      field_writes: sql`field_writes || jsonb_build_object(
        ${memberField}::text, ${fieldWrite}::jsonb || jsonb_build_object('version', version + 1))`,
    },
  );
  recordActivity(
    context,
    entityName,
    records.map((record) => describeWrite({ ...record, [memberField]: memberId }, record)),
  );
  return records;
}

/** Requires the exclusive organisation lock, because it writes across initiatives. */
export async function reassignOpenWork(
  context: MemberContext,
  memberId: string,
  reassignment: Reassignment,
): Promise<ReassignmentResult> {
  await getRecord(context, 'member', memberId);
  assertRole(context.actor, 'admin');
  const result = { task_count: 0, initiative_count: 0, issue_count: 0 };
  const draftsByRecipient = new Map<string, NotificationDraft>();
  for (const workKind of WORK_KINDS) {
    const { entityName, recipientField, minimumRole } = workKind;
    const recipientId = reassignment[recipientField];
    if (!recipientId) continue;
    if (recipientId === memberId) throw createValidationError({ [recipientField]: 'Choose someone else' });
    await assertEligibleMember(context, recipientField, recipientId, minimumRole);

    const records = await reassignRecords(context, workKind, memberId, recipientId);
    const [firstRecord] = records;
    if (!firstRecord) continue;
    result[`${entityName}_count`] = records.length;
    const draft: NotificationDraft = draftsByRecipient.get(recipientId) ?? {
      kind: 'assigned',
      recipientIds: [recipientId],
      target_type: entityName,
      target_id: firstRecord.id,
      target_title: getRecordTitle(entityName, firstRecord),
    };
    draft.details = { ...draft.details, [`${entityName}_count`]: records.length };
    draftsByRecipient.set(recipientId, draft);
  }
  await createNotifications(context, [...draftsByRecipient.values()]);
  return result;
}
