import { useNavigation } from '@react-navigation/native';
import { listSubtreeIds } from '@throughline/domain/orgUnits';
import { groupInitiativesByUnit } from '@throughline/domain/portfolio';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Button, EmptyState, GroupItem } from '../../components/Common';
import { List } from '../../components/Layout';
import { HealthCounts } from '../../components/Portfolio/HealthSummary';
import { RollupCard } from '../../components/Portfolio/Rollup';
import { UnitRow } from '../../components/Portfolio/UnitRow';
import { useCanWrite, useEntities } from '../../hooks/useEntities';
import { usePreference } from '../../hooks/usePreference';
import { useScope } from '../../hooks/useQueries';

const NO_UNIT_IDS: string[] = [];

export function UnitsSegment(): ReactNode {
  const navigation = useNavigation();
  const { records: units, ...status } = useScope('org_unit');
  const initiatives = useEntities('initiative');
  const canCreateUnit = useCanWrite('org_unit', 'create');
  const [collapsedIds, setCollapsedIds] = usePreference('collapsedUnitIds', NO_UNIT_IDS);
  const parentIds = new Set(units.map((unit) => unit.parent_id));
  const hiddenIds = new Set(collapsedIds.flatMap((id) => listSubtreeIds(units, id).slice(1)));
  const groups =
    units.length > 0
      ? groupInitiativesByUnit(initiatives, units).filter(({ unit }) => !unit || !hiddenIds.has(unit.id))
      : [];
  return (
    <List
      status={status}
      data={groups}
      keyExtractor={({ unit }) => unit?.id ?? 'none'}
      gap={0}
      header={
        initiatives.length > 0 && (
          <RollupCard
            title="Whole organisation"
            initiatives={initiatives}
            badge={<HealthCounts initiatives={initiatives} />}
          />
        )
      }
      emptyState={
        <EmptyState
          icon="sitemap-outline"
          title="No org units yet"
          message="Once an admin adds units, you can compare their health, progress, spend and hours here."
        >
          {canCreateUnit && <Button label="Open Admin" onPress={() => navigation.navigate('Admin')} />}
        </EmptyState>
      }
      renderItem={({ item: { unit, ...group }, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === groups.length - 1}>
          <UnitRow
            {...group}
            name={unit?.name ?? 'No org unit'}
            isCollapsed={unit !== null && collapsedIds.includes(unit.id)}
            onToggle={
              unit && parentIds.has(unit.id) ? () => setCollapsedIds(xor(collapsedIds, [unit.id])) : undefined
            }
            onPress={() => navigation.navigate('UnitInitiatives', { orgUnitId: unit?.id })}
          />
        </GroupItem>
      )}
    />
  );
}
