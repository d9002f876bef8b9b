import type { Task } from '@throughline/domain/entities';
import type { ReactNode } from 'react';

export function TaskIssuesSection(_props: { task: Task }): ReactNode {
  return null; // UNBUILT
}
