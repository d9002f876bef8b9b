import { writeMetadataSchema } from '@throughline/domain/conflicts';
import { type EntityName, getEntityDefinition } from '@throughline/domain/entities';
import { assertRole } from '@throughline/domain/permissions';
import { mapValues } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { createPageSchema, type PageQuery, pageQuerySchema } from '../http/pagination';
import { idParamsSchema, registerReadRoute, registerWriteRoute } from '../http/routes';
import { findPage, getRecord } from './repository';
import { getResource } from './resource';
import { createRecord, deleteRecord, updateRecord } from './service';

/** Registers the list, get, create, update and delete routes that the entity's definition allows. */
export function registerResourceRoutes(app: FastifyInstance, entityName: EntityName): void {
  const { path, schema, createSchema, updateSchema, filters, actions, audience } =
    getEntityDefinition(entityName);
  const { lockMode, resolveFilter } = getResource(app.services.resources, entityName);
  const response: z.ZodType = schema;
  const itemRoute = { url: `${path}/:id`, params: idParamsSchema };
  const listQuerySchema = pageQuerySchema.extend(
    mapValues(filters, (filter) => filter.schema.optional()),
  ) as unknown as z.ZodType<PageQuery>;

  registerReadRoute(
    app,
    {
      url: path,
      summary: `List ${entityName} records`,
      query: listQuerySchema,
      response: createPageSchema(schema),
    },
    async (context, { query }) => {
      if (audience === 'admins') assertRole(context.actor, 'admin');
      const { cursor, limit, ...filter } = query;
      return findPage(context, entityName, (await resolveFilter?.(context, filter)) ?? filter, {
        cursor,
        limit,
      });
    },
  );
  registerReadRoute(
    app,
    { ...itemRoute, summary: `Get one ${entityName}`, response },
    (context, { params }) => getRecord(context, entityName, params.id),
  );

  if (actions.includes('create')) {
    const body = createSchema.extend(writeMetadataSchema.shape);
    registerWriteRoute(
      app,
      {
        method: 'POST',
        url: path,
        summary: `Create one ${entityName}`,
        body,
        response,
        statusCode: 201,
        lockMode,
      },
      (context, input) => createRecord(context, entityName, input.body),
    );
  }
  if (actions.includes('update')) {
    const body = updateSchema.extend(writeMetadataSchema.shape);
    registerWriteRoute(
      app,
      { ...itemRoute, method: 'PATCH', summary: `Update one ${entityName}`, body, response, lockMode },
      (context, input) => updateRecord(context, entityName, input.params.id, input.body),
    );
  }
  if (actions.includes('delete')) {
    registerWriteRoute(
      app,
      { ...itemRoute, method: 'DELETE', summary: `Delete one ${entityName}`, statusCode: 204, lockMode },
      (context, { params }) => deleteRecord(context, entityName, params.id),
    );
  }
}
