import { refreshInitiativeSummaries } from '../initiatives/repository';
import type { ServerModule } from '../serverModule';

export const issuesModule: ServerModule = {
  resources: {
    issue: {
      afterWrite: (context, { record }) => refreshInitiativeSummaries(context, [record.initiative_id]),
    },
  },
};
