import type { Indicator, Initiative, Widget } from '@throughline/domain/entities';
import { getWidgetSourceType, type WidgetConfig } from '@throughline/domain/widgets';
import { sortBy } from 'es-toolkit';
import { useEntities } from '../../hooks/useEntities';
import { type QueryStatus, type Scope, useRecord, useScope } from '../../hooks/useQueries';
import { useCurrentMember } from '../../hooks/useSession';

/** Bounds the indicators loaded for a suggestion. */
const SUGGESTED_INITIATIVE_COUNT = 30;

/** The member's widgets, in the order of Home. */
export function useWidgets(): Scope<Widget> {
  const scope = useScope('widget');
  return { ...scope, records: sortBy(scope.records, ['position']) };
}

interface WidgetSource extends QueryStatus {
  sourceType: 'indicator' | 'initiative' | null;
  record: Indicator | Initiative | undefined;
  /** The widget needs a source, which was deleted or never chosen. */
  isMissing: boolean;
}

/** Loads the indicator or initiative that a widget shows. */
export function useWidgetSource(config: WidgetConfig): WidgetSource {
  const sourceType = getWidgetSourceType(config);
  const result = useRecord(sourceType ?? 'initiative', sourceType && config.ref_id);
  const isMissing = sourceType !== null && !result.record && !result.isLoading && !result.errorMessage;
  return { ...result, sourceType, isMissing };
}

/** Indicators for previews and the starter set: measured KPIs first, and among them the member's own initiatives. */
export function useSuggestedIndicators(): Scope<Indicator> {
  const memberId = useCurrentMember().id;
  const initiativeIds = sortBy(
    useEntities('initiative').filter(({ status }) => status !== 'closed'),
    [(initiative) => initiative.owner_id !== memberId, ({ status }) => status !== 'active'],
  )
    .slice(0, SUGGESTED_INITIATIVE_COUNT)
    .map(({ id }) => id);
  const scope = useScope('indicator', { initiative_id: initiativeIds });
  const records = sortBy(scope.records, [
    (indicator) => indicator.latest_value === null,
    (indicator) => indicator.kind !== 'KPI',
    (indicator) => initiativeIds.indexOf(indicator.initiative_id),
  ]);
  return { ...scope, records };
}
