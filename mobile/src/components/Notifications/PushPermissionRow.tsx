import type { ReactNode } from 'react';

export function PushPermissionRow(): ReactNode {
  return null; // UNBUILT
}
