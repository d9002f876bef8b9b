import type { OrganisationOptions } from '@throughline/domain/accounts';
import { uniqBy } from 'es-toolkit';
import { type QueryStatus, useReport } from '../../hooks/useQueries';
import { useOrganisation } from '../../hooks/useSession';
import type { Option } from '../../utils/options';

/** "America/New_York" becomes "America / New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').replaceAll('/', ' / ');
}

/** The operator can set a code that the server does not list, such as the alias `US/Eastern`. */
function includeCode(entries: OrganisationOptions['currencies'], code: string): typeof entries {
  return uniqBy([...entries, { code, name: '' }], (entry) => entry.code);
}

export function useOrganisationOptions(): QueryStatus & { timeZones: Option[]; currencies: Option[] } {
  const { time_zone: timeZone, currency } = useOrganisation();
  const { data, ...status } = useReport<OrganisationOptions>('/organisation/options', {}, []);
  const timeZones = includeCode(data?.time_zones ?? [], timeZone);
  const currencies = includeCode(data?.currencies ?? [], currency);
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
