import type { ReactNode } from 'react';

export function DecisionLinks(_props: { initiativeId: string }): ReactNode {
  return null; // UNBUILT
}
