import { accountScreens } from '../views/Account/screens';
import { adminScreens } from '../views/Admin/screens';
import { boardScreens } from '../views/Board/screens';
import { decisionsScreens } from '../views/Decisions/screens';
import { feedScreens } from '../views/Feed/screens';
import { homeScreens } from '../views/Home/screens';
import { importScreens } from '../views/Import/screens';
import { indicatorsScreens } from '../views/Indicators/screens';
import { initiativeScreens } from '../views/Initiative/screens';
import { issuesScreens } from '../views/Issues/screens';
import { moreScreens } from '../views/More/screens';
import { myTasksScreens } from '../views/MyTasks/screens';
import { notificationsScreens } from '../views/Notifications/screens';
import { portfolioScreens } from '../views/Portfolio/screens';
import { searchScreens } from '../views/Search/screens';
import { taskScreens } from '../views/Task/screens';
import { timesheetScreens } from '../views/Timesheet/screens';
import type { ScreenDefinition } from './routes';

/** The screens of a member, above the tabs. */
export const memberScreens: ScreenDefinition[] = [
  ...accountScreens,
  ...adminScreens,
  ...boardScreens,
  ...decisionsScreens,
  ...feedScreens,
  ...homeScreens,
  ...importScreens,
  ...indicatorsScreens,
  ...initiativeScreens,
  ...issuesScreens,
  ...moreScreens,
  ...myTasksScreens,
  ...notificationsScreens,
  ...portfolioScreens,
  ...searchScreens,
  ...taskScreens,
  ...timesheetScreens,
];
