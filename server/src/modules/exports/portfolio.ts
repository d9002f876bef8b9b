import {
  type CustomField,
  HEALTH_LEVELS,
  type Initiative,
  INITIATIVE_STATUSES,
  type OrgUnit,
} from '@throughline/domain/entities';
import { customValuesSchema, idSchema } from '@throughline/domain/fields';
import { createJsonTextSchema } from '@throughline/domain/jsonText';
import { filterInitiatives, type PortfolioFilters, sortInitiatives } from '@throughline/domain/portfolio';
import { z } from 'zod';
import { assertReferencesExist } from '../../resources/references';
import { findRecords } from '../../resources/repository';
import type { MemberContext } from '../../services';
import { findVisibleCustomFields } from '../imports/repository';

export const portfolioQuerySchema = z
  .object({
    org_unit_id: idSchema,
    status: z.enum(INITIATIVE_STATUSES),
    owner_id: idSchema,
    health: z.enum(HEALTH_LEVELS),
    custom: createJsonTextSchema(customValuesSchema).describe('JSON: required values by custom field id'),
  })
  .partial();

/** Returns the initiatives that the Portfolio screen lists under `filters`, in the same order. */
export async function loadPortfolio(
  context: MemberContext,
  filters: PortfolioFilters,
): Promise<{ initiatives: Initiative[]; units: OrgUnit[]; customFields: CustomField[] }> {
  await assertReferencesExist(context, 'initiative', { ...filters });
  const units = await findRecords(context, 'org_unit', {});
  const customFields = await findVisibleCustomFields(context, 'initiative');
  const initiatives = filterInitiatives(await findRecords(context, 'initiative', {}), filters, {
    units,
    customFields,
  });
  return { initiatives: sortInitiatives(initiatives), units, customFields };
}
