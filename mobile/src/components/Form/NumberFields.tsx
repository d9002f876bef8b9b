import { hasForeignUnit, parseAmount } from '@throughline/domain/amounts';
import { formatHours, parseDurationMinutes, toHours } from '@throughline/domain/durations';
import { formatMoney, formatNumber, getDecimalSeparator } from '@throughline/domain/format';
import type { ParseResult } from '@throughline/domain/parseResult';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { useOrganisation } from '../../hooks/useSession';
import { Input, type InputProps, Text } from '../Common';
import { FieldFrame, type FieldProps } from './FieldFrame';

type NumberFieldProps<Values extends FieldValues> = FieldProps<Values> & InputProps;

interface NumberSyntax {
  parseText(text: string): ParseResult<number>;
  /** The text for a value that the form sets. `parseText` must read it back. */
  formatText(value: number): string;
  /** Shows what the typed text was understood as. */
  formatPreview(value: number): string;
}

/** The form value is a number, null for empty text, or NaN for text that does not parse. */
function ParsedField<Values extends FieldValues>({
  control,
  name,
  isLabelHidden,
  hint,
  parseText,
  formatText,
  formatPreview,
  ...inputProps
}: NumberFieldProps<Values> & NumberSyntax): ReactNode {
  const {
    field: { ref, value: fieldValue, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const value: number | null = fieldValue ?? null;
  const [typed, setTyped] = useState<{ text: string; value: number | null; message?: string }>();
  const current =
    typed && Object.is(typed.value, value)
      ? typed
      : { text: value === null ? '' : formatText(value), message: undefined };

  function changeText(text: string): void {
    const result = text.trim() === '' ? ({ isValid: true, value: null } as const) : parseText(text);
    const newState = result.isValid
      ? { text, value: result.value }
      : { text, value: NaN, message: result.message };
    setTyped(newState);
    onChange(newState.value);
  }

  const preview = value !== null && Number.isFinite(value) && formatPreview(value);
  const trailing = preview && preview !== current.text && (
    <Text
      color="textMuted"
      numberOfLines={1}
      style={{ paddingRight: 12, maxWidth: '55%' }}
    >{`= ${preview}`}</Text>
  );
  return (
    <FieldFrame
      label={inputProps.label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      errorMessage={error && (current.message ?? error.message)}
    >
      <Input
        autoCorrect={false}
        autoCapitalize="none"
        {...inputProps}
        ref={ref}
        value={current.text}
        onChangeText={changeText}
        onBlur={onBlur}
        hasError={Boolean(error)}
        trailing={trailing}
      />
    </FieldFrame>
  );
}

/** Accepts either decimal separator, grouping and a sign. With `currency` the preview is money. */
export function AmountField<Values extends FieldValues>({
  currency,
  ...props
}: NumberFieldProps<Values> & { currency?: string }): ReactNode {
  const organisation = useOrganisation();
  const parseText = (text: string): ParseResult<number> =>
    hasForeignUnit(text, organisation.currency)
      ? { isValid: false, message: `Enter a number, or an amount in ${organisation.currency}` }
      : parseAmount(text, getDecimalSeparator());
  return (
    <ParsedField
      // The iOS numeric keypads have no minus sign.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      {...props}
      parseText={parseText}
      formatText={(value) => String(value).replace('.', getDecimalSeparator())}
      formatPreview={(value) => (currency ? formatMoney(value, currency) : formatNumber(value, 6))}
    />
  );
}

function parseDurationHours(text: string): ParseResult<number> {
  const result = parseDurationMinutes(text);
  return result.isValid ? { isValid: true, value: toHours(result.value) } : result;
}

/** The form value is in hours. Android has no numeric keypad with a colon, and shows its text keyboard. */
export function DurationField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactNode {
  return (
    <ParsedField
      icon="clock-outline"
      placeholder="1:30, 1.5 or 90m"
      keyboardType="numbers-and-punctuation"
      {...props}
      parseText={parseDurationHours}
      formatText={formatHours}
      formatPreview={formatHours}
    />
  );
}
