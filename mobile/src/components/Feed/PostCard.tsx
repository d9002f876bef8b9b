import type { Post } from '@throughline/domain/entities';
import type { ReactNode } from 'react';

export function PostCard(_props: { post: Post }): ReactNode {
  return null; // UNBUILT
}
