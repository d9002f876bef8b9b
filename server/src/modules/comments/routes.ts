import type { ServerModule } from '../serverModule';
import { commentResource } from './service';

export const commentsModule: ServerModule = { resources: { comment: commentResource } };
