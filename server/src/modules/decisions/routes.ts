import type { ServerModule } from '../serverModule';
import { decisionResource } from './service';

export const decisionsModule: ServerModule = { resources: { decision: decisionResource } };
