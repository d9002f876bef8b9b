import type { ServerModule } from '../serverModule';

export const customFieldsModule: ServerModule = { resources: { custom_field: { lockMode: 'exclusive' } } };
