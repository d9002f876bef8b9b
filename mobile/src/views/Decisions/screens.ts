import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    DecisionDetail: { decisionId: string };
    DecisionEditor: { decisionId?: string } | undefined;
  }
}

export const decisionsScreens: ScreenDefinition[] = [];
