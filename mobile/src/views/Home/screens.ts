import type { ScreenDefinition } from '../../navigation/routes';
import { HomeEditorScreen } from './HomeEditorScreen';
import { WidgetGalleryScreen } from './WidgetGalleryScreen';

declare module '../../navigation/routes' {
  interface RouteParams {
    HomeEditor: undefined;
    WidgetGallery: undefined;
  }
}

export const homeScreens: ScreenDefinition[] = [
  { name: 'HomeEditor', path: 'home-editor', component: HomeEditorScreen },
  { name: 'WidgetGallery', path: 'widget-gallery', component: WidgetGalleryScreen },
];
