import type { CommentTargetType } from '@throughline/domain/entities';
import type { ReactNode } from 'react';

export function CommentThread(_props: { targetType: CommentTargetType; targetId: string }): ReactNode {
  return null; // UNBUILT
}
