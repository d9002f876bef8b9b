import type { Indicator } from '@throughline/domain/entities';
import { isIndicatorKind, type WidgetConfig } from '@throughline/domain/widgets';
import type { ReactNode } from 'react';
import { Text } from '../Common';
import { KpiTile, TrendWidget } from './IndicatorWidgets';
import { useWidgetSource } from './useWidgets';
import { WIDGET_KIND_DETAILS } from './widgetKinds';
import { WidgetFallback, WidgetTitle } from './WidgetParts';
import { WorkWidget } from './WorkWidget';

/** The inside of a widget's card, on Home and in the gallery. It contains no control. */
export function WidgetContent({ config }: { config: WidgetConfig }): ReactNode {
  const { kind, scope } = config;
  const { sourceType, record, isMissing, ...status } = useWidgetSource(config);
  if (sourceType && !record) {
    return (
      <>
        <WidgetTitle kind={kind} title={WIDGET_KIND_DETAILS[kind].label} />
        {isMissing ? (
          <>
            <Text size={14}>
              {config.ref_id ? `This ${sourceType} was deleted` : `No ${sourceType} chosen`}
            </Text>
            <Text size={12} color="secondary">
              Change or remove
            </Text>
          </>
        ) : (
          <WidgetFallback status={status} />
        )}
      </>
    );
  }
  if (!isIndicatorKind(kind)) return <WorkWidget kind={kind} scope={scope} initiative={record} />;
  const IndicatorWidget = kind === 'trend' ? TrendWidget : KpiTile;
  return <IndicatorWidget indicator={record as Indicator} />;
}
