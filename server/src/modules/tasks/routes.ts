import { writeMetadataSchema } from '@throughline/domain/conflicts';
import { checklistItemSchema, newChecklistItemSchema, taskDefinition } from '@throughline/domain/entities';
import { idSchema } from '@throughline/domain/fields';
import { idParamsSchema, registerWriteRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { addChecklistItem, updateChecklistItem } from './checklist';
import { taskResource } from './service';

const itemRoute = {
  url: '/tasks/:id/checklist/:item_id',
  params: idParamsSchema.extend({ item_id: idSchema }),
};

export const tasksModule: ServerModule = {
  resources: { task: taskResource },
  registerRoutes(app) {
    registerWriteRoute(
      app,
      {
        method: 'POST',
        url: '/tasks/:id/checklist',
        summary: 'Add a checklist item',
        params: idParamsSchema,
        body: newChecklistItemSchema.extend(writeMetadataSchema.shape),
        response: taskDefinition.schema,
        statusCode: 201,
      },
      (context, { params, body }) => addChecklistItem(context, params.id, body),
    );
    registerWriteRoute(
      app,
      {
        ...itemRoute,
        method: 'PATCH',
        summary: 'Update a checklist item',
        body: checklistItemSchema.omit({ id: true }).partial().extend(writeMetadataSchema.shape),
        response: taskDefinition.schema,
      },
      (context, { params, body }) => updateChecklistItem(context, params.id, params.item_id, body),
    );
    registerWriteRoute(
      app,
      { ...itemRoute, method: 'DELETE', summary: 'Remove a checklist item', statusCode: 204 },
      async (context, { params }) => {
        await updateChecklistItem(context, params.id, params.item_id, null);
      },
    );
  },
};
