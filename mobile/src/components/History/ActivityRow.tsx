import type { ActivityEvent } from '@throughline/domain/entities';
import { formatElapsedTime } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useAppSelector, useOrganisation } from '../../hooks/useSession';
import { selectTables } from '../../store/selectors';
import { Inline, MemberAvatar, Stack, Text } from '../Common';
import { describeActivity } from './describeActivity';

export function ActivityRow({
  event,
  openRecordId,
}: {
  event: ActivityEvent;
  openRecordId?: string;
}): ReactNode {
  const tables = useAppSelector(selectTables);
  const { currency } = useOrganisation();
  const now = useNow();
  const { action, subject, details } = describeActivity({ tables, currency }, event, openRecordId);
  return (
    <Inline gap={12} align="flex-start" style={styles.row} testID="activity-event">
      <MemberAvatar memberId={event.actor_id} size={28} />
      <Stack gap={2} grow>
        <Text size={14} color="textMuted">
          <Text size={14} weight="semibold">
            {tables.member[event.actor_id]?.display_name ?? 'Someone'}
          </Text>
          {` ${action}`}
          <Text size={14}>{subject && ` ${subject}`}</Text>
          <Text size={12} color="textMuted">
            {` ·\u00a0${formatElapsedTime(event.created_at, now).replaceAll(' ', '\u00a0')}`}
          </Text>
        </Text>
        {details.map((detail, index) => (
          <Text key={index} size={12} color="secondary">
            {detail}
          </Text>
        ))}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 16, paddingVertical: 12 } });
