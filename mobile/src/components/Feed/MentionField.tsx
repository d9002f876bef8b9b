import type { Control } from 'react-hook-form';
import type { ReactNode } from 'react';

export function MentionField(_props: {
  control: Control<{ body: string; mentioned_member_ids: string[] }>;
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
}): ReactNode {
  return null; // UNBUILT
}
