import { FlashList } from '@shopify/flash-list';
import { matchesSearchQuery } from '@throughline/domain/text';
import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import type { Option } from '../../utils/options';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Icon } from './Icon';
import { SearchInput } from './Input';
import { Sheet, type SheetProps } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A longer list is virtualised and searchable. */
const MAX_PLAIN_OPTION_COUNT = 9;

const MARK_ICONS = {
  radio: { selected: 'check', unselected: null },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface OptionSheetProps<Value extends string> extends Omit<SheetProps, 'children'> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  role: 'radio' | 'checkbox';
  onPressOption(value: Value): unknown;
}

function OptionSheet<Value extends string>({
  options,
  selectedValues,
  role,
  onPressOption,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const [query, setQuery] = useState('');

  function renderOption({
    value,
    label,
    description,
    icon,
    color,
    hasAvatar,
    depth = 0,
  }: Option<Value>): React.JSX.Element {
    const isSelected = selectedValues.includes(value);
    const markIcon = MARK_ICONS[role][isSelected ? 'selected' : 'unselected'];
    return (
      <Touchable
        role={role}
        aria-checked={isSelected}
        onPress={() => onPressOption(value)}
        style={[styles.option, { paddingLeft: query ? 0 : depth * 16 }]}
      >
        {hasAvatar && <Avatar name={label} size={32} />}
        {icon && <Icon name={icon} color={color} />}
        <Stack gap={0} grow>
          <Text numberOfLines={2}>{label}</Text>
          {description ? (
            <Text size={12} color="textMuted" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </Stack>
        {markIcon && <Icon name={markIcon} color={isSelected ? 'primary' : 'textMuted'} size={22} />}
      </Touchable>
    );
  }

  const emptyText = (
    <Text color="textMuted">
      {options.length > 0 ? 'Nothing matches your search.' : 'There is nothing to choose from yet.'}
    </Text>
  );
  if (options.length <= MAX_PLAIN_OPTION_COUNT) {
    return (
      <Sheet {...sheetProps}>
        <View>
          {options.length > 0
            ? options.map((option) => <View key={option.value}>{renderOption(option)}</View>)
            : emptyText}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <Stack style={styles.list}>
        <SearchInput label="Search" value={query} onChangeText={setQuery} />
        <FlashList
          data={options.filter(({ label, description = '' }) =>
            matchesSearchQuery(`${label} ${description}`, query),
          )}
          extraData={selectedValues}
          keyExtractor={({ value }) => value}
          renderItem={({ item }) => renderOption(item)}
          ListEmptyComponent={emptyText}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </Stack>
    </Sheet>
  );
}

type BaseProps<Value extends string> = Pick<
  OptionSheetProps<Value>,
  'title' | 'subtitle' | 'options' | 'onClose'
>;

interface SelectSheetProps<Value extends string> extends BaseProps<Value> {
  value?: Value | null;
  /** Adds a first option that selects null, such as "Unassigned". */
  emptyLabel?: string;
  onSelect(value: Value | null): unknown;
}

/** Picks one option and closes. */
export function SelectSheet<Value extends string>({
  value,
  emptyLabel,
  options,
  onSelect,
  ...sheetProps
}: SelectSheetProps<Value>): ReactNode {
  return (
    <OptionSheet<Value | ''>
      {...sheetProps}
      role="radio"
      options={emptyLabel ? [{ value: '', label: emptyLabel }, ...options] : options}
      selectedValues={value === undefined ? [] : [value ?? '']}
      onPressOption={(newValue) => {
        sheetProps.onClose();
        return onSelect(newValue || null);
      }}
    />
  );
}

interface MultiSelectSheetProps<Value extends string> extends BaseProps<Value> {
  values: readonly Value[];
  submitLabel?: string;
  onSubmit(values: Value[]): unknown;
}

export function MultiSelectSheet<Value extends string>({
  values,
  submitLabel = 'Done',
  onSubmit,
  ...sheetProps
}: MultiSelectSheetProps<Value>): ReactNode {
  const [selectedValues, setSelectedValues] = useState([...values]);
  async function submitSelection(): Promise<void> {
    await onSubmit(selectedValues);
    sheetProps.onClose();
  }
  return (
    <OptionSheet
      {...sheetProps}
      role="checkbox"
      selectedValues={selectedValues}
      onPressOption={(value) => setSelectedValues(xor(selectedValues, [value]))}
      footer={<Button label={submitLabel} onPress={submitSelection} />}
    />
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.control,
    paddingVertical: 4,
  },
  list: { height: 520, flexShrink: 1, paddingHorizontal: sizes.pagePadding, paddingBottom: 8 },
});
