import { WIDGET_KINDS, type WidgetKind } from '@throughline/domain/entities';
import { getDefaultWidgetScope, isIndicatorKind, type WidgetConfig } from '@throughline/domain/widgets';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Card, Icon, Inline, Notice, Stack, Text, Touchable } from '../../components/Common';
import { useSuggestedIndicators } from '../../components/Home/useWidgets';
import { WidgetContent } from '../../components/Home/WidgetContent';
import { WIDGET_KIND_DETAILS } from '../../components/Home/widgetKinds';
import { WidgetFallback } from '../../components/Home/WidgetParts';
import { WidgetSourceSheet } from '../../components/Home/WidgetSourceSheet';
import { Header, Screen, ScrollContent } from '../../components/Layout';
import { useCurrentMember, useWrites } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../utils/toast';

/** Shows the widget with the organisation's own data. */
function WidgetPreview({ kind }: { kind: WidgetKind }): ReactNode {
  const scope = getDefaultWidgetScope(useCurrentMember().role);
  const indicators = useSuggestedIndicators();
  const [indicator] = indicators.records;
  if (!isIndicatorKind(kind)) return <WidgetContent config={{ kind, scope, ref_id: null }} />;
  if (indicators.isLoading) return <WidgetFallback status={indicators} />;
  if (indicator) return <WidgetContent config={{ kind, scope, ref_id: indicator.id }} />;
  return <Notice icon={WIDGET_KIND_DETAILS[kind].icon} text="No indicator to preview yet" />;
}

export function WidgetGalleryScreen({ navigation }: ScreenProps<'WidgetGallery'>): ReactNode {
  const writes = useWrites();
  const [selectedKind, setSelectedKind] = useState<WidgetKind | null>(null);

  async function addWidget(config: WidgetConfig): Promise<void> {
    await writes.createRecord('widget', config);
    navigation.goBack();
    showToast(`${WIDGET_KIND_DETAILS[config.kind].label} added to the end of Home`, { tone: 'success' });
  }

  return (
    <Screen header={<Header title="Add widget" />}>
      <ScrollContent style={{ gap: 20 }}>
        {WIDGET_KINDS.map((kind) => {
          const { label, description } = WIDGET_KIND_DETAILS[kind];
          return (
            <Touchable
              key={kind}
              aria-label={`${label}: ${description}`}
              onPress={() => setSelectedKind(kind)}
              style={{ gap: 8 }}
            >
              <Inline>
                <Stack gap={0} grow>
                  <Text weight="semibold">{label}</Text>
                  <Text size={14} color="textMuted">
                    {description}
                  </Text>
                </Stack>
                <Icon name="plus-circle" color="primary" size={28} />
              </Inline>
              <View aria-hidden>
                <Card>
                  <WidgetPreview kind={kind} />
                </Card>
              </View>
            </Touchable>
          );
        })}
      </ScrollContent>
      {selectedKind && (
        <WidgetSourceSheet
          kind={selectedKind}
          onSelect={(source) => addWidget({ kind: selectedKind, ...source })}
          onClose={() => setSelectedKind(null)}
        />
      )}
    </Screen>
  );
}
