import type { ReactNode } from 'react';

export function TimerBar(): ReactNode {
  return null; // UNBUILT
}
