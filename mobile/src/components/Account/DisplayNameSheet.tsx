import { profileChangesSchema } from '@throughline/domain/accounts';
import type { ReactNode } from 'react';
import { useCurrentMember, useSession } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import { FormSheet, TextField } from '../Form';

export function DisplayNameSheet({ onClose }: { onClose(): void }): ReactNode {
  const session = useSession();
  const member = useCurrentMember();
  const form = useZodForm({
    schema: profileChangesSchema,
    defaultValues: { display_name: member.display_name },
    onSubmit: (data) => session.sendOnlineWrite({ method: 'PATCH', url: '/me', data }),
  });
  return (
    <FormSheet title="Change name" form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="display_name"
        label="Your name"
        hint="Colleagues see this name and use it to mention you."
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}
