import type { Member } from '@throughline/domain/entities';
import { assertOtherAdminExists } from '@throughline/domain/members';
import type { ReactNode } from 'react';
import { useEntities } from '../../hooks/useEntities';
import { showToast } from '../../utils/toast';
import { mapToFieldErrors } from '../Account/fieldErrors';
import { Button } from '../Common';
import { useAdminWrites } from './useAdminWrites';

const throwReactivationError = mapToFieldErrors({
  already_exists: {
    active: 'This person has joined another organisation, which must deactivate them first.',
  },
});

export function MemberAccessButton({
  member,
  onDeactivate,
}: {
  member: Member;
  onDeactivate(): void;
}): ReactNode {
  const writes = useAdminWrites();
  const members = useEntities('member');

  function startDeactivation(): void {
    assertOtherAdminExists(members, member.id);
    onDeactivate();
  }

  async function reactivateMember(): Promise<void> {
    await writes.updateRecord('member', member.id, { active: true }).catch(throwReactivationError);
    showToast(`${member.display_name} has access again`, { tone: 'success' });
  }

  return member.active ? (
    <Button
      variant="danger"
      icon="account-off-outline"
      label="Deactivate member"
      onPress={startDeactivation}
    />
  ) : (
    <Button icon="account-check-outline" label="Reactivate member" onPress={reactivateMember} />
  );
}
