import { hasRole } from '@throughline/domain/permissions';
import type { ComponentType, ReactNode } from 'react';
import { useCurrentMember } from '../../hooks/useSession';
import { EmptyState } from '../Common';
import { Header, Screen } from '../Layout';

/** Guards a screen that another role can reach through a deep link or a demotion. */
export function requireAdmin<Props extends object>(AdminScreen: ComponentType<Props>): ComponentType<Props> {
  return function GuardedScreen(props: Props): ReactNode {
    if (hasRole(useCurrentMember(), 'admin')) return <AdminScreen {...props} />;
    return (
      <Screen header={<Header title="Admin" />}>
        <EmptyState
          icon="shield-lock-outline"
          title="Only for admins"
          message="Ask an admin to change members, org units, custom fields or settings."
        />
      </Screen>
    );
  };
}
