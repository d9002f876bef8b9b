import { writeMetadataSchema } from '@throughline/domain/conflicts';
import { registerWriteRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { dueSoonJob } from './dueSoonJob';
import { markAllRead } from './service';

export const notificationsModule: ServerModule = {
  jobs: [dueSoonJob],
  registerRoutes(app) {
    registerWriteRoute(
      app,
      {
        method: 'POST',
        url: '/notifications/mark-all-read',
        summary: "Mark the caller's notifications as read, up to updated_at",
        body: writeMetadataSchema.nullish(),
        statusCode: 204,
      },
      (context, { body }) => markAllRead(context, body?.updated_at),
    );
  },
};
