import { type AnyEntity, getRecordTitle, type Member } from '@throughline/domain/entities';
import { createValidationError } from '@throughline/domain/errors';
import { formatCount, formatNumber } from '@throughline/domain/format';
import { ENTITY_LABELS } from '@throughline/domain/labels';
import {
  type Reassignment,
  type ReassignmentResult,
  reassignmentSchema,
  WORK_KINDS,
  type WorkKind,
} from '@throughline/domain/members';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useMemberOptions } from '../../hooks/useOptions';
import { useSession } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import { ENTITY_ICONS } from '../../theme/appearances';
import { showToast } from '../../utils/toast';
import { IconLabel, QueryFallback, Section, Stack, Text } from '../Common';
import { FormSheet, SelectField } from '../Form';
import { useAdminWrites } from './useAdminWrites';
import type { OpenWork } from './useOpenWork';

const PREVIEW_RECORD_COUNT = 3;

interface RecipientFieldProps {
  control: Control<Reassignment>;
  memberId: string;
  workKind: WorkKind;
  records: readonly AnyEntity[];
}

function RecipientField({ control, memberId, workKind, records }: RecipientFieldProps): ReactNode {
  const { entityName, recipientField, minimumRole } = workKind;
  const options = useMemberOptions(minimumRole).filter(({ value }) => value !== memberId);
  const hiddenCount = records.length - PREVIEW_RECORD_COUNT;
  if (records.length === 0) return null;
  return (
    <Section title={formatCount(records.length, `open ${ENTITY_LABELS[entityName]}`)}>
      <Stack gap={4}>
        {records.slice(0, PREVIEW_RECORD_COUNT).map((record) => (
          <IconLabel
            key={record.id}
            icon={ENTITY_ICONS[entityName]}
            label={getRecordTitle(entityName, record)}
          />
        ))}
        {hiddenCount > 0 && <IconLabel icon="plus" label={`${formatNumber(hiddenCount)} more`} />}
      </Stack>
      <SelectField
        control={control}
        name={recipientField}
        label={`Reassign ${ENTITY_LABELS[entityName]}s to`}
        isLabelHidden
        options={options}
        emptyLabel="Do not reassign"
      />
    </Section>
  );
}

function describeResult(result: ReassignmentResult): string {
  const quantities = WORK_KINDS.filter(({ entityName }) => result[`${entityName}_count`] > 0).map(
    ({ entityName }) => formatCount(result[`${entityName}_count`], ENTITY_LABELS[entityName]),
  );
  return `Reassigned ${quantities.join(', ') || 'nothing'}`;
}

interface ReassignmentSheetProps {
  member: Member;
  openWork: OpenWork;
  /** Deactivates the member after the reassignment. */
  isDeactivation: boolean;
  onClose(): void;
}

export function ReassignmentSheet({
  member,
  openWork,
  isDeactivation,
  onClose,
}: ReassignmentSheetProps): ReactNode {
  const session = useSession();
  const writes = useAdminWrites();
  const form = useZodForm({
    schema: reassignmentSchema,
    defaultValues: { task_assignee_id: null, initiative_owner_id: null, issue_owner_id: null },
    async onSubmit(data) {
      const hasRecipient = Object.values(data).some(Boolean);
      if (!hasRecipient && !isDeactivation) throw createValidationError({ input: 'Choose who takes over' });
      if (hasRecipient) {
        const request = { method: 'POST', url: `/members/${member.id}/reassign`, data };
        showToast(describeResult(await session.sendOnlineWrite(request)), { tone: 'success' });
      }
      if (isDeactivation) await writes.updateRecord('member', member.id, { active: false });
    },
  });
  return (
    <FormSheet
      title={isDeactivation ? 'Deactivate this member?' : 'Reassign open work'}
      subtitle={member.display_name}
      submitLabel={isDeactivation ? 'Deactivate' : 'Reassign'}
      isDestructive={isDeactivation}
      form={form}
      onClose={onClose}
    >
      {isDeactivation && (
        <Text size={14}>
          They lose access at once. Their name and hours stay on your records, and you can reactivate them
          later.
        </Text>
      )}
      <QueryFallback status={openWork} isCompact>
        {WORK_KINDS.map((workKind) => (
          <RecipientField
            key={workKind.entityName}
            control={form.control}
            memberId={member.id}
            workKind={workKind}
            records={openWork.records[workKind.entityName]}
          />
        ))}
      </QueryFallback>
    </FormSheet>
  );
}
