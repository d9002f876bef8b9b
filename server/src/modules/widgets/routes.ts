import type { ServerModule } from '../serverModule';

export const widgetsModule: ServerModule = {};
