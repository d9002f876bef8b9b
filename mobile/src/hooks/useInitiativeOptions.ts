import { type Option, sortOptions } from '../utils/options';
import { useEntities } from './useEntities';

/** The initiatives that are not closed, and the initiative `includedId` in any status. */
export function useInitiativeOptions(includedId?: string | null): Option[] {
  const initiatives = useEntities('initiative').filter(
    ({ id, status }) => status !== 'closed' || id === includedId,
  );
  return sortOptions(initiatives.map(({ id, name }) => ({ value: id, label: name })));
}
