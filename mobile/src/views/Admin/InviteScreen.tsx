import { INVITATION_LIFETIME_DAYS } from '@throughline/domain/invitations';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ConnectionNotice } from '../../components/Account/ConnectionNotice';
import { ROLE_APPEARANCES, ROLE_OPTIONS } from '../../components/Account/roles';
import { RecipientPreview } from '../../components/Admin/RecipientPreview';
import { useInvitationForm } from '../../components/Admin/useInvitationForm';
import { Notice } from '../../components/Common';
import { EditorScreen, SegmentField, SelectField, TextField } from '../../components/Form';
import { useOrgUnitOptions } from '../../hooks/useOptions';
import type { ScreenProps } from '../../navigation/routes';

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactNode {
  const form = useInvitationForm();
  const { control } = form;
  const [addresses, role] = useWatch({ control, name: ['addresses', 'role'] });
  const unitOptions = useOrgUnitOptions();
  return (
    <EditorScreen
      title="Invite people"
      submitLabel="Send"
      form={form}
      onSaved={() => navigation.popTo('Members', { segment: 'invited' })}
    >
      <ConnectionNotice />
      <TextField
        control={control}
        name="addresses"
        label="E-mail addresses"
        placeholder="ann@company.com, bo@company.com"
        hint="Type them, or paste a list from an e-mail or a spreadsheet."
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        multiline
        style={{ maxHeight: 200 }}
      />
      <SegmentField
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_APPEARANCES[role].description}
      />
      <SelectField
        control={control}
        name="org_unit_id"
        label="Org unit"
        options={unitOptions}
        emptyLabel="No org unit"
      />
      <RecipientPreview addresses={addresses} />
      <Notice
        text={`Each person gets an e-mail with a personal code that works for ${INVITATION_LIFETIME_DAYS} days.`}
      />
    </EditorScreen>
  );
}
