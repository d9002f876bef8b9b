import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    PostDetail: { postId: string };
    PostEditor: { postId?: string; initiativeId?: string } | undefined;
  }
}

export const feedScreens: ScreenDefinition[] = [];
