import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { colors } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

function getInitials(name: string): string {
  const [firstInitial = '', ...laterInitials] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return (firstInitial + (laterInitials.at(-1) ?? '')).toUpperCase();
}

/** Decorative: name the member in text or in the label of the enclosing control. */
export function Avatar({ name, size = 24 }: { name: string; size?: number }): ReactNode {
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colors.outline }}
    >
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </Stack>
  );
}

export function MemberAvatar({ memberId, size }: { memberId: string | null; size?: number }): ReactNode {
  const member = useEntity('member', memberId);
  return member && <Avatar name={member.display_name} size={size} />;
}
