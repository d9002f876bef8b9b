import { useNavigation } from '@react-navigation/native';
import { ROLE_LABELS } from '@throughline/domain/labels';
import { compareText, matchesSearchQuery } from '@throughline/domain/text';
import type { ReactNode } from 'react';
import { useTable } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { RoleBadge } from '../Account/MemberCard';
import { Avatar, EmptyState, GroupItem, Row } from '../Common';
import { List } from '../Layout';

export function MemberList({ isActive, query }: { isActive: boolean; query: string }): ReactNode {
  const navigation = useNavigation();
  const units = useTable('org_unit');
  const scope = useScope('member');
  const items = scope.records
    .filter((member) => member.active === isActive)
    .sort((first, second) => compareText(first.display_name, second.display_name))
    .map((member) => ({ member, unitName: units[member.org_unit_id ?? '']?.name }));
  const matchingItems = items.filter(({ member, unitName }) =>
    matchesSearchQuery(
      [member.display_name, member.email, ROLE_LABELS[member.role], unitName].join(' '),
      query,
    ),
  );
  const emptyState = query ? (
    <EmptyState
      icon="account-search-outline"
      title="Nobody matches"
      message="Search by name, e-mail address, role or org unit."
    />
  ) : (
    <EmptyState
      icon="account-off-outline"
      title="Nobody is deactivated"
      message="When someone leaves, open them under Active to end their access and hand over their work."
    />
  );
  return (
    <List
      data={matchingItems}
      status={scope}
      emptyState={emptyState}
      gap={0}
      hasFab
      keyExtractor={({ member }) => member.id}
      renderItem={({ item: { member, unitName }, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === matchingItems.length - 1}>
          <Row
            leading={<Avatar name={member.display_name} size={36} />}
            title={member.display_name}
            subtitle={unitName ?? member.email}
            trailing={<RoleBadge role={member.role} />}
            onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
          />
        </GroupItem>
      )}
    />
  );
}
