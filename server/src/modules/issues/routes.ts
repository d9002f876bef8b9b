import type { ServerModule } from '../serverModule';
import { issueResource } from './service';

export const issuesModule: ServerModule = { resources: { issue: issueResource } };
