import type { ServerModule } from '../serverModule';

export const commentsModule: ServerModule = {};
