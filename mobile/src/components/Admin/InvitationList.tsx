import { useNavigation } from '@react-navigation/native';
import { toLocalCalendarDate } from '@throughline/domain/dates';
import type { Invitation } from '@throughline/domain/entities';
import { formatDate, joinDetails } from '@throughline/domain/format';
import { ROLE_LABELS } from '@throughline/domain/labels';
import { compareText, matchesSearchQuery } from '@throughline/domain/text';
import { type ReactNode, useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useTable } from '../../hooks/useEntities';
import type { Scope } from '../../hooks/useQueries';
import { useSession } from '../../hooks/useSession';
import { showToast } from '../../utils/toast';
import { ActionSheet, Button, EmptyState, GroupItem, Icon, Row, Text } from '../Common';
import { List } from '../Layout';
import { useAdminWrites } from './useAdminWrites';

function InvitationActions({
  invitation: { id, email },
  onClose,
}: {
  invitation: Invitation;
  onClose(): void;
}): ReactNode {
  const session = useSession();
  const writes = useAdminWrites();
  const confirmAction = useConfirm();

  async function resendInvitation(): Promise<void> {
    await session.sendOnlineWrite({ method: 'POST', url: `/invitations/${id}/resend` });
    showToast(`Sent a new code to ${email}`, { tone: 'success' });
  }

  async function revokeInvitation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Revoke this invitation?',
      message: `The code sent to ${email} will stop working.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) await writes.deleteRecord('invitation', id);
  }

  return (
    <ActionSheet
      title="Invitation"
      subtitle={email}
      onClose={onClose}
      actions={[
        {
          label: 'Resend',
          description: 'A new code replaces the old one',
          icon: 'email-sync-outline',
          onPress: resendInvitation,
        },
        { label: 'Revoke', icon: 'email-remove-outline', isDestructive: true, onPress: revokeInvitation },
      ]}
    />
  );
}

export function InvitationList({ scope, query }: { scope: Scope<Invitation>; query: string }): ReactNode {
  const navigation = useNavigation();
  const units = useTable('org_unit');
  const [openedAt] = useState(() => new Date().toISOString());
  const [selectedInvitation, setSelectedInvitation] = useState<Invitation | null>(null);
  const invitations = scope.records
    .filter(({ email }) => matchesSearchQuery(email, query))
    .sort((first, second) => compareText(first.email, second.email));

  function renderRow(invitation: Invitation): ReactNode {
    const isExpired = invitation.expires_at <= openedAt;
    const details = [
      ROLE_LABELS[invitation.role],
      units[invitation.org_unit_id ?? '']?.name,
      !isExpired && `Expires ${formatDate(toLocalCalendarDate(new Date(invitation.expires_at)), 'day')}`,
    ];
    return (
      <Row
        icon={isExpired ? 'email-alert-outline' : 'email-outline'}
        iconColor={isExpired ? 'warning' : 'secondary'}
        title={invitation.email}
        titleSize={14}
        subtitle={
          <>
            {isExpired && (
              <Text size={12} color="warning">
                {'Expired · '}
              </Text>
            )}
            {joinDetails(details)}
          </>
        }
        trailing={<Icon name="dots-vertical" />}
        onPress={() => setSelectedInvitation(invitation)}
      />
    );
  }

  return (
    <>
      <List
        data={invitations}
        status={scope}
        gap={0}
        hasFab
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === invitations.length - 1}>
            {renderRow(item)}
          </GroupItem>
        )}
        emptyState={
          <EmptyState
            icon="email-plus-outline"
            title={query ? 'No invitation matches' : 'No pending invitations'}
            message="People you invite are listed here until they join."
          >
            <Button label="Invite people" onPress={() => navigation.navigate('Invite')} />
          </EmptyState>
        }
      />
      {selectedInvitation && (
        <InvitationActions invitation={selectedInvitation} onClose={() => setSelectedInvitation(null)} />
      )}
    </>
  );
}
