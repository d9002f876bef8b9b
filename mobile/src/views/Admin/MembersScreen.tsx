import { formatNumber } from '@throughline/domain/format';
import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { ConnectionNotice } from '../../components/Account/ConnectionNotice';
import { InvitationList } from '../../components/Admin/InvitationList';
import { MemberList } from '../../components/Admin/MemberList';
import { Fab, SearchInput, Segments, Stack } from '../../components/Common';
import { Header, Screen, usePagePadding } from '../../components/Layout';
import { useEntities } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import type { ScreenProps } from '../../navigation/routes';
import { createOptions } from '../../utils/options';

function appendCount(label: string, records: readonly unknown[]): string {
  return records.length > 0 ? `${label} ${formatNumber(records.length)}` : label;
}

export function MembersScreen({ navigation, route }: ScreenProps<'Members'>): ReactNode {
  const segment = route.params?.segment ?? 'active';
  const [query, setQuery] = useState('');
  const pagePadding = usePagePadding();
  const invitations = useScope('invitation');
  const [activeMembers, deactivatedMembers] = partition(useEntities('member'), ({ active }) => active);
  const segmentOptions = createOptions({
    active: appendCount('Active', activeMembers),
    invited: appendCount('Invited', invitations.records),
    deactivated: appendCount('Deactivated', deactivatedMembers),
  });
  return (
    <Screen header={<Header title="Members" />} avoidsKeyboard>
      <Stack gap={12} style={{ paddingHorizontal: pagePadding, paddingTop: 12 }}>
        <ConnectionNotice />
        <Segments
          label="Members"
          options={segmentOptions}
          value={segment}
          onChange={(newSegment) => navigation.setParams({ segment: newSegment })}
        />
        <SearchInput
          label="Search members"
          fillColor="surface"
          autoCapitalize="none"
          value={query}
          onChangeText={setQuery}
        />
      </Stack>
      {segment === 'invited' ? (
        <InvitationList scope={invitations} query={query} />
      ) : (
        <MemberList key={segment} isActive={segment !== 'deactivated'} query={query} />
      )}
      <Fab label="Invite people" onPress={() => navigation.navigate('Invite')} />
    </Screen>
  );
}
