import type { Plan } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { Badge } from '../Common';

export function PlanBadge({ plan }: { plan: Plan }): ReactNode {
  return plan === 'full' ? (
    <Badge label="Full plan" icon="check-circle" color="success" />
  ) : (
    <Badge label="Limited plan" icon="lock-outline" color="warning" />
  );
}
