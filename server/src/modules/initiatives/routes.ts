import type { ServerModule } from '../serverModule';
import { initiativeResource } from './service';

export const initiativesModule: ServerModule = { resources: { initiative: initiativeResource } };
