import type { DatePickerProps } from '@throughline/mobile/src/adapters';
import { DateSheet } from '@throughline/mobile/src/components/Form/DateSheet';
import { colors, fonts, radii } from '@throughline/mobile/src/theme';
import type { ReactNode } from 'react';

const INPUT_STYLE = {
  padding: 12,
  border: 0,
  borderRadius: radii.input,
  font: `16px ${fonts.regular}`,
  color: colors.text,
  background: colors.background,
  colorScheme: 'dark',
};

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateSheet {...props}>
      {(date, setDate) => (
        <input
          type="date"
          aria-label="Date"
          max="2199-12-31"
          defaultValue={date}
          onChange={({ target }) => target.value && setDate(target.value)}
          style={INPUT_STYLE}
        />
      )}
    </DateSheet>
  );
}
