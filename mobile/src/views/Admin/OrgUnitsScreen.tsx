import type { OrgUnit } from '@throughline/domain/entities';
import { formatCount } from '@throughline/domain/format';
import { flattenUnitTree, listSubtreeIds } from '@throughline/domain/orgUnits';
import { countBy, sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ConnectionNotice } from '../../components/Account/ConnectionNotice';
import { OrgUnitActions } from '../../components/Admin/OrgUnitActions';
import { OrgUnitSheet, type UnitDraft } from '../../components/Admin/OrgUnitSheet';
import { Button, EmptyState, Fab, GroupItem, Icon, Row } from '../../components/Common';
import { Header, List, Screen } from '../../components/Layout';
import { useEntities } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { useIsOnline } from '../../hooks/useSession';

/** Deep levels indent less, so that level 12 still has room for a name on a narrow phone. */
function getIndentation(depth: number): number {
  return Math.min(depth, 3) * 18 + depth * 4;
}

export function OrgUnitsScreen(): ReactNode {
  const isOnline = useIsOnline();
  const scope = useScope('org_unit');
  const nodes = flattenUnitTree(scope.records);
  const activeMembers = useEntities('member').filter(({ active }) => active);
  const memberCounts = countBy(activeMembers, (member) => member.org_unit_id ?? '');
  const initiativeCounts = countBy(useEntities('initiative'), (initiative) => initiative.org_unit_id ?? '');
  const [selectedUnit, setSelectedUnit] = useState<OrgUnit | null>(null);
  const [draft, setDraft] = useState<UnitDraft | null>(null);

  function describeTotals(unitId: string): string {
    const subtreeIds = listSubtreeIds(scope.records, unitId);
    const memberCount = sumBy(subtreeIds, (id) => memberCounts[id] ?? 0);
    const initiativeCount = sumBy(subtreeIds, (id) => initiativeCounts[id] ?? 0);
    return `${formatCount(memberCount, 'member')} · ${formatCount(initiativeCount, 'initiative')}`;
  }

  return (
    <Screen header={<Header title="Org units" />}>
      <List
        data={nodes}
        status={scope}
        header={!isOnline && <ConnectionNotice />}
        gap={0}
        hasFab
        keyExtractor={({ unit }) => unit.id}
        renderItem={({ item: { unit, depth }, index }) => (
          <View style={{ paddingTop: depth === 0 && index > 0 ? 12 : 0 }}>
            <GroupItem isFirst={depth === 0} isLast={!nodes[index + 1]?.depth}>
              <Row
                leading={
                  <View style={{ paddingLeft: getIndentation(depth) }}>
                    {depth === 0 ? (
                      <Icon name="file-tree-outline" color="secondary" />
                    ) : (
                      <Icon name="subdirectory-arrow-right" />
                    )}
                  </View>
                }
                title={unit.name}
                subtitle={describeTotals(unit.id)}
                trailing={<Icon name="dots-vertical" />}
                onPress={() => setSelectedUnit(unit)}
              />
            </GroupItem>
          </View>
        )}
        emptyState={
          <EmptyState
            icon="file-tree-outline"
            title="No org units yet"
            message="Add your divisions, departments and teams to filter and total the portfolio by them."
          >
            <Button label="Add your first unit" onPress={() => setDraft({})} />
          </EmptyState>
        }
      />
      <Fab label="New org unit" onPress={() => setDraft({})} />
      {selectedUnit && (
        <OrgUnitActions unit={selectedUnit} onEdit={setDraft} onClose={() => setSelectedUnit(null)} />
      )}
      {draft && <OrgUnitSheet unit={draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}
