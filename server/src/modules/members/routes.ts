import type { ServerModule } from '../serverModule';
import { memberResource } from './service';

export const membersModule: ServerModule = { resources: { member: memberResource } };
