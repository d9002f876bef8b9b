import type { CalendarDate } from '@throughline/domain/dates';
import { formatDate, joinDetails } from '@throughline/domain/format';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useAdapters, useCurrentDate } from '../../hooks/useSession';
import { FieldButton, FieldFrame, type FieldProps } from './FieldFrame';

export function DateField<Values extends FieldValues>({
  control,
  name,
  isClearable,
  ...frameProps
}: FieldProps<Values> & { isClearable?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { DatePicker } = useAdapters();
  const currentDate = useCurrentDate();
  const [isOpen, setIsOpen] = useState(false);
  const date: CalendarDate | undefined = field.value ?? undefined;
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <FieldButton
        label={frameProps.label}
        icon="calendar"
        text={date && joinDetails([date === currentDate && 'Today', formatDate(date, 'weekdayDayYear')])}
        placeholder="No date"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isClearable && date ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          title={frameProps.label}
          value={date ?? currentDate}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
