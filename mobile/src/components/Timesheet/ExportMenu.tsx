import {
  type CalendarDate,
  type DateRange,
  getMonthRange,
  getWeekRange,
  getWeekStart,
} from '@throughline/domain/dates';
import { formatDate } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { useCurrentDate } from '../../hooks/useSession';
import { useShareFile } from '../../hooks/useShareFile';
import type { IconName } from '../../theme/appearances';
import { ActionMenu, type MenuAction } from '../Common';
import { formatWeekDates, formatWeekNumber } from './weekLabels';

/** Without `memberId`, an admin's export covers every member. */
export function ExportMenu({
  weekStart,
  memberId,
}: {
  weekStart: CalendarDate;
  memberId?: string;
}): ReactNode {
  const shareFile = useShareFile();
  const currentDate = useCurrentDate();
  const member = useEntity('member', memberId);

  function createAction(label: string, icon: IconName, range: DateRange, description?: string): MenuAction {
    return {
      label,
      icon,
      description: description ?? formatDate(range.start_date, 'monthYear'),
      onPress: () => shareFile('/exports/time-entries.csv', { ...range, member_id: memberId }),
    };
  }

  const weekLabel = weekStart === getWeekStart(currentDate) ? 'This week' : formatWeekNumber(weekStart);
  return (
    <ActionMenu
      label="Export hours"
      icon="export-variant"
      title="Export hours as CSV"
      subtitle={memberId ? member?.display_name : 'All members'}
      actions={[
        createAction(weekLabel, 'calendar-week', getWeekRange(weekStart), formatWeekDates(weekStart)),
        createAction('This month', 'calendar-month', getMonthRange(currentDate)),
        createAction('Last month', 'calendar-arrow-left', getMonthRange(currentDate, -1)),
      ]}
    />
  );
}
