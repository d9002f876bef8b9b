import { formatCount, formatNumber, joinDetails } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { OrganisationCard } from '../../components/Admin/OrganisationCard';
import { formatTimeZone } from '../../components/Admin/organisationOptions';
import { Button, QueryFallback, Row, RowGroup, Text } from '../../components/Common';
import { Header, Screen, ScrollContent } from '../../components/Layout';
import { useEntities } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { useOrganisation } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactNode {
  const organisation = useOrganisation();
  const members = useScope('member');
  const activeMembers = members.records.filter(({ active }) => active);
  const invitationCount = useScope('invitation').records.length;
  const unitCount = useEntities('org_unit').length;
  const fieldCount = useEntities('custom_field').filter(({ archived }) => !archived).length;
  const memberCounts = [
    `${formatNumber(activeMembers.length)} active`,
    invitationCount > 0 && `${formatNumber(invitationCount)} invited`,
  ];
  return (
    <Screen header={<Header title="Admin" />}>
      <ScrollContent>
        <QueryFallback status={members}>
          <OrganisationCard activeMembers={activeMembers} />
          <Button
            icon="account-plus-outline"
            label="Invite people"
            onPress={() => navigation.navigate('Invite')}
          />
          <RowGroup>
            <Row
              icon="account-multiple-outline"
              iconColor="secondary"
              title="Members"
              subtitle={joinDetails(memberCounts)}
              onPress={() => navigation.navigate('Members')}
            />
            <Row
              icon="file-tree-outline"
              iconColor="secondary"
              title="Org units"
              subtitle={unitCount > 0 ? formatCount(unitCount, 'unit') : 'Add your divisions and teams'}
              onPress={() => navigation.navigate('OrgUnits')}
            />
            <Row
              icon="tag-outline"
              iconColor="secondary"
              title="Custom fields"
              subtitle={fieldCount > 0 ? formatCount(fieldCount, 'field') : 'Record what your company tracks'}
              onPress={() => navigation.navigate('CustomFields')}
            />
            <Row
              icon="domain"
              iconColor="secondary"
              title="Organisation"
              subtitle={`${formatTimeZone(organisation.time_zone)} · ${organisation.currency}`}
              onPress={() => navigation.navigate('Organisation')}
            />
          </RowGroup>
          <Text size={12} color="textMuted" align="center">
            Changes here need a connection.
          </Text>
        </QueryFallback>
      </ScrollContent>
    </Screen>
  );
}
