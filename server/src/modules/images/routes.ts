import { z } from 'zod';
import { FileResponse, idParamsSchema, registerReadRoute, registerWriteRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { IMAGE_CONTENT_TYPE } from './encoding';
import { getImageContent } from './repository';
import { deleteUnattachedImagesJob, storeImage } from './service';

export const imagesModule: ServerModule = {
  jobs: [deleteUnattachedImagesJob],
  registerRoutes(app) {
    registerWriteRoute(
      app,
      {
        method: 'POST',
        url: '/images',
        summary: 'Upload a JPEG, PNG or WebP image for a post',
        isMultipart: true,
        body: z.object({
          file: z.instanceof(Buffer, { error: 'Choose an image' }).meta({ type: 'string', format: 'binary' }),
        }),
        response: z.strictObject({ image_path: z.string() }),
        statusCode: 201,
      },
      (context, { body }) => storeImage(context, body.file),
    );
    registerReadRoute(
      app,
      { url: '/images/:id', summary: 'Download an image', params: idParamsSchema },
      async ({ db }, { params }) =>
        new FileResponse(await getImageContent(db, params.id), IMAGE_CONTENT_TYPE),
    );
  },
};
