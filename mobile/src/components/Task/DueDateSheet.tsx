import type { CalendarDate } from '@throughline/domain/dates';
import { formatDate } from '@throughline/domain/format';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useAdapters, useCurrentDate } from '../../hooks/useSession';
import type { IconName } from '../../theme/appearances';
import { listDueDatePresets } from '../../utils/dueDates';
import { Row, Sheet, Text } from '../Common';

interface DueDateSheetProps {
  subtitle: string;
  value: CalendarDate | null;
  onSelect(due: CalendarDate | null): unknown;
  onClose(): void;
}

interface DueDateRowProps {
  label: string;
  icon: IconName;
  date?: CalendarDate | null;
  onPress(): unknown;
}

function DueDateRow({ label, date, ...rowProps }: DueDateRowProps): ReactNode {
  const trailing = date ? (
    <Text size={14} color="textMuted">
      {formatDate(date, 'weekdayDay')}
    </Text>
  ) : null;
  return <Row {...rowProps} title={label} iconColor="secondary" trailing={trailing} />;
}

export function DueDateSheet({ subtitle, value, onSelect, onClose }: DueDateSheetProps): ReactNode {
  const { DatePicker } = useAdapters();
  const currentDate = useCurrentDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (isPickerOpen)
    return <DatePicker title="Due date" value={value ?? currentDate} onSelect={onSelect} onClose={onClose} />;

  function selectDate(due: CalendarDate | null): unknown {
    onClose();
    return onSelect(due);
  }
  return (
    <Sheet title="Due date" subtitle={subtitle} isScrollable={false} onClose={onClose}>
      <ScrollView contentContainerStyle={{ gap: 4, paddingBottom: 16 }}>
        {listDueDatePresets(currentDate).map((preset) => (
          <DueDateRow key={preset.label} {...preset} onPress={() => selectDate(preset.date)} />
        ))}
        <DueDateRow
          label="Pick a date"
          icon="calendar-month"
          date={value}
          onPress={() => setIsPickerOpen(true)}
        />
        <DueDateRow label="No due date" icon="calendar-remove" onPress={() => selectDate(null)} />
      </ScrollView>
    </Sheet>
  );
}
