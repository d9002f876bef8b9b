import { changePasswordSchema } from '@throughline/domain/accounts';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import { showToast } from '../../utils/toast';
import { FormSheet, PasswordField } from '../Form';
import { mapToFieldErrors } from './fieldErrors';
import { NewPasswordField } from './NewPasswordField';

const throwFieldError = mapToFieldErrors({
  invalid_credentials: { current_password: 'This is not your current password' },
});

export function ChangePasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const { api } = useSession();
  const form = useZodForm({
    schema: changePasswordSchema,
    defaultValues: { current_password: '', password: '' },
    async onSubmit(data) {
      await api.sendRequest({ method: 'POST', url: '/auth/change-password', data }).catch(throwFieldError);
      showToast('Password changed', { tone: 'success' });
    },
  });
  return (
    <FormSheet title="Change password" form={form} onClose={onClose}>
      <PasswordField
        control={form.control}
        name="current_password"
        label="Current password"
        autoComplete="current-password"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" />
    </FormSheet>
  );
}
