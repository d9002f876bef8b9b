import type { ServerModule } from '../serverModule';

export const postsModule: ServerModule = {};
