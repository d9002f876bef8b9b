import type { Initiative } from '@throughline/domain/entities';
import {
  assertMeasurementDate,
  assertSpendIndicator,
  deriveIndicatorFields,
  evaluateIndicator,
} from '@throughline/domain/indicators';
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
      deriveIndicatorFields(indicator, initiative),
    );
  }
  await refreshInitiativeSummaries(context, [initiative.id]);
}

export const indicatorResource: Resource<'indicator'> = {
  async prepareWrite(context, { record }) {
    const initiative = await getRecord(context, 'initiative', record.initiative_id);
    if (initiative.spend_indicator_id === record.id) assertSpendIndicator(record, initiative.id);
    return deriveIndicatorFields(record, initiative);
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
