import type { Indicator } from '@throughline/domain/entities';
import type { TenantContext } from '../../services';

/** The latest measurement has the greatest `measured_on`; on a tie, it is the one entered last. */
export async function findLatestValue(
  { db }: TenantContext,
  indicatorId: string,
): Promise<Pick<Indicator, 'latest_value' | 'latest_measured_on'>> {
  const latest = await db
    .selectFrom('measurements')
    .select(['value as latest_value', 'measured_on as latest_measured_on'])
    .where('indicator_id', '=', indicatorId)
    .orderBy('measured_on', 'desc')
    .orderBy('sequence_number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ?? { latest_value: null, latest_measured_on: null };
}
