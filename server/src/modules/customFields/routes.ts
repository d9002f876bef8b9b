import type { ServerModule } from '../serverModule';
import { customFieldResource } from './service';

export const customFieldsModule: ServerModule = { resources: { custom_field: customFieldResource } };
