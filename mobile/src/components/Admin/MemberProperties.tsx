import { toLocalCalendarDate } from '@throughline/domain/dates';
import type { Member, Role } from '@throughline/domain/entities';
import { formatDate } from '@throughline/domain/format';
import { ROLE_LABELS } from '@throughline/domain/labels';
import { type ReactNode, useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useEntity } from '../../hooks/useEntities';
import { useOrgUnitOptions } from '../../hooks/useOptions';
import { useCurrentMember } from '../../hooks/useSession';
import { ROLE_OPTIONS } from '../Account/roles';
import { PropertyRow, RowGroup, SelectSheet } from '../Common';
import { useAdminWrites } from './useAdminWrites';

const OWN_DEMOTION_CONFIRMATION = {
  title: 'Give up your admin role?',
  message: 'Only another admin can give it back to you.',
  confirmLabel: 'Change my role',
  isDestructive: true,
};

export function MemberProperties({ member }: { member: Member }): ReactNode {
  const writes = useAdminWrites();
  const confirmAction = useConfirm();
  const isCurrentMember = useCurrentMember().id === member.id;
  const unit = useEntity('org_unit', member.org_unit_id);
  const unitOptions = useOrgUnitOptions();
  const [openSheet, setOpenSheet] = useState<'role' | 'unit' | null>(null);

  async function changeRole(role: Role | null): Promise<void> {
    if (!role || role === member.role) return;
    if (isCurrentMember && !(await confirmAction(OWN_DEMOTION_CONFIRMATION))) return;
    await writes.updateRecord('member', member.id, { role });
  }

  return (
    <>
      <RowGroup>
        <PropertyRow
          icon="shield-account-outline"
          label="Role"
          value={ROLE_LABELS[member.role]}
          valueColor="secondary"
          onPress={() => setOpenSheet('role')}
        />
        <PropertyRow
          icon="file-tree-outline"
          label="Org unit"
          value={unit?.name ?? 'No org unit'}
          valueColor="secondary"
          onPress={() => setOpenSheet('unit')}
        />
        <PropertyRow
          icon="calendar-outline"
          label="Joined"
          value={formatDate(toLocalCalendarDate(new Date(member.created_at)))}
        />
      </RowGroup>
      {openSheet === 'role' && (
        <SelectSheet
          title="Role"
          options={ROLE_OPTIONS}
          value={member.role}
          onSelect={changeRole}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'unit' && (
        <SelectSheet
          title="Org unit"
          options={unitOptions}
          value={member.org_unit_id}
          emptyLabel="No org unit"
          onSelect={(unitId) => writes.updateRecord('member', member.id, { org_unit_id: unitId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
