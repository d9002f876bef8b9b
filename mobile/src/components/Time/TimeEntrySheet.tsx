import { formatHours } from '@throughline/domain/durations';
import type { TimeEntry } from '@throughline/domain/entities';
import { formatDate } from '@throughline/domain/format';
import { type ReactNode, useState } from 'react';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useCanWrite, useEntity } from '../../hooks/useEntities';
import { useCurrentMember, useWrites } from '../../hooks/useSession';
import { Button, Inline, Notice, Sheet, Stack, Text } from '../Common';
import { CopyEntrySheet } from './CopyEntrySheet';
import { TimeEntryForm } from './TimeEntryForm';
import { useSubmission } from './workQueries';

interface TimeEntrySheetProps {
  entry: TimeEntry;
  onClose(): void;
}

function ReadOnlyEntrySheet({
  entry,
  isLocked,
  onClose,
}: TimeEntrySheetProps & { isLocked: boolean }): ReactNode {
  const author = useEntity('member', entry.member_id);
  return (
    <Sheet title="Time entry" subtitle={entry.task_title} onClose={onClose}>
      <Inline gap={16}>
        <Text size={28} weight="bold" style={{ flexShrink: 0 }}>
          {formatHours(entry.hours)}
        </Text>
        <Stack gap={0} grow>
          <Text>{formatDate(entry.work_date, 'long')}</Text>
          <Text size={14} color="textMuted">
            {author?.display_name}
          </Text>
        </Stack>
      </Inline>
      {entry.note ? <Text selectable>{entry.note}</Text> : null}
      <Notice
        icon="lock-outline"
        text={
          isLocked
            ? 'Read-only: this week has been submitted. An admin can unlock it.'
            : 'Read-only: you do not have permission to change this entry.'
        }
      />
    </Sheet>
  );
}

function EditEntrySheet({ entry, onClose }: TimeEntrySheetProps): ReactNode {
  const writes = useWrites();
  const deleteRecord = useDeleteRecord('time_entry');
  const author = useEntity('member', entry.member_id);
  const isOwnEntry = useCurrentMember().id === entry.member_id;
  const [baseVersion] = useState(entry.version);
  const [isCopying, setIsCopying] = useState(false);

  async function deleteEntry(): Promise<void> {
    const message = `${formatHours(entry.hours)} on ${formatDate(entry.work_date, 'long')} will be removed.`;
    if (await deleteRecord(entry.id, message)) onClose();
  }

  if (isCopying) return <CopyEntrySheet entry={entry} onClose={onClose} />;
  return (
    <TimeEntryForm
      title={isOwnEntry ? 'Edit time' : `Edit time of ${author?.display_name}`}
      entry={entry}
      onSubmit={(_values, changes) => writes.updateRecord('time_entry', entry.id, changes, { baseVersion })}
      onCopy={isOwnEntry && !entry.is_task_deleted ? () => setIsCopying(true) : undefined}
      onClose={onClose}
    >
      <Button variant="danger" icon="trash-can-outline" label="Delete" isCompact onPress={deleteEntry} />
    </TimeEntryForm>
  );
}

/** Opens an entry for editing, or read-only where its week is submitted or the member may not change it. */
export function TimeEntrySheet({ entry, onClose }: TimeEntrySheetProps): ReactNode {
  const canEdit = useCanWrite('time_entry', 'update', entry);
  const { submission, isLoaded } = useSubmission(entry.member_id, entry.work_date);
  const isLocked = isLoaded ? submission !== undefined : entry.locked;
  return canEdit && !isLocked ? (
    <EditEntrySheet entry={entry} onClose={onClose} />
  ) : (
    <ReadOnlyEntrySheet entry={entry} isLocked={isLocked} onClose={onClose} />
  );
}
