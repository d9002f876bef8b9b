import type { ReactNode } from 'react';

export function WorkPrefetcher(): ReactNode {
  return null; // UNBUILT
}
