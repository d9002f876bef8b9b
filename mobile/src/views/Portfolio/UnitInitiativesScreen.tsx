import type { OrgUnit } from '@throughline/domain/entities';
import { groupInitiativesByUnit, sortInitiatives } from '@throughline/domain/portfolio';
import type { ReactNode } from 'react';
import { EmptyState, Stack } from '../../components/Common';
import { Header, List, RecordScreen, Screen } from '../../components/Layout';
import { HealthSummary } from '../../components/Portfolio/HealthSummary';
import { InitiativeCard } from '../../components/Portfolio/InitiativeCard';
import { RollupCard } from '../../components/Portfolio/Rollup';
import { useEntities, useEntity } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import type { ScreenProps } from '../../navigation/routes';
import { ENTITY_ICONS } from '../../theme/appearances';

function UnitInitiatives({ unit }: { unit?: OrgUnit }): ReactNode {
  const { records, ...status } = useScope('initiative');
  const parentUnit = useEntity('org_unit', unit?.parent_id);
  const groups = groupInitiativesByUnit(records, useEntities('org_unit'));
  const initiatives = sortInitiatives(groups.find((group) => group.unit?.id === unit?.id)?.initiatives ?? []);
  return (
    <Screen header={<Header title={unit?.name ?? 'No org unit'} subtitle={parentUnit?.name} />}>
      <List
        status={status}
        data={initiatives}
        keyExtractor={({ id }) => id}
        header={
          initiatives.length > 0 && (
            <Stack gap={16}>
              <RollupCard title="Execution" initiatives={initiatives} />
              <HealthSummary initiatives={initiatives} />
            </Stack>
          )
        }
        emptyState={
          <EmptyState
            icon={ENTITY_ICONS.initiative}
            title="No initiatives here"
            message="The owner of an initiative chooses its org unit in the initiative’s editor."
          />
        }
        renderItem={({ item }) => <InitiativeCard initiative={item} />}
      />
    </Screen>
  );
}

export function UnitInitiativesScreen({ route: { params } }: ScreenProps<'UnitInitiatives'>): ReactNode {
  if (!params?.orgUnitId) return <UnitInitiatives />;
  return (
    <RecordScreen entityName="org_unit" id={params.orgUnitId}>
      {(unit) => <UnitInitiatives unit={unit} />}
    </RecordScreen>
  );
}
