import type { Widget } from '@throughline/domain/entities';
import { type ReactNode, useState } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Button, Notice, QueryFallback, Text } from '../../components/Common';
import { useWidgets } from '../../components/Home/useWidgets';
import { DRAG_HANDLE_WIDTH, WidgetEditorRow } from '../../components/Home/WidgetEditorRow';
import { Header, Screen, usePagePadding } from '../../components/Layout';
import { useWrites } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { runAction } from '../../utils/toast';

/** The list scrolls without its gesture handler, which would cancel a fast drag and leave the row lifted. */
const SCROLL_HANDLER_PROPS = { enabled: false };

export function HomeEditorScreen({ navigation }: ScreenProps<'HomeEditor'>): ReactNode {
  const writes = useWrites();
  const pagePadding = usePagePadding();
  const { records, ...status } = useWidgets();
  // A move is several writes. Holding its result hides the intermediate orders.
  const [targetOrder, setTargetOrder] = useState<Widget[] | null>(null);
  const widgets = targetOrder ?? [...records];

  async function moveWidget(fromIndex: number, toIndex: number): Promise<void> {
    const newOrder = [...widgets];
    newOrder.splice(toIndex, 0, ...newOrder.splice(fromIndex, 1));
    setTargetOrder(newOrder);
    await runAction(async () => {
      for (const [position, widget] of newOrder.entries()) {
        if (widget.position !== position) await writes.updateRecord('widget', widget.id, { position });
      }
    });
    setTargetOrder(null);
  }

  return (
    <Screen
      header={
        <Header title="Edit Home">
          <Button label="Done" variant="primaryText" onPress={() => navigation.goBack()} />
        </Header>
      }
    >
      <DraggableFlatList
        data={widgets}
        keyExtractor={({ id }) => id}
        activationDistance={1}
        // Outside the column of handles, a swipe scrolls the list.
        dragHitSlop={{ left: 0, width: pagePadding + DRAG_HANDLE_WIDTH }}
        {...SCROLL_HANDLER_PROPS}
        onDragEnd={({ from, to }) => from !== to && moveWidget(from, to)}
        containerStyle={{ flex: 1 }}
        contentContainerStyle={{ paddingHorizontal: pagePadding, paddingTop: 12, paddingBottom: 24 }}
        renderItem={({ item, drag, isActive }) => {
          const index = widgets.indexOf(item);
          return (
            <WidgetEditorRow
              widget={item}
              isDragged={isActive}
              onDragStart={drag}
              onMoveUp={index > 0 ? () => moveWidget(index, index - 1) : undefined}
              onMoveDown={index < widgets.length - 1 ? () => moveWidget(index, index + 1) : undefined}
            />
          );
        }}
        ListHeaderComponent={
          <Text size={14} color="textMuted">
            Drag a widget by its handle. KPI tiles and Open issues pair up when they are neighbours.
          </Text>
        }
        ListHeaderComponentStyle={{ paddingBottom: 8 }}
        ListEmptyComponent={
          <QueryFallback status={status}>
            <Notice text="Home has no widgets." />
          </QueryFallback>
        }
        ListFooterComponent={
          <Button
            label="Add widget"
            icon="plus"
            variant="outline"
            onPress={() => navigation.navigate('WidgetGallery')}
          />
        }
        ListFooterComponentStyle={{ paddingTop: 12 }}
      />
    </Screen>
  );
}
