import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useState } from 'react';
import { ConfirmProvider } from '../components/Layout/ConfirmProvider';
import { ToastHost } from '../components/Layout/ToastHost';
import { useAppSelector } from '../hooks/useSession';
import type { RootState } from '../store';
import { navigationTheme } from '../theme/libraryThemes';
import { noMembershipScreens, signedOutScreens } from '../views/Account/screens';
import { createLinking } from './linking';
import type { ScreenDefinition, StackParams } from './routes';
import { memberScreens } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

/** From iOS 26 a swipe anywhere would go back, and compete with panning a photo, a chart or the Board. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SCREENS_BY_ACCESS = {
  signedOut: signedOutScreens,
  noMembership: noMembershipScreens,
  member: [{ name: 'Tabs', path: '', component: Tabs }, ...memberScreens],
} satisfies Record<string, ScreenDefinition[]>;

function selectAccess({ session }: RootState): keyof typeof SCREENS_BY_ACCESS {
  if (session.status !== 'signed_in') return 'signedOut';
  return session.account?.member ? 'member' : 'noMembership';
}

export function RootNavigator(): ReactNode {
  const access = useAppSelector(selectAccess);
  const screens = SCREENS_BY_ACCESS[access];
  // The link that launched the app waits for a sign-in, and must not open again after a sign-out.
  const [isLaunchLinkUsed, setIsLaunchLinkUsed] = useState(false);
  // The key ends every open screen, sheet, dialog and toast together with the access that they needed.
  return (
    <NavigationContainer
      key={access}
      theme={navigationTheme}
      linking={{ ...createLinking(screens), ...(isLaunchLinkUsed && { getInitialURL: () => null }) }}
      onReady={() => access === 'member' && setIsLaunchLinkUsed(true)}
      documentTitle={{ enabled: false }}
    >
      <ToastHost>
        <ConfirmProvider>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {screens.map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component as ComponentType} />
            ))}
          </Stack.Navigator>
        </ConfirmProvider>
      </ToastHost>
    </NavigationContainer>
  );
}
