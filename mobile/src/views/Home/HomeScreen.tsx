import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Inline, QueryFallback } from '../../components/Common';
import { Greeting } from '../../components/Home/Greeting';
import { buildGridRows } from '../../components/Home/gridRows';
import { HomeEmptyState } from '../../components/Home/HomeEmptyState';
import { useWidgets } from '../../components/Home/useWidgets';
import { WidgetCard } from '../../components/Home/WidgetCard';
import { Screen, ScrollContent, TabHeader } from '../../components/Layout';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { records: widgets, ...status } = useWidgets();
  return (
    <Screen header={<TabHeader title="Throughline" hasLogo />}>
      <ScrollContent>
        <Inline>
          <Greeting />
          <Button
            label="Add widget"
            icon="plus"
            variant="outline"
            isCompact
            onPress={() => navigation.navigate('WidgetGallery')}
          />
        </Inline>
        {buildGridRows(widgets).map((row) => (
          <Inline key={row[0]?.id} gap={12} align="stretch">
            {row.map((widget) => (
              <WidgetCard key={widget.id} widget={widget} />
            ))}
          </Inline>
        ))}
        {widgets.length > 0 ? (
          <Button
            label="Edit"
            icon="pencil-outline"
            variant="text"
            isCompact
            onPress={() => navigation.navigate('HomeEditor')}
          />
        ) : (
          <QueryFallback status={status}>
            <HomeEmptyState />
          </QueryFallback>
        )}
      </ScrollContent>
    </Screen>
  );
}
