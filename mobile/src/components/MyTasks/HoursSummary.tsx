import { useNavigation } from '@react-navigation/native';
import { formatHours } from '@throughline/domain/durations';
import { sumEntryHours } from '@throughline/domain/timesheets';
import type { ReactNode } from 'react';
import { useCurrentDate, useCurrentMember } from '../../hooks/useSession';
import { Card, Icon, Inline, Text } from '../Common';
import { useWeekEntries } from '../Time/workQueries';

export function HoursSummary(): ReactNode {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { records: entries, isLoading } = useWeekEntries(useCurrentMember().id, currentDate);
  const renderTotal = (hours: number): ReactNode => (
    <Text size={14} weight="bold">
      {isLoading ? '–' : formatHours(hours)}
    </Text>
  );
  return (
    <Card onPress={() => navigation.navigate('Timesheet')}>
      <Inline>
        <Icon name="calendar-clock" color="secondary" />
        <Text size={14} color="textMuted" grow>
          {renderTotal(sumEntryHours(entries, currentDate))}&nbsp;today ·{' '}
          {renderTotal(sumEntryHours(entries))}&nbsp;this week
        </Text>
        <Text size={14} weight="semibold" color="primary">
          Timesheet
        </Text>
      </Inline>
    </Card>
  );
}
