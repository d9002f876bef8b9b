import { requestPasswordResetSchema, resetPasswordSchema } from '@throughline/domain/accounts';
import { type ReactNode, useState } from 'react';
import { BrandPage } from '../../components/Account/BrandPage';
import { mapToFieldErrors } from '../../components/Account/fieldErrors';
import { NewPasswordField } from '../../components/Account/NewPasswordField';
import { Button } from '../../components/Common';
import { EmailField, FormError, TextField } from '../../components/Form';
import { useSyncEngine } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/routes';

const throwFieldError = mapToFieldErrors({
  invalid_token: { code: 'This code is wrong, expired or already used.' },
});

interface RequestStepProps {
  email: string;
  /** `email` is the address for which a code was requested. */
  onContinue(email?: string): void;
  onBack(): void;
}

function RequestStep({ email, onContinue, onBack }: RequestStepProps): ReactNode {
  const engine = useSyncEngine();
  const { control, submitForm } = useZodForm({
    schema: requestPasswordResetSchema,
    defaultValues: { email },
    async onSubmit(values) {
      await engine.sendPublicRequest('/auth/request-password-reset', values);
      onContinue(values.email);
    },
  });
  return (
    <BrandPage title="Reset your password" subtitle="We will e-mail you a code to choose a new one.">
      <EmailField
        control={control}
        name="email"
        label="Work e-mail"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      <Button variant="light" label="Send code" onPress={submitForm} />
      <Button variant="outline" label="I already have a code" onPress={() => onContinue()} />
      <Button variant="text" label="Back" onPress={onBack} />
    </BrandPage>
  );
}

function PasswordStep({ email, onBack }: { email?: string; onBack(): void }): ReactNode {
  const engine = useSyncEngine();
  const { control, submitForm } = useZodForm({
    schema: resetPasswordSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: (values) => engine.signIn('/auth/reset-password', values).catch(throwFieldError),
  });
  return (
    <BrandPage
      title="Check your inbox"
      subtitle={
        email ? `If ${email} has an account, a code is on its way.` : 'Enter the code that we sent you.'
      }
    >
      <TextField
        control={control}
        name="code"
        label="Reset code"
        hint="A code works for one hour. We send at most three in that time."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NewPasswordField control={control} name="password" onSubmitEditing={submitForm} />
      <FormError control={control} />
      <Button variant="light" label="Save and sign in" onPress={submitForm} />
      <Button variant="text" label="Back" onPress={onBack} />
    </BrandPage>
  );
}

export function ResetPasswordScreen({
  navigation,
  route: { params },
}: ScreenProps<'ResetPassword'>): ReactNode {
  const [hasCode, setHasCode] = useState(false);
  const [requestedEmail, setRequestedEmail] = useState<string>();
  if (hasCode) return <PasswordStep email={requestedEmail} onBack={() => setHasCode(false)} />;
  return (
    <RequestStep
      email={requestedEmail ?? params?.email ?? ''}
      onContinue={(email) => {
        setRequestedEmail(email);
        setHasCode(true);
      }}
      onBack={() => navigation.goBack()}
    />
  );
}
