import type { Initiative } from '@throughline/domain/entities';
import {
  assertMeasurementDate,
  assertSpendIndicatorChanges,
  deriveSpendIndicatorFields,
  evaluateIndicator,
} from '@throughline/domain/indicators';
import { sql } from 'kysely';
import { getRecord, updateRows } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import type { TenantContext } from '../../services';
import { refreshInitiativeSummaries } from '../initiatives/repository';
import { findLatestValue } from './repository';

/** Makes the spend indicator's target follow the budget, and `actual_spend` follow the spend indicator. */
export async function refreshSpend(context: TenantContext, initiative: Initiative): Promise<void> {
  if (initiative.spend_indicator_id) {
    const indicator = await getRecord(context, 'indicator', initiative.spend_indicator_id);
    await updateRows(
      context,
      'indicator',
      { id: indicator.id },
      deriveSpendIndicatorFields(indicator, initiative),
    );
  }
  await refreshInitiativeSummaries(context, [initiative.id]);
}

/** Spend is compared with the budget, which is always in the organisation's currency. */
export async function updateSpendUnits(context: TenantContext, currency: string): Promise<void> {
  const isOutdated = sql<boolean>`unit <> ${currency} and id in (select spend_indicator_id from initiatives)`;
  await updateRows(context, 'indicator', isOutdated, { unit: currency });
}

export const indicatorResource: Resource<'indicator'> = {
  async prepareWrite(context, { record, input }) {
    assertSpendIndicatorChanges(record, input, await getRecord(context, 'initiative', record.initiative_id));
    return evaluateIndicator(record);
  },
  afterWrite: (context, { record }) => refreshInitiativeSummaries(context, [record.initiative_id]),
};

export const measurementResource: Resource<'measurement'> = {
  async prepareWrite({ currentDate }, { record, hasChanged }) {
    if (hasChanged('measured_on')) assertMeasurementDate(record.measured_on, currentDate);
  },
  async afterWrite(context, { record: { indicator_id: id, initiative_id: initiativeId } }) {
    const latest = await findLatestValue(context, id);
    const evaluation = evaluateIndicator({ ...(await getRecord(context, 'indicator', id)), ...latest });
    await updateRows(context, 'indicator', { id }, { ...latest, ...evaluation });
    await refreshInitiativeSummaries(context, [initiativeId]);
  },
};
