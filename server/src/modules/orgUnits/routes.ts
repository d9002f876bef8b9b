import type { ServerModule } from '../serverModule';

export const orgUnitsModule: ServerModule = { resources: { org_unit: { lockMode: 'exclusive' } } };
