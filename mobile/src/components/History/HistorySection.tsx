import type { Filter } from '@throughline/domain/entities';
import type { ReactNode } from 'react';

export function HistorySection(_props: { filter: Filter<'activity_event'> }): ReactNode {
  return null; // UNBUILT
}
