import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, sizes } from '../../theme';
import type { Option } from '../../utils/options';
import { MultiSelectSheet, Segments, SelectSheet } from '../Common';
import { FieldButton, FieldFrame, type FieldProps } from './FieldFrame';

type OptionFieldProps<Values extends FieldValues> = FieldProps<Values> & { options: readonly Option[] };

interface SelectFieldProps {
  /** Offers null under this label. */
  emptyLabel?: string;
  /** Names a current value that is not among the options, such as a deactivated member. */
  unlistedLabel?: string;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  emptyLabel,
  unlistedLabel,
  ...frameProps
}: OptionFieldProps<Values> & SelectFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const text = field.value
    ? (options.find(({ value }) => value === field.value)?.label ?? unlistedLabel)
    : undefined;
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <FieldButton
        label={frameProps.label}
        text={text}
        placeholder={emptyLabel ?? 'Choose'}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={frameProps.label}
          options={options}
          value={field.value ?? null}
          emptyLabel={emptyLabel}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function MultiSelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frameProps
}: OptionFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const values: string[] = field.value ?? [];
  const text = options
    .filter(({ value }) => values.includes(value))
    .map(({ label }) => label)
    .join(', ');
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <FieldButton
        label={frameProps.label}
        text={text || undefined}
        placeholder="None"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MultiSelectSheet
          title={frameProps.label}
          options={options}
          values={values}
          onSubmit={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

/** For two to four short options. */
export function SegmentField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frameProps
}: OptionFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <Segments
        role="radio"
        trackColor="background"
        label={frameProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

/** The platform's own picker, for a short fixed list. */
export function PickerField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frameProps
}: OptionFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <View style={styles.frame}>
        <Picker
          // The native Picker ignores `aria-label`.
          accessibilityLabel={frameProps.label}
          prompt={frameProps.label}
          selectedValue={field.value}
          onValueChange={(value) => field.onChange(value)}
          dropdownIconColor={colors.textMuted}
          style={styles.picker}
          itemStyle={styles.item}
        >
          {options.map(({ value, label }) => (
            <Picker.Item key={value} value={value} label={label} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.input, paddingHorizontal: 8, backgroundColor: colors.background },
  picker: {
    minHeight: sizes.control,
    borderWidth: 0,
    fontSize: 16,
    fontFamily: fonts.regular,
    color: colors.text,
    backgroundColor: colors.background,
  },
  item: { height: 132, fontSize: 16, fontFamily: fonts.regular, color: colors.text },
});
