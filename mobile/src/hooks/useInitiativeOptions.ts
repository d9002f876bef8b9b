import { createNameOptions, type Option } from '../utils/options';
import { useEntities } from './useEntities';

/** The initiatives that are not closed, and the initiative `includedId` in any status. */
export function useInitiativeOptions(includedId?: string | null): Option[] {
  return createNameOptions(
    useEntities('initiative').filter(({ id, status }) => status !== 'closed' || id === includedId),
  );
}
