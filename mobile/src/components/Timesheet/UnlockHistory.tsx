import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useScope } from '../../hooks/useQueries';
import { RowGroup } from '../Common';
import { ActivityRow } from '../History/ActivityRow';
import type { Timesheet } from './useTimesheet';

/** The submissions and unlocks of a week. It renders nothing for a week that was never unlocked. */
export function UnlockHistory({ memberId, weekStart }: Pick<Timesheet, 'memberId' | 'weekStart'>): ReactNode {
  const { records } = useScope(
    'activity_event',
    { entity_type: 'timesheet_submission', member_id: memberId },
    { refetchOn: ['timesheet_submission'] },
  );
  const events = records.filter((event) => event.entity_title === weekStart);
  if (!events.some(({ action }) => action === 'delete')) return null;
  return (
    <View style={{ paddingTop: 8 }}>
      <RowGroup>
        {events.map((event) => (
          <ActivityRow key={event.id} event={event} />
        ))}
      </RowGroup>
    </View>
  );
}
