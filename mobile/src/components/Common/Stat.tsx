import type { ReactNode } from 'react';
import type { ColorName } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

/** A figure above its caption. Several share a row equally. */
export function Stat({
  value,
  label,
  color,
}: {
  value: string | number;
  label: string;
  color?: ColorName;
}): ReactNode {
  return (
    <Stack gap={0} grow style={{ alignSelf: 'flex-start' }}>
      <Text size={18} weight="bold" color={color}>
        {value}
      </Text>
      <Text size={12} color="textMuted">
        {label}
      </Text>
    </Stack>
  );
}
