import { acceptInvitationSchema } from '@throughline/domain/accounts';
import { createValidationError } from '@throughline/domain/errors';
import { MIN_PASSWORD_LENGTH } from '@throughline/domain/limits';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/http';
import { BrandPage } from '../../components/Account/BrandPage';
import { Button } from '../../components/Common';
import { FormError, PasswordField, TextField } from '../../components/Form';
import { useSyncEngine } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/routes';

function throwFieldError(error: unknown): never {
  if (hasErrorCode(error, 'invalid_token'))
    throw createValidationError({
      code: 'This code is wrong, expired or already used. Ask your administrator for a new one.',
    });
  if (hasErrorCode(error, 'invalid_credentials'))
    throw createValidationError({ password: 'You already have an account. Enter its current password.' });
  if (hasErrorCode(error, 'already_exists'))
    throw createValidationError({ code: 'Your account is already a member of another organisation.' });
  throw error;
}

export function AcceptInvitationScreen({ navigation, route }: ScreenProps<'AcceptInvitation'>): ReactNode {
  const engine = useSyncEngine();
  const { control, submitForm } = useZodForm({
    schema: acceptInvitationSchema,
    defaultValues: { code: route.params?.code ?? '', display_name: '', password: '' },
    onSubmit: (values) => engine.signIn('/auth/accept-invitation', values).catch(throwFieldError),
  });
  return (
    <BrandPage title="Join your company" subtitle="Enter the code from your invitation e-mail.">
      <TextField
        control={control}
        name="code"
        label="Invitation code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="display_name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. If you already have an account, use its password.`}
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      <Button variant="light" label="Join" onPress={submitForm} />
      <Button variant="text" label="Back" onPress={() => navigation.goBack()} />
    </BrandPage>
  );
}
