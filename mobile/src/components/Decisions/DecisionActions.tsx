import { useNavigation } from '@react-navigation/native';
import { type Decision, DECISION_STATUSES, type DecisionStatus } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useCanWrite } from '../../hooks/useEntities';
import { useWrites } from '../../hooks/useSession';
import { useShareFile } from '../../hooks/useShareFile';
import { DECISION_STATUS_COLORS } from '../../theme/appearances';
import { ActionMenu, IconButton, type MenuAction } from '../Common';
import { describeDecisionDeletion } from './decisionText';

const STATUS_ACTIONS: Record<DecisionStatus, Pick<MenuAction, 'label' | 'icon'>> = {
  proposed: { label: 'Mark as proposed', icon: 'lightbulb-outline' },
  approved: { label: 'Mark as approved', icon: 'gavel' },
  completed: { label: 'Mark as completed', icon: 'check-all' },
  withdrawn: { label: 'Mark as withdrawn', icon: 'cancel' },
};

/** The header actions of Decision detail. */
export function DecisionActions({ decision }: { decision: Decision }): ReactNode {
  const navigation = useNavigation();
  const writes = useWrites();
  const shareFile = useShareFile();
  const deleteDecision = useDeleteRecord('decision');
  const canEdit = useCanWrite('decision', 'update', decision);
  const reportAction: MenuAction = {
    label: 'Steering report (PDF)',
    icon: 'file-pdf-box',
    onPress: () => shareFile(`/reports/decisions/${decision.id}.pdf`),
  };
  const statusActions = DECISION_STATUSES.filter((status) => status !== decision.status).map((status) => ({
    ...STATUS_ACTIONS[status],
    iconColor: DECISION_STATUS_COLORS[status],
    onPress: () => writes.updateRecord('decision', decision.id, { status }),
  }));
  const deleteAction: MenuAction = {
    label: 'Delete decision',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => deleteDecision(decision.id, describeDecisionDeletion(decision)),
  };
  return (
    <>
      {canEdit && (
        <IconButton
          icon="pencil-outline"
          label="Edit decision"
          onPress={() => navigation.navigate('DecisionEditor', { decisionId: decision.id })}
        />
      )}
      <ActionMenu
        title={decision.title}
        actions={canEdit ? [reportAction, ...statusActions, deleteAction] : [reportAction]}
      />
    </>
  );
}
