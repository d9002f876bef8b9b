import type { ReactNode } from 'react';

export function UnreadBadge(): ReactNode {
  return null; // UNBUILT
}
