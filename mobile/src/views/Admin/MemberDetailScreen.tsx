import type { Member } from '@throughline/domain/entities';
import { type ReactNode, useState } from 'react';
import { ConnectionNotice } from '../../components/Account/ConnectionNotice';
import { MemberCard } from '../../components/Account/MemberCard';
import { MemberAccessButton } from '../../components/Admin/MemberAccessButton';
import { MemberProperties } from '../../components/Admin/MemberProperties';
import { OpenWorkSection } from '../../components/Admin/OpenWorkSection';
import { ReassignmentSheet } from '../../components/Admin/ReassignmentSheet';
import { useOpenWork } from '../../components/Admin/useOpenWork';
import { Header, RecordScreen, Screen, ScrollContent } from '../../components/Layout';
import type { ScreenProps } from '../../navigation/routes';

function MemberDetail({ member }: { member: Member }): ReactNode {
  const openWork = useOpenWork(member.id);
  const [openSheet, setOpenSheet] = useState<'reassignment' | 'deactivation' | null>(null);
  return (
    <Screen header={<Header title="Member" />}>
      <ScrollContent>
        <ConnectionNotice />
        <MemberCard member={member} />
        <MemberProperties member={member} />
        <OpenWorkSection
          memberId={member.id}
          openWork={openWork}
          onReassign={() => setOpenSheet('reassignment')}
        />
        <MemberAccessButton member={member} onDeactivate={() => setOpenSheet('deactivation')} />
      </ScrollContent>
      {openSheet && (
        <ReassignmentSheet
          member={member}
          openWork={openWork}
          isDeactivation={openSheet === 'deactivation'}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>): ReactNode {
  return (
    <RecordScreen entityName="member" id={route.params.memberId}>
      {(member) => <MemberDetail member={member} />}
    </RecordScreen>
  );
}
