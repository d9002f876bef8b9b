import { StackActions, useNavigation } from '@react-navigation/native';
import type { Decision } from '@throughline/domain/entities';
import { useConfirm } from './useConfirm';
import { useWrites } from './useSession';

/** Returns the action that confirms, deletes a decision and opens the decision list. */
export function useDeleteDecision(): (decision: Decision) => Promise<void> {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const writes = useWrites();
  return async ({ id, title }) => {
    const isConfirmed = await confirmAction({
      title: 'Delete this decision?',
      message: `“${title}” and its discussion are removed for everyone. Its initiatives are kept.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writes.deleteRecord('decision', id);
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Portfolio', params: { segment: 'decisions' } }),
    );
  };
}
