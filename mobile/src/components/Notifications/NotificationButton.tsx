import type { ReactNode } from 'react';

export function NotificationButton(): ReactNode {
  return null; // UNBUILT
}
