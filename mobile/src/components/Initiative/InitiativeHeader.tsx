import { useNavigation } from '@react-navigation/native';
import type { Initiative, InitiativeStatus } from '@throughline/domain/entities';
import { getScheduleWeek } from '@throughline/domain/initiatives';
import { INITIATIVE_STATUS_LABELS } from '@throughline/domain/labels';
import { type ReactNode, useState } from 'react';
import { useCanWrite } from '../../hooks/useEntities';
import { useCurrentDate, useWrites } from '../../hooks/useSession';
import { useShareFile } from '../../hooks/useShareFile';
import { INITIATIVE_STATUS_COLORS } from '../../theme/appearances';
import { createOptions, type Option } from '../../utils/options';
import { ActionMenu, IconButton, SelectSheet } from '../Common';
import { Header } from '../Layout';
import { useDeleteInitiative } from './useDeleteInitiative';

const STATUS_DESCRIPTIONS: Record<InitiativeStatus, string> = {
  draft: 'Being planned. Its budget is left out of totals.',
  active: 'Under way. A status update is due every 14 days.',
  on_hold: 'Paused. Its tasks send no reminders.',
  closed: 'Finished or stopped. Its tasks leave My Tasks.',
};
const STATUS_OPTIONS = createOptions(INITIATIVE_STATUS_LABELS).map((option): Option<InitiativeStatus> => ({
  ...option,
  description: STATUS_DESCRIPTIONS[option.value],
  icon: 'circle-medium',
  color: INITIATIVE_STATUS_COLORS[option.value],
}));

export function InitiativeHeader({ initiative }: { initiative: Initiative }): ReactNode {
  const { id, name, status } = initiative;
  const navigation = useNavigation();
  const writes = useWrites();
  const shareFile = useShareFile();
  const deleteInitiative = useDeleteInitiative();
  const canEdit = useCanWrite('initiative', 'update', initiative);
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const schedule = getScheduleWeek(initiative, useCurrentDate());
  const week = schedule && status === 'active' ? ` · Week ${schedule.week} of ${schedule.weekCount}` : '';
  return (
    <Header title={name} subtitle={INITIATIVE_STATUS_LABELS[status] + week}>
      {canEdit && (
        <IconButton
          icon="pencil-outline"
          label="Edit initiative"
          onPress={() => navigation.navigate('InitiativeEditor', { initiativeId: id })}
        />
      )}
      <ActionMenu
        title={name}
        actions={[
          canEdit && {
            label: 'Change status',
            icon: 'swap-horizontal',
            onPress: () => setIsChoosingStatus(true),
          },
          canEdit && {
            label: 'Post status update',
            icon: 'bullhorn-outline',
            onPress: () => navigation.navigate('StatusUpdateEditor', { initiativeId: id }),
          },
          {
            label: 'Steering report (PDF)',
            icon: 'file-pdf-box',
            onPress: () => shareFile(`/reports/initiatives/${id}.pdf`),
          },
          canEdit && {
            label: 'Delete initiative',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => deleteInitiative(initiative),
          },
        ]}
      />
      {isChoosingStatus && (
        <SelectSheet
          title="Change status"
          subtitle={name}
          options={STATUS_OPTIONS}
          value={status}
          onSelect={(newStatus) =>
            newStatus && newStatus !== status && writes.updateRecord('initiative', id, { status: newStatus })
          }
          onClose={() => setIsChoosingStatus(false)}
        />
      )}
    </Header>
  );
}
