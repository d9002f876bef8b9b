import type { ReactNode } from 'react';
import { Badge } from '../Common';
import { useUnreadCountLabel } from './useUnreadCountLabel';

export function UnreadBadge(): ReactNode {
  const countLabel = useUnreadCountLabel();
  return countLabel && <Badge label={`${countLabel} unread`} color="primary" />;
}
