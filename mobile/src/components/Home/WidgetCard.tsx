import { useNavigation } from '@react-navigation/native';
import type { Widget } from '@throughline/domain/entities';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMember } from '../../hooks/useSession';
import { ActionSheet, Card, PendingBadge } from '../Common';
import { useWidgetActions } from './useWidgetActions';
import { useWidgetSource } from './useWidgets';
import { WidgetContent } from './WidgetContent';
import { WIDGET_KIND_DETAILS } from './widgetKinds';

export function WidgetCard({ widget }: { widget: Widget }): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const { sourceType, isMissing } = useWidgetSource(widget);
  const { changeAction, removeAction, sourceSheet } = useWidgetActions(widget);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openSource(): void {
    const { kind, scope, ref_id: sourceId } = widget;
    if (sourceId && sourceType === 'indicator')
      return navigation.navigate('IndicatorDetail', { indicatorId: sourceId });
    const params = sourceId && sourceType ? { initiativeId: sourceId } : {};
    if (kind === 'open_issues')
      return navigation.navigate('Issues', scope === 'member' ? { ownerId: member.id } : params);
    navigation.navigate('TaskList', {
      ...(scope === 'member' ? { assigneeId: member.id } : params),
      ...(kind === 'overdue' && { due: 'overdue' }),
    });
  }

  return (
    <View style={styles.cell}>
      <Card
        testID="widget"
        style={styles.card}
        onPress={isMissing ? () => setIsMenuOpen(true) : openSource}
        onLongPress={() => navigation.navigate('HomeEditor')}
      >
        <WidgetContent config={widget} />
        <View style={styles.badge}>
          <PendingBadge id={widget.id} />
        </View>
      </Card>
      {isMenuOpen && (
        <ActionSheet
          title={WIDGET_KIND_DETAILS[widget.kind].label}
          actions={[changeAction, removeAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {sourceSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  card: { flexGrow: 1 },
  badge: { position: 'absolute', top: -12, right: 8 },
});
