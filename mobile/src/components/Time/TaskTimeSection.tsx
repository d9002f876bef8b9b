import type { Task } from '@throughline/domain/entities';
import type { ReactNode } from 'react';

export function TaskTimeSection(_props: { task: Task }): ReactNode {
  return null; // UNBUILT
}
