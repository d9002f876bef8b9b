import type { ScreenDefinition } from '../../navigation/routes';
import { PhotoViewerScreen } from './PhotoViewerScreen';
import { PostDetailScreen } from './PostDetailScreen';
import { PostEditorScreen } from './PostEditorScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    PostDetail: { postId: string };
    PostEditor: { postId?: string; initiativeId?: string; initialField?: 'photo' } | undefined;
    PhotoViewer: { postId: string };
  }
}

export const feedScreens: ScreenDefinition[] = [
  { name: 'PostDetail', path: 'posts/:postId', component: PostDetailScreen },
  { name: 'PostEditor', path: 'post-editor', component: PostEditorScreen },
  { name: 'PhotoViewer', path: 'posts/:postId/photo', component: PhotoViewerScreen },
];
