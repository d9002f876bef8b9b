import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useSession';
import { Notice } from '../Common';

/** Shown while offline, on screens whose writes bypass the queue. */
export function ConnectionNotice(): ReactNode {
  return !useIsOnline() && <Notice color="warning" text="You need a connection to make changes here." />;
}
