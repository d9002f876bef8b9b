import type { OrgUnit } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/http';
import { useConfirm } from '../../hooks/useConfirm';
import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/toast';
import { ActionSheet } from '../Common';
import type { UnitDraft } from './OrgUnitSheet';
import { useAdminWrites } from './useAdminWrites';

function explainUnitInUse(error: unknown): void {
  if (!hasErrorCode(error, 'resource_in_use')) throw error;
  showToast(
    `${getErrorMessage(error)} First move its sub-units, initiatives and members, including invited and deactivated ones.`,
    { tone: 'error' },
  );
}

interface OrgUnitActionsProps {
  unit: OrgUnit;
  onEdit(draft: UnitDraft): void;
  onClose(): void;
}

export function OrgUnitActions({ unit, onEdit, onClose }: OrgUnitActionsProps): ReactNode {
  const writes = useAdminWrites();
  const confirmAction = useConfirm();

  async function deleteUnit(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this org unit?',
      message: `“${unit.name}” will be removed from the tree.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await writes.deleteRecord('org_unit', unit.id).catch(explainUnitInUse);
  }

  return (
    <ActionSheet
      title={unit.name}
      onClose={onClose}
      actions={[
        { label: 'Add a sub-unit', icon: 'plus', onPress: () => onEdit({ parent_id: unit.id }) },
        { label: 'Rename or move', icon: 'pencil-outline', onPress: () => onEdit(unit) },
        { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: deleteUnit },
      ]}
    />
  );
}
