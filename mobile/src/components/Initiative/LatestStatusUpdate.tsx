import type { ReactNode } from 'react';

export function LatestStatusUpdate(_props: { initiativeId: string }): ReactNode {
  return null; // UNBUILT
}
