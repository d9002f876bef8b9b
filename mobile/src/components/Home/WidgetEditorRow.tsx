import type { Widget } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from '../../theme';
import { ActionMenu, Icon, IconButton, Inline, Stack, Text } from '../Common';
import { useWidgetActions } from './useWidgetActions';
import { useWidgetSource } from './useWidgets';
import { WIDGET_KIND_DETAILS, WIDGET_SCOPE_LABELS } from './widgetKinds';

export const DRAG_HANDLE_WIDTH = sizes.control;

interface WidgetEditorRowProps {
  widget: Widget;
  isDragged: boolean;
  onDragStart(): void;
  /** Absent for the first and the last widget respectively. */
  onMoveUp?(): unknown;
  onMoveDown?(): unknown;
}

export function WidgetEditorRow({
  widget,
  isDragged,
  onDragStart,
  onMoveUp,
  onMoveDown,
}: WidgetEditorRowProps): ReactNode {
  const { sourceType, record, isMissing } = useWidgetSource(widget);
  const { changeAction, removeAction, sourceSheet } = useWidgetActions(widget);
  const { label, icon } = WIDGET_KIND_DETAILS[widget.kind];
  const sourceName = sourceType ? (record?.name ?? '') : WIDGET_SCOPE_LABELS[widget.scope];
  const subtitle = isMissing ? `No ${sourceType}` : sourceName;
  return (
    <Inline gap={0} testID="widget-row" style={[styles.row, isDragged && styles.draggedRow]}>
      <Pressable
        testID="drag-handle"
        accessible={false}
        tabIndex={-1}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon name="drag-horizontal-variant" size={24} />
      </Pressable>
      <Stack gap={2} grow style={styles.text}>
        <Inline>
          <Icon name={icon} size={18} color="secondary" />
          <Text weight="semibold" numberOfLines={1}>
            {label}
          </Text>
        </Inline>
        <Text size={14} color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      </Stack>
      <IconButton
        icon={removeAction.icon}
        label={`Remove ${label}, ${subtitle}`}
        color="error"
        onPress={removeAction.onPress}
      />
      <ActionMenu
        label={`Actions for ${label}, ${subtitle}`}
        color="textMuted"
        title={label}
        subtitle={subtitle}
        actions={[
          onMoveUp && { label: 'Move up', icon: 'arrow-up', onPress: onMoveUp },
          onMoveDown && { label: 'Move down', icon: 'arrow-down', onPress: onMoveDown },
          changeAction,
        ]}
      />
      {sourceSheet}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: 4, borderRadius: radii.card, backgroundColor: colors.surface },
  draggedRow: { backgroundColor: colors.surfaceElevated, boxShadow: shadows.floating },
  handle: {
    width: DRAG_HANDLE_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
  text: { paddingVertical: 12 },
});
