import type { OrganisationOptions } from '@throughline/domain/accounts';
import { type QueryStatus, useReport } from '../../hooks/useQueries';
import { useOrganisation } from '../../hooks/useSession';
import type { Option } from '../../utils/options';

/** "America/New_York" becomes "America / New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').replaceAll('/', ' / ');
}

/** Until the lists have loaded, each holds only the organisation's current value. */
export function useOrganisationOptions(): QueryStatus & { timeZones: Option[]; currencies: Option[] } {
  const { time_zone: timeZone, currency } = useOrganisation();
  const { data, ...status } = useReport<OrganisationOptions>('/organisation/options', {}, []);
  const timeZones = data?.time_zones ?? [{ code: timeZone, name: '' }];
  const currencies = data?.currencies ?? [{ code: currency, name: '' }];
  return {
    ...status,
    timeZones: timeZones.map(({ code, name }) => ({
      value: code,
      label: formatTimeZone(code),
      description: name,
    })),
    currencies: currencies.map(({ code, name }) => ({ value: code, label: code, description: name })),
  };
}
