import { useNavigation } from '@react-navigation/native';
import { type IssueSeverity, type IssueStatus, OPEN_ISSUE_STATUSES } from '@throughline/domain/entities';
import { ISSUE_SEVERITY_LABELS, ISSUE_STATUS_LABELS } from '@throughline/domain/labels';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useCanWrite } from '../../hooks/useEntities';
import { useMemberOptions } from '../../hooks/useOptions';
import { ENTITY_ICONS } from '../../theme/appearances';
import { createOptions } from '../../utils/options';
import { Button, EmptyState, Fab, FilterBar, FilterChip, GroupItem } from '../Common';
import { List } from '../Layout';
import { IssueRow } from './IssueRow';
import { useIssuesBySeverity } from './useIssuesBySeverity';

const STATUS_OPTIONS = createOptions({ unresolved: 'Unresolved', ...ISSUE_STATUS_LABELS });
const SEVERITY_OPTIONS = createOptions(ISSUE_SEVERITY_LABELS).reverse();

/** The issues of an initiative, or of the whole organisation. `ownerId` presets the owner filter. */
export function IssueList({
  initiativeId,
  ownerId: initialOwnerId,
}: {
  initiativeId?: string;
  ownerId?: string;
}): ReactNode {
  const navigation = useNavigation();
  const canCreate = useCanWrite('issue', 'create');
  const ownerOptions = useMemberOptions('member');
  const [status, setStatus] = useState<IssueStatus | 'unresolved' | null>('unresolved');
  const [severity, setSeverity] = useState<IssueSeverity | null>(null);
  const [ownerId, setOwnerId] = useState(initialOwnerId ?? null);
  const scope = useIssuesBySeverity({
    initiative_id: initiativeId,
    status: status === 'unresolved' ? OPEN_ISSUE_STATUSES : (status ?? undefined),
    severity: severity ?? undefined,
    owner_id: ownerId ?? undefined,
  });

  function clearFilters(): void {
    setStatus(null);
    setSeverity(null);
    setOwnerId(null);
  }

  const isNarrowed = severity !== null || ownerId !== null || (status !== null && status !== 'unresolved');
  const emptyState = (
    <EmptyState
      icon={isNarrowed ? 'filter-outline' : ENTITY_ICONS.issue}
      title={isNarrowed ? 'No issues match' : status ? 'No unresolved issues' : 'No issues yet'}
      message={
        canCreate && !isNarrowed ? 'When something holds the work up, tap + to raise an issue.' : undefined
      }
    >
      {(isNarrowed || status !== null) && (
        <Button variant="outline" label="Show all issues" onPress={clearFilters} />
      )}
    </EmptyState>
  );
  return (
    <View style={{ flex: 1 }}>
      <List
        data={scope.records}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === scope.records.length - 1}>
            <IssueRow issue={item} hasInitiativeName={!initiativeId} />
          </GroupItem>
        )}
        gap={0}
        hasFab={canCreate}
        status={scope}
        header={
          <FilterBar>
            <FilterChip
              label="Status"
              options={STATUS_OPTIONS}
              value={status}
              onChange={(value) => setStatus(value)}
            />
            <FilterChip
              label="Severity"
              options={SEVERITY_OPTIONS}
              value={severity}
              onChange={(value) => setSeverity(value)}
            />
            <FilterChip label="Owner" options={ownerOptions} value={ownerId} onChange={setOwnerId} />
          </FilterBar>
        }
        emptyState={emptyState}
        onEndReached={scope.loadNextPage}
      />
      {canCreate && (
        <Fab label="Raise an issue" onPress={() => navigation.navigate('IssueEditor', { initiativeId })} />
      )}
    </View>
  );
}
