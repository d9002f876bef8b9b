import { type ReactNode, useState } from 'react';
import { ChangePasswordSheet } from '../../components/Account/ChangePasswordSheet';
import { ConnectionNotice } from '../../components/Account/ConnectionNotice';
import { DisplayNameSheet } from '../../components/Account/DisplayNameSheet';
import { MemberCard } from '../../components/Account/MemberCard';
import { Button, PropertyRow, Row, RowGroup, Section } from '../../components/Common';
import { Header, Screen, ScrollContent } from '../../components/Layout';
import { PushPermissionRow } from '../../components/Notifications/PushPermissionRow';
import { useEntity } from '../../hooks/useEntities';
import { useCurrentMember, useOrganisation } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';

export function ProfileScreen(): ReactNode {
  const member = useCurrentMember();
  const organisation = useOrganisation();
  const unit = useEntity('org_unit', member.org_unit_id);
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  return (
    <Screen header={<Header title="Profile" />}>
      <ScrollContent>
        <ConnectionNotice />
        <MemberCard member={member} />
        <RowGroup>
          <PropertyRow icon="domain" label="Organisation" value={organisation.name} />
          {unit && <PropertyRow icon="file-tree-outline" label="Org unit" value={unit.name} />}
        </RowGroup>
        <Section title="Settings">
          <RowGroup>
            <Row
              icon="account-edit-outline"
              iconColor="secondary"
              title="Change name"
              onPress={() => setOpenSheet('name')}
            />
            <Row
              icon="lock-outline"
              iconColor="secondary"
              title="Change password"
              onPress={() => setOpenSheet('password')}
            />
            <PushPermissionRow />
          </RowGroup>
        </Section>
        <Button variant="danger" icon="logout" label="Sign out" onPress={signOut} />
      </ScrollContent>
      {openSheet === 'name' && <DisplayNameSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'password' && <ChangePasswordSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
