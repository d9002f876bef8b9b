import type { ReactNode } from 'react';

export function IssueList(_props: { initiativeId?: string; ownerId?: string }): ReactNode {
  return null; // UNBUILT
}
