import { organisationOptionsSchema } from '@throughline/domain/accounts';
import { writeMetadataSchema } from '@throughline/domain/conflicts';
import { organisationSchema, organisationSettingsSchema } from '@throughline/domain/entities';
import { assertRole } from '@throughline/domain/permissions';
import { omit } from 'es-toolkit';
import { registerReadRoute, registerWriteRoute } from '../../http/routes';
import { updateSpendUnits } from '../indicators/service';
import type { ServerModule } from '../serverModule';
import { listOrganisationOptions } from './options';
import { emitOrganisation, emitOrganisationJob, updateOrganisation } from './service';

export const organisationModule: ServerModule = {
  jobs: [emitOrganisationJob],
  registerRoutes(app) {
    registerReadRoute(
      app,
      {
        url: '/organisation/options',
        summary: 'List the time zones and currencies that an organisation can use',
        response: organisationOptionsSchema,
      },
      async () => listOrganisationOptions(),
    );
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
        if (body.currency) await updateSpendUnits(context, body.currency);
        return emitOrganisation(context);
      },
    );
  },
};
