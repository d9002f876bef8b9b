import type { Initiative } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { createNameOptions } from '../../utils/options';
import { FilterChip, Inline, Text } from '../Common';

interface InitiativeFilterRowProps {
  /** Describes the list below. */
  caption: string;
  initiatives: readonly Initiative[];
  value: string | null;
  onChange(initiativeId: string | null): void;
}

/** Renders nothing where there is no choice to make or to clear. */
export function InitiativeFilterRow({
  caption,
  initiatives,
  value,
  onChange,
}: InitiativeFilterRowProps): ReactNode {
  if (initiatives.length < 2 && value === null) return null;
  return (
    <Inline style={{ marginBottom: -8 }}>
      <FilterChip
        label="Initiative"
        options={createNameOptions(initiatives)}
        value={value}
        onChange={onChange}
      />
      <Text size={14} color="textMuted" align="right" grow>
        {caption}
      </Text>
    </Inline>
  );
}
