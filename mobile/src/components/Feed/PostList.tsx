import type { ReactNode } from 'react';

export function PostList(_props: { initiativeId?: string }): ReactNode {
  return null; // UNBUILT
}
