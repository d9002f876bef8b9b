import type { Indicator } from '@throughline/domain/entities';
import type { ReactNode } from 'react';

export function IndicatorChart(_props: { indicator: Indicator; isInteractive?: boolean }): ReactNode {
  return null; // UNBUILT
}
