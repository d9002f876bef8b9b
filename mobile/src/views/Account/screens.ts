import type { ScreenDefinition } from '../../navigation/routes';
import { AcceptInvitationScreen } from './AcceptInvitationScreen';
import { NoMembershipScreen } from './NoMembershipScreen';
import { ProfileScreen } from './ProfileScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    SignIn: undefined;
    NoMembership: undefined;
    AcceptInvitation: { code?: string } | undefined;
    ResetPassword: { email?: string } | undefined;
    Profile: undefined;
  }
}

const invitationScreen: ScreenDefinition = {
  name: 'AcceptInvitation',
  path: 'invitation',
  component: AcceptInvitationScreen,
};

export const signedOutScreens: ScreenDefinition[] = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen },
  { name: 'ResetPassword', path: 'reset-password', component: ResetPasswordScreen },
  invitationScreen,
];

export const noMembershipScreens: ScreenDefinition[] = [
  { name: 'NoMembership', path: 'no-membership', component: NoMembershipScreen },
  invitationScreen,
];

export const accountScreens: ScreenDefinition[] = [
  { name: 'Profile', path: 'profile', component: ProfileScreen },
];
