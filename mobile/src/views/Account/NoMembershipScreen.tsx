import type { ReactNode } from 'react';
import { BrandPage } from '../../components/Account/BrandPage';
import { Button } from '../../components/Common';
import { useAppSelector, useSession } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import type { ScreenProps } from '../../navigation/routes';

/** Also shown while the membership of a stored sign-in is unknown. */
export function NoMembershipScreen({ navigation }: ScreenProps<'NoMembership'>): ReactNode {
  const session = useSession();
  const signOut = useSignOut();
  const email = useAppSelector((state) => state.session.account?.user.email);
  return (
    <BrandPage
      title={email ? 'Ask your administrator for an invitation' : 'Loading your workspace'}
      subtitle={
        email
          ? `${email} is not an active member of any organisation.`
          : 'This needs a connection to the server.'
      }
    >
      {email ? (
        <Button
          variant="light"
          label="I have an invitation code"
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
      ) : null}
      <Button variant="outline" label="Try again" onPress={() => session.synchronizeState()} />
      <Button variant="text" label="Sign out" onPress={signOut} />
    </BrandPage>
  );
}
