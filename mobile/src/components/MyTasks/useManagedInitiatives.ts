import type { Initiative } from '@throughline/domain/entities';
import { canManageInitiative } from '@throughline/domain/permissions';
import { sortBy } from 'es-toolkit';
import { useEntities } from '../../hooks/useEntities';
import { useCurrentMember } from '../../hooks/useSession';

/** The initiatives that are not closed and whose tasks the member manages, those that they own first. */
export function useManagedInitiatives(): Initiative[] {
  const actor = useCurrentMember();
  const initiatives = useEntities('initiative').filter(
    ({ status, owner_id: initiativeOwnerId }) =>
      status !== 'closed' && canManageInitiative({ actor, initiativeOwnerId }),
  );
  return sortBy(initiatives, [(initiative) => initiative.owner_id !== actor.id]);
}
