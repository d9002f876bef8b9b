import { StackActions, useNavigation } from '@react-navigation/native';
import type { EntityName } from '@throughline/domain/entities';
import { ENTITY_LABELS } from '@throughline/domain/labels';
import { type ConfirmOptions, useConfirm } from './useConfirm';
import { useWrites } from './useSession';

type DeleteRecord = (
  id: string,
  message: string,
  alternative?: ConfirmOptions['alternative'],
) => Promise<boolean>;

/**
 * Returns the action that confirms and deletes a record, and resolves to whether it did.
 * Where the open screen's parameters name the record, it goes back to before the first screen that does.
 */
export function useDeleteRecord(entityName: EntityName): DeleteRecord {
  const navigation = useNavigation();
  const writes = useWrites();
  const confirmAction = useConfirm();

  function closeRecordScreens(id: string): void {
    const routes = navigation.getState()?.routes ?? [];
    const matches = routes.map(({ params = {} }) => Object.values(params).includes(id));
    if (matches.at(-1)) navigation.dispatch(StackActions.pop(routes.length - matches.indexOf(true)));
  }

  return async (id, message, alternative) => {
    const isConfirmed = await confirmAction({
      title: `Delete this ${ENTITY_LABELS[entityName]}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
      alternative,
    });
    if (!isConfirmed) return false;
    await writes.deleteRecord(entityName, id);
    closeRecordScreens(id);
    return true;
  };
}
