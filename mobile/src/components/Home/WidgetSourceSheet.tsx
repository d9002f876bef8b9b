import type { WidgetKind } from '@throughline/domain/entities';
import { isEligibleMember } from '@throughline/domain/permissions';
import { isIndicatorKind, type WidgetConfig } from '@throughline/domain/widgets';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTable } from '../../hooks/useEntities';
import { useInitiativeOptions } from '../../hooks/useInitiativeOptions';
import { useScope } from '../../hooks/useQueries';
import { useCurrentMember } from '../../hooks/useSession';
import { ENTITY_ICONS } from '../../theme/appearances';
import { sortOptions } from '../../utils/options';
import { Notice, QueryFallback, Row, SelectSheet, Sheet } from '../Common';
import { WIDGET_KIND_DETAILS, WIDGET_SCOPE_LABELS } from './widgetKinds';

interface SourceSheetProps {
  kind: WidgetKind;
  onSelect(source: Omit<WidgetConfig, 'kind'>): unknown;
  onClose(): void;
}

function IndicatorSheet({ kind, onSelect, onClose }: SourceSheetProps): ReactNode {
  const initiatives = useTable('initiative');
  const indicators = useScope('indicator');
  const sheetProps = { title: 'Choose an indicator', subtitle: WIDGET_KIND_DETAILS[kind].label, onClose };
  if (indicators.isLoading || indicators.records.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <QueryFallback status={indicators} isCompact>
          <Notice text="There are no indicators yet. The owner of an initiative adds them on its page." />
        </QueryFallback>
      </Sheet>
    );
  }
  const options = indicators.records.map((indicator) => ({
    value: indicator.id,
    label: indicator.name,
    description: initiatives[indicator.initiative_id]?.name,
  }));
  return (
    <SelectSheet
      {...sheetProps}
      options={sortOptions(options)}
      onSelect={(indicatorId) => onSelect({ scope: 'initiative', ref_id: indicatorId })}
    />
  );
}

function ScopeSheet({ kind, onSelect, onClose }: SourceSheetProps): ReactNode {
  const [isChoosingInitiative, setIsChoosingInitiative] = useState(false);
  const canBeAssigned = isEligibleMember(useCurrentMember(), 'member');
  const initiativeOptions = useInitiativeOptions();
  const sheetProps = { subtitle: WIDGET_KIND_DETAILS[kind].label, onClose };
  const subject = kind === 'open_issues' ? 'issues' : 'tasks';

  function selectScope(scope: 'member' | 'organisation'): unknown {
    onClose();
    return onSelect({ scope, ref_id: null });
  }

  if (isChoosingInitiative) {
    return (
      <SelectSheet
        {...sheetProps}
        title="Choose an initiative"
        options={initiativeOptions}
        onSelect={(initiativeId) => onSelect({ scope: 'initiative', ref_id: initiativeId })}
      />
    );
  }
  return (
    <Sheet {...sheetProps} title={`Which ${subject}?`}>
      <View style={{ marginHorizontal: -16 }}>
        {canBeAssigned && (
          <Row
            icon="account-outline"
            iconColor="secondary"
            title={WIDGET_SCOPE_LABELS.member}
            subtitle={`The ${subject} assigned to you`}
            trailing={null}
            onPress={() => selectScope('member')}
          />
        )}
        <Row
          icon={ENTITY_ICONS.initiative}
          iconColor="secondary"
          title={WIDGET_SCOPE_LABELS.initiative}
          subtitle={`Everyone’s ${subject} in an initiative you choose`}
          onPress={() => setIsChoosingInitiative(true)}
        />
        <Row
          icon="domain"
          iconColor="secondary"
          title={WIDGET_SCOPE_LABELS.organisation}
          subtitle={`Everyone’s ${subject} across the portfolio`}
          trailing={null}
          onPress={() => selectScope('organisation')}
        />
      </View>
    </Sheet>
  );
}

/** Picks what a widget of `kind` shows, then closes. */
export function WidgetSourceSheet(props: SourceSheetProps): ReactNode {
  return isIndicatorKind(props.kind) ? <IndicatorSheet {...props} /> : <ScopeSheet {...props} />;
}
