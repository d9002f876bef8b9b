import type { ServerModule } from '../serverModule';
import { checkPushReceiptsJob, sendPushJob } from './jobs';

export const pushModule: ServerModule = { jobs: [sendPushJob, checkPushReceiptsJob] };
