import type { ServerModule } from '../serverModule';
import { indicatorResource, measurementResource } from './service';

export const indicatorsModule: ServerModule = {
  resources: { indicator: indicatorResource, measurement: measurementResource },
};
