import type { ReactNode } from 'react';
import { useMemberOptions } from '../../hooks/useOptions';
import { SelectSheet } from '../Common';

interface AssigneeSheetProps {
  subtitle: string;
  value?: string | null;
  onSelect(memberId: string | null): unknown;
  onClose(): void;
}

export function AssigneeSheet(props: AssigneeSheetProps): ReactNode {
  return (
    <SelectSheet {...props} title="Assignee" emptyLabel="Unassigned" options={useMemberOptions('member')} />
  );
}
