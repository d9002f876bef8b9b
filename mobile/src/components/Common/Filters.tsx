import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import type { Option } from '../../utils/options';
import { Chip } from './Chip';
import { SelectSheet } from './SelectSheet';

/** A row of chips that scrolls through the page padding. */
export function FilterBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

interface FilterChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value | null): void;
}

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? 'All'}`}
        isSelected={Boolean(value)}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={value ?? null}
          emptyLabel="All"
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.pagePadding },
  content: { gap: 8, paddingHorizontal: sizes.pagePadding },
});
