import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toLocalCalendarDate, toLocalNoon } from '@throughline/domain/dates';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { DateSheet } from '../components/Form/DateSheet';
import { colors } from '../theme';
import { runAction } from '../utils/toast';
import type { DatePickerProps } from '.';

/** Opens the dialog once. The library's component would reopen it whenever a callback changes. */
function AndroidDatePicker({ value, onSelect, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      firstDayOfWeek: 1,
      onDismiss: onClose,
      onError: onClose,
      onValueChange(_event, date) {
        onClose();
        void runAction(() => onSelect(toLocalCalendarDate(date)));
      },
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateSheet {...props}>
      {(date, setDate) => (
        <DateTimePicker
          mode="date"
          display="inline"
          themeVariant="dark"
          accentColor={colors.primary}
          style={{ alignSelf: 'center' }}
          value={toLocalNoon(date)}
          onValueChange={(_event, newDate) => setDate(toLocalCalendarDate(newDate))}
        />
      )}
    </DateSheet>
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
