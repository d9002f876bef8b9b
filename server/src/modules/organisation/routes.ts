import { writeMetadataSchema } from '@throughline/domain/conflicts';
import { organisationSchema, organisationSettingsSchema } from '@throughline/domain/entities';
import { assertRole } from '@throughline/domain/permissions';
import { omit } from 'es-toolkit';
import { registerWriteRoute } from '../../http/routes';
import type { ServerModule } from '../serverModule';
import { emitOrganisation, emitOrganisationJob, updateOrganisation } from './service';

export const organisationModule: ServerModule = {
  jobs: [emitOrganisationJob],
  registerRoutes(app) {
    registerWriteRoute(
      app,
      {
        method: 'PATCH',
        url: '/organisation',
        summary: "Update the organisation's settings",
        body: organisationSettingsSchema.partial().extend(writeMetadataSchema.shape),
        response: organisationSchema,
        lockMode: 'exclusive',
      },
      async (context, { body }) => {
        assertRole(context.actor, 'admin');
        await updateOrganisation(
          context.db,
          context.organisation.id,
          omit(body, ['base_version']),
          context.services.clock.now(),
        );
        return emitOrganisation(context);
      },
    );
  },
};
