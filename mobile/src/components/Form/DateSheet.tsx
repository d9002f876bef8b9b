import type { CalendarDate } from '@throughline/domain/dates';
import { type ReactNode, useState } from 'react';
import type { DatePickerProps } from '../../adapters';
import { Button, Sheet } from '../Common';

interface DateSheetProps extends DatePickerProps {
  children(date: CalendarDate, setDate: (date: CalendarDate) => void): ReactNode;
}

/** Frames an inline date control, for a platform that has no date dialog. */
export function DateSheet({ title, value, onSelect, onClose, children }: DateSheetProps): ReactNode {
  const [date, setDate] = useState(value);
  function selectDate(): unknown {
    onClose();
    return onSelect(date);
  }
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={selectDate} />}>
      {children(date, setDate)}
    </Sheet>
  );
}
