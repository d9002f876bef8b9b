import type { ServerModule } from '../serverModule';
import { orgUnitResource } from './service';

export const orgUnitsModule: ServerModule = { resources: { org_unit: orgUnitResource } };
