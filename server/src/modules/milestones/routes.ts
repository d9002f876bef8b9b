import { refreshInitiativeSummaries } from '../initiatives/repository';
import type { ServerModule } from '../serverModule';

export const milestonesModule: ServerModule = {
  resources: {
    milestone: {
      afterWrite: (context, { record }) => refreshInitiativeSummaries(context, [record.initiative_id]),
    },
  },
};
