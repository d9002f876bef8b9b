import { acceptInvitationSchema } from '@throughline/domain/accounts';
import { MIN_PASSWORD_LENGTH } from '@throughline/domain/limits';
import { type ReactNode, useEffect } from 'react';
import { BrandPage } from '../../components/Account/BrandPage';
import { mapToFieldErrors } from '../../components/Account/fieldErrors';
import { Button } from '../../components/Common';
import { FormError, PasswordField, TextField } from '../../components/Form';
import { useSyncEngine } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/routes';

const throwFieldError = mapToFieldErrors({
  invalid_token: {
    code: 'This code is wrong, expired or already used. Ask your administrator for a new one.',
  },
  invalid_credentials: { password: 'You already have an account. Enter its current password.' },
  already_exists: { code: 'Your account is already a member of another organisation.' },
});

export function AcceptInvitationScreen({ navigation, route }: ScreenProps<'AcceptInvitation'>): ReactNode {
  const engine = useSyncEngine();
  const linkedCode = route.params?.code ?? '';
  const { control, submitForm, setValue } = useZodForm({
    schema: acceptInvitationSchema,
    defaultValues: { code: linkedCode, display_name: '', password: '' },
    onSubmit: (values) => engine.signIn('/auth/accept-invitation', values).catch(throwFieldError),
  });
  // The link can arrive while this screen is already open.
  useEffect(() => setValue('code', linkedCode), [setValue, linkedCode]);
  return (
    <BrandPage title="Join your company" subtitle="Enter the code from your invitation.">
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
