import { requireAdmin } from '../../components/Admin/requireAdmin';
import type { ScreenDefinition } from '../../navigation/routes';
import { AdminScreen } from './AdminScreen';
import { CustomFieldEditorScreen } from './CustomFieldEditorScreen';
import { CustomFieldsScreen } from './CustomFieldsScreen';
import { InviteScreen } from './InviteScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MembersScreen } from './MembersScreen';
import { OrganisationScreen } from './OrganisationScreen';
import { OrgUnitsScreen } from './OrgUnitsScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Admin: undefined;
    Members: { segment?: 'active' | 'invited' | 'deactivated' } | undefined;
    MemberDetail: { memberId: string };
    Invite: undefined;
    OrgUnits: undefined;
    CustomFields: undefined;
    CustomFieldEditor: { fieldId?: string } | undefined;
    Organisation: undefined;
  }
}

export const adminScreens: ScreenDefinition[] = [
  { name: 'Admin', path: 'admin', component: requireAdmin(AdminScreen) },
  { name: 'Members', path: 'members', component: requireAdmin(MembersScreen) },
  { name: 'MemberDetail', path: 'members/:memberId', component: requireAdmin(MemberDetailScreen) },
  { name: 'Invite', path: 'invite', component: requireAdmin(InviteScreen) },
  { name: 'OrgUnits', path: 'org-units', component: requireAdmin(OrgUnitsScreen) },
  { name: 'CustomFields', path: 'custom-fields', component: requireAdmin(CustomFieldsScreen) },
  {
    name: 'CustomFieldEditor',
    path: 'custom-field-editor',
    component: requireAdmin(CustomFieldEditorScreen),
  },
  { name: 'Organisation', path: 'organisation', component: requireAdmin(OrganisationScreen) },
];
