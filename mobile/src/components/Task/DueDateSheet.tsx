import type { CalendarDate } from '@throughline/domain/dates';
import type { ReactNode } from 'react';

export function DueDateSheet(_props: {
  subtitle: string;
  value: CalendarDate | null;
  onSelect(due: CalendarDate | null): unknown;
  onClose(): void;
}): ReactNode {
  return null; // UNBUILT
}
