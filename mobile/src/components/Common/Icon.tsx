import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';
import { type ColorName, colors } from '../../theme';
import type { IconName } from '../../theme/appearances';
import { LOGO_SVG } from '../../theme/logo';

export function Icon({
  name,
  size = 20,
  color = 'textMuted',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function Logo({ size }: { size: number }): ReactNode {
  return <SvgXml xml={LOGO_SVG} width={size} height={size} />;
}
