import { signInSchema } from '@throughline/domain/accounts';
import type { ReactNode } from 'react';
import { BrandPage } from '../../components/Account/BrandPage';
import { Button, Stack } from '../../components/Common';
import { EmailField, FormError, PasswordField } from '../../components/Form';
import { useSyncEngine } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const engine = useSyncEngine();
  const { control, submitForm, setFocus, getValues } = useZodForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => engine.signIn('/auth/signin', credentials),
  });
  return (
    <BrandPage title="Throughline" subtitle="From decision to done">
      <EmailField
        control={control}
        name="email"
        label="Work e-mail"
        placeholder="Work e-mail"
        isLabelHidden
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        placeholder="Password"
        isLabelHidden
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      <Button variant="light" label="Sign in" onPress={submitForm} />
      <Stack gap={32}>
        <Button
          variant="text"
          isCompact
          label="Forgot your password?"
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
        <Button
          variant="outline"
          label="I have an invitation code"
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
      </Stack>
    </BrandPage>
  );
}
