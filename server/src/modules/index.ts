import { authModule } from './auth/routes';
import { commentsModule } from './comments/routes';
import { customFieldsModule } from './customFields/routes';
import { decisionsModule } from './decisions/routes';
import { exportsModule } from './exports/routes';
import { imagesModule } from './images/routes';
import { importsModule } from './imports/routes';
import { indicatorsModule } from './indicators/routes';
import { initiativesModule } from './initiatives/routes';
import { invitationsModule } from './invitations/routes';
import { issuesModule } from './issues/routes';
import { membersModule } from './members/routes';
import { milestonesModule } from './milestones/routes';
import { notificationsModule } from './notifications/routes';
import { organisationModule } from './organisation/routes';
import { orgUnitsModule } from './orgUnits/routes';
import { postsModule } from './posts/routes';
import { profileModule } from './profile/routes';
import { pushModule } from './push/routes';
import { reportsModule } from './reports/routes';
import { searchModule } from './search/routes';
import type { ServerModule } from './serverModule';
import { systemModule } from './system/routes';
import { tasksModule } from './tasks/routes';
import { timeEntriesModule } from './timeEntries/routes';
import { widgetsModule } from './widgets/routes';

export const serverModules: readonly ServerModule[] = [
  authModule,
  commentsModule,
  customFieldsModule,
  decisionsModule,
  exportsModule,
  imagesModule,
  importsModule,
  indicatorsModule,
  initiativesModule,
  invitationsModule,
  issuesModule,
  membersModule,
  milestonesModule,
  notificationsModule,
  organisationModule,
  orgUnitsModule,
  postsModule,
  profileModule,
  pushModule,
  reportsModule,
  searchModule,
  systemModule,
  tasksModule,
  timeEntriesModule,
  widgetsModule,
];
