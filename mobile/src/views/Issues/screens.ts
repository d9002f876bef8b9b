import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Issues: { initiativeId?: string; ownerId?: string } | undefined;
    IssueDetail: { issueId: string };
    IssueEditor: { issueId?: string; initiativeId?: string; taskId?: string } | undefined;
  }
}

export const issuesScreens: ScreenDefinition[] = [];
