import type { ScreenDefinition } from '../../navigation/routes';
import { IssueDetailScreen } from './IssueDetailScreen';
import { IssueEditorScreen } from './IssueEditorScreen';
import { IssuesScreen } from './IssuesScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Issues: { initiativeId?: string; ownerId?: string } | undefined;
    IssueDetail: { issueId: string };
    IssueEditor: { issueId?: string; initiativeId?: string; taskId?: string } | undefined;
  }
}

export const issuesScreens: ScreenDefinition[] = [
  { name: 'Issues', path: 'issues', component: IssuesScreen },
  { name: 'IssueDetail', path: 'issues/:issueId', component: IssueDetailScreen },
  { name: 'IssueEditor', path: 'issue-editor', component: IssueEditorScreen },
];
