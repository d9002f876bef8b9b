import type { ReactNode } from 'react';
import type { ColorName } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

/** A larger caption breaks inside a word when four share a narrow screen. */
const MAX_CAPTION_FONT_SCALE = 1.15;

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
      <Text size={12} color="textMuted" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
        {label}
      </Text>
    </Stack>
  );
}
