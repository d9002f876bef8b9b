import { useNavigation } from '@react-navigation/native';
import type { Issue } from '@throughline/domain/entities';
import { ISSUE_SEVERITY_LABELS } from '@throughline/domain/labels';
import { type ReactNode, useState } from 'react';
import { useCanWrite, useEntity } from '../../hooks/useEntities';
import { useMemberOptions } from '../../hooks/useOptions';
import { useRecord } from '../../hooks/useQueries';
import { useWrites } from '../../hooks/useSession';
import { ENTITY_ICONS, ISSUE_SEVERITY_COLORS } from '../../theme/appearances';
import { createOptions } from '../../utils/options';
import { MemberAvatar, PropertyRow, RowGroup, SelectSheet } from '../Common';

export function IssueProperties({ issue }: { issue: Issue }): ReactNode {
  const { id, initiative_id: initiativeId, task_id: taskId } = issue;
  const navigation = useNavigation();
  const writes = useWrites();
  const canEdit = useCanWrite('issue', 'update', issue);
  const owner = useEntity('member', issue.owner_id);
  const initiative = useEntity('initiative', initiativeId);
  const { record: task } = useRecord('task', taskId);
  const ownerOptions = useMemberOptions('member');
  const [editedField, setEditedField] = useState<'owner_id' | 'severity' | null>(null);
  const closeSheet = (): void => setEditedField(null);
  return (
    <>
      <RowGroup>
        <PropertyRow
          icon={ENTITY_ICONS.issue}
          label="Severity"
          value={ISSUE_SEVERITY_LABELS[issue.severity]}
          valueColor={ISSUE_SEVERITY_COLORS[issue.severity]}
          onPress={canEdit ? () => setEditedField('severity') : undefined}
        />
        <PropertyRow
          icon="account-outline"
          label="Owner"
          value={owner?.display_name ?? 'No owner'}
          valueColor={owner ? 'text' : 'textMuted'}
          valuePrefix={<MemberAvatar memberId={issue.owner_id} />}
          onPress={canEdit ? () => setEditedField('owner_id') : undefined}
        />
        <PropertyRow
          icon={ENTITY_ICONS.initiative}
          label="Initiative"
          value={initiative?.name ?? 'Open initiative'}
          valueColor="secondary"
          onPress={() => navigation.navigate('InitiativeDetail', { initiativeId })}
        />
        {taskId ? (
          <PropertyRow
            icon={ENTITY_ICONS.task}
            label="Task"
            value={task?.title ?? 'Open task'}
            valueColor="secondary"
            onPress={() => navigation.navigate('TaskDetail', { taskId })}
          />
        ) : null}
      </RowGroup>
      {editedField === 'severity' && (
        <SelectSheet
          title="Severity"
          options={createOptions(ISSUE_SEVERITY_LABELS)}
          value={issue.severity}
          onSelect={(severity) => severity && writes.updateRecord('issue', id, { severity })}
          onClose={closeSheet}
        />
      )}
      {editedField === 'owner_id' && (
        <SelectSheet
          title="Assign to"
          options={ownerOptions}
          value={issue.owner_id}
          emptyLabel="No owner"
          onSelect={(ownerId) => writes.updateRecord('issue', id, { owner_id: ownerId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
