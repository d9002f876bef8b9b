import { useNavigation } from '@react-navigation/native';
import { getDefaultWidgetScope, listStarterWidgets } from '@throughline/domain/widgets';
import type { ReactNode } from 'react';
import { useCurrentMember, useWrites } from '../../hooks/useSession';
import { Button, EmptyState, Stack } from '../Common';
import { useSuggestedIndicators } from './useWidgets';

export function HomeEmptyState(): ReactNode {
  const navigation = useNavigation();
  const writes = useWrites();
  const { role } = useCurrentMember();
  const indicators = useSuggestedIndicators();
  const subject = getDefaultWidgetScope(role) === 'member' ? 'your own work' : 'the whole organisation';

  async function addStarterWidgets(): Promise<void> {
    const indicatorIds = indicators.records.map(({ id }) => id);
    for (const config of listStarterWidgets(role, indicatorIds)) await writes.createRecord('widget', config);
  }

  return (
    <EmptyState
      icon="view-dashboard-outline"
      title="Add your first widget"
      message={`Widgets keep the indicators, tasks and issues you care about in view. The starter set follows ${subject}.`}
    >
      <Stack>
        <Button label="Use the starter set" isDisabled={indicators.isLoading} onPress={addStarterWidgets} />
        <Button label="Choose a widget" variant="text" onPress={() => navigation.navigate('WidgetGallery')} />
      </Stack>
    </EmptyState>
  );
}
