import type { ServerModule } from '../serverModule';

export const searchModule: ServerModule = {};
