import { useNavigation } from '@react-navigation/native';
import type { Initiative } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { useShareFile } from '../../hooks/useShareFile';
import { ENTITY_ICONS } from '../../theme/appearances';
import { ActionMenu, IconButton, Stack, Text } from '../Common';
import { Header, HeaderBar } from '../Layout';
import { MAX_SELECTION_SIZE } from './useCardSelection';

interface BoardHeaderProps {
  initiative: Initiative;
  canCreateTasks: boolean;
  isSearchOpen: boolean;
  areFiltersOpen: boolean;
  onToggleSearch(): void;
  onToggleFilters(): void;
  /** Absent where the member may edit no card. */
  onStartSelection?(): void;
}

export function BoardHeader({
  initiative,
  canCreateTasks,
  isSearchOpen,
  areFiltersOpen,
  onToggleSearch,
  onToggleFilters,
  onStartSelection,
}: BoardHeaderProps): ReactNode {
  const navigation = useNavigation();
  const shareFile = useShareFile();
  const initiativeId = initiative.id;
  return (
    <Header title="Board" subtitle={initiative.name} subtitleSuffix={`${initiative.progress}%`}>
      <IconButton
        icon={isSearchOpen ? 'magnify-close' : 'magnify'}
        label={isSearchOpen ? 'Close search' : 'Search this board'}
        color={isSearchOpen ? 'primary' : 'text'}
        onPress={onToggleSearch}
      />
      <IconButton
        icon={areFiltersOpen ? 'filter-variant-remove' : 'filter-variant'}
        label={areFiltersOpen ? 'Clear filters' : 'Filter'}
        color={areFiltersOpen ? 'primary' : 'text'}
        onPress={onToggleFilters}
      />
      <ActionMenu
        title="Board"
        subtitle={initiative.name}
        actions={[
          onStartSelection && {
            label: 'Select cards',
            icon: 'checkbox-multiple-marked-outline',
            onPress: onStartSelection,
          },
          {
            label: 'Open initiative',
            icon: ENTITY_ICONS.initiative,
            onPress: () => navigation.navigate('InitiativeDetail', { initiativeId }),
          },
          canCreateTasks && {
            label: 'Import tasks',
            icon: 'tray-arrow-down',
            onPress: () => navigation.navigate('Import', { initiativeId }),
          },
          {
            label: 'Export tasks (CSV)',
            icon: 'export-variant',
            onPress: () => shareFile('/exports/tasks.csv', { initiative_id: initiativeId }),
          },
        ]}
      />
    </Header>
  );
}

export function SelectionHeader({ taskCount, onClose }: { taskCount: number; onClose(): void }): ReactNode {
  return (
    <HeaderBar>
      <IconButton icon="close" label="Cancel selection" onPress={onClose} />
      <Stack gap={0} grow style={{ paddingHorizontal: 8 }}>
        <Text role="heading" aria-live="polite" size={20} weight="bold" numberOfLines={1}>
          {taskCount > 0 ? `${taskCount} selected` : 'Select cards'}
        </Text>
        {taskCount === MAX_SELECTION_SIZE && (
          <Text size={12} color="warning" numberOfLines={1}>
            {`At most ${MAX_SELECTION_SIZE} cards at a time`}
          </Text>
        )}
      </Stack>
    </HeaderBar>
  );
}
