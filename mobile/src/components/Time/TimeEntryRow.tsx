import { formatHours } from '@throughline/domain/durations';
import type { TimeEntry } from '@throughline/domain/entities';
import { formatRelativeDate } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { useCurrentDate } from '../../hooks/useSession';
import { IconLabel, Inline, MemberAvatar, PendingBadge, Row, Text } from '../Common';

export function TimeEntryRow({ entry, onPress }: { entry: TimeEntry; onPress(): void }): ReactNode {
  const author = useEntity('member', entry.member_id);
  const currentDate = useCurrentDate();
  return (
    <Row
      onPress={onPress}
      testID="time-entry"
      leading={<MemberAvatar memberId={entry.member_id} />}
      title={`${formatRelativeDate(entry.work_date, currentDate)} · ${author?.display_name ?? ''}`}
      titleSize={14}
      subtitle={entry.note}
      badge={<PendingBadge id={entry.id} />}
      trailing={
        <Inline gap={4}>
          {entry.locked && <IconLabel icon="lock-outline" label="" accessibilityLabel="Locked" />}
          <Text weight="semibold">{formatHours(entry.hours)}</Text>
        </Inline>
      }
    />
  );
}
