import type { Initiative } from '@throughline/domain/entities';
import {
  burnUpSchema,
  deletionSummarySchema,
  memberHoursSchema,
  statusChangesSchema,
} from '@throughline/domain/initiativeReports';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { idParamsSchema, registerReadRoute } from '../../http/routes';
import { getRecord } from '../../resources/repository';
import type { MemberContext } from '../../services';
import type { ServerModule } from '../serverModule';
import { getBurnUp, getDeletionSummary, getMemberHours } from './reports';
import { initiativeResource } from './service';
import { getStatusChanges } from './statusChanges';

function registerReportRoute<Report>(
  app: FastifyInstance,
  options: { url: string; summary: string; response: z.ZodType<Report> },
  getReport: (context: MemberContext, initiative: Initiative) => Promise<Report>,
): void {
  registerReadRoute(app, { ...options, params: idParamsSchema }, async (context, { params }) =>
    getReport(context, await getRecord(context, 'initiative', params.id)),
  );
}

export const initiativesModule: ServerModule = {
  resources: { initiative: initiativeResource },
  registerRoutes(app) {
    registerReportRoute(
      app,
      {
        url: '/initiatives/:id/burn-up',
        summary: 'Count all and done tasks by date',
        response: burnUpSchema,
      },
      getBurnUp,
    );
    registerReportRoute(
      app,
      {
        url: '/initiatives/:id/member-hours',
        summary: 'Total logged and estimated hours per member, for the owner and admins',
        response: memberHoursSchema,
      },
      getMemberHours,
    );
    registerReportRoute(
      app,
      {
        url: '/initiatives/:id/status-changes',
        summary: 'Summarise what changed since the last status update',
        response: statusChangesSchema,
      },
      getStatusChanges,
    );
    registerReportRoute(
      app,
      {
        url: '/initiatives/:id/deletion-summary',
        summary: 'Count what a deletion would remove, for the owner and admins',
        response: deletionSummarySchema,
      },
      getDeletionSummary,
    );
  },
};
