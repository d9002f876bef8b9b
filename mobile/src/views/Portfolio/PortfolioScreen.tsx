import { useNavigation } from '@react-navigation/native';
import { INITIATIVE_STATUS_LABELS } from '@throughline/domain/labels';
import type { ReactNode } from 'react';
import {
  Card,
  EmptyState,
  Fab,
  HealthBadge,
  IconLabel,
  Inline,
  PendingBadge,
  ProgressBar,
  Text,
} from '../../components/Common';
import { List, Screen, TabHeader } from '../../components/Layout';
import { useCanWrite } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { ENTITY_ICONS, INITIATIVE_STATUS_COLORS } from '../../theme/appearances';

export function PortfolioScreen(): ReactNode {
  const navigation = useNavigation();
  const initiatives = useScope('initiative');
  const canCreate = useCanWrite('initiative', 'create');
  return (
    <Screen header={<TabHeader title="Portfolio" />}>
      <List
        status={initiatives}
        data={initiatives.records}
        keyExtractor={({ id }) => id}
        hasFab={canCreate}
        emptyState={<EmptyState icon={ENTITY_ICONS.initiative} title="No initiatives yet" />}
        renderItem={({ item }) => (
          <Card onPress={() => navigation.navigate('InitiativeDetail', { initiativeId: item.id })}>
            <Inline>
              <Text size={18} weight="bold" grow>
                {item.name}
              </Text>
              <PendingBadge id={item.id} />
              <HealthBadge health={item.health} />
            </Inline>
            <IconLabel
              icon="circle-medium"
              label={INITIATIVE_STATUS_LABELS[item.status]}
              color={INITIATIVE_STATUS_COLORS[item.status]}
            />
            <ProgressBar percent={item.progress} />
          </Card>
        )}
      />
      {canCreate && <Fab label="New initiative" onPress={() => navigation.navigate('InitiativeEditor')} />}
    </Screen>
  );
}
