import type { ServerModule } from '../serverModule';

export const pushModule: ServerModule = {};
