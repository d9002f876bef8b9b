import { postDefinition } from '@throughline/domain/entities';
import { idParamsSchema, registerWriteRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { postResource, setLike } from './service';

const likeRoute = { url: '/posts/:id/like', params: idParamsSchema, response: postDefinition.schema };

export const postsModule: ServerModule = {
  resources: { post: postResource },
  registerRoutes(app) {
    registerWriteRoute(app, { ...likeRoute, method: 'PUT', summary: 'Like a post' }, (context, { params }) =>
      setLike(context, params.id, true),
    );
    registerWriteRoute(
      app,
      { ...likeRoute, method: 'DELETE', summary: "Remove the caller's like from a post" },
      (context, { params }) => setLike(context, params.id, false),
    );
  },
};
