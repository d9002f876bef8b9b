import type { ReactNode } from 'react';

export function MyTasksScreen(): ReactNode {
  return null; // UNBUILT
}
