import { evaluateIndicator } from '@throughline/domain/indicators';
import { getRecord, updateRows } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import type { TenantContext } from '../../services';
import { refreshInitiativeSummaries } from '../initiatives/repository';

async function refreshLatestValue(context: TenantContext, indicatorId: string): Promise<void> {
  const measurement = await context.db
    .selectFrom('measurements')
    .select(['value', 'measured_on'])
    .where('indicator_id', '=', indicatorId)
    .orderBy('measured_on', 'desc')
    .orderBy('sequence_number', 'desc')
    .limit(1)
    .executeTakeFirst();
  const latest = {
    latest_value: measurement?.value ?? null,
    latest_measured_on: measurement?.measured_on ?? null,
  };
  const indicator = await getRecord(context, 'indicator', indicatorId);
  await updateRows(
    context,
    'indicator',
    { id: indicatorId },
    { ...latest, ...evaluateIndicator({ ...indicator, ...latest }) },
  );
}

export const indicatorResource: Resource<'indicator'> = {
  prepareWrite: async (_context, { record }) => evaluateIndicator(record),
  afterWrite: (context, { record }) => refreshInitiativeSummaries(context, [record.initiative_id]),
};

export const measurementResource: Resource<'measurement'> = {
  async afterWrite(context, { record }) {
    await refreshLatestValue(context, record.indicator_id);
    await refreshInitiativeSummaries(context, [record.initiative_id]);
  },
};
