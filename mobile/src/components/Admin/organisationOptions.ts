import type { OrganisationOptions } from '@throughline/domain/accounts';
import { type QueryStatus, useReport } from '../../hooks/useQueries';
import type { Option } from '../../utils/options';

/** "America/New_York" becomes "America / New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').replaceAll('/', ' / ');
}

export function useOrganisationOptions(): QueryStatus & { timeZones: Option[]; currencies: Option[] } {
  const { data, ...status } = useReport<OrganisationOptions>('/organisation/options', {}, []);
  return {
    ...status,
    timeZones: (data?.time_zones ?? []).map(({ code, name }) => ({
      value: code,
      label: formatTimeZone(code),
      description: name,
    })),
    currencies: (data?.currencies ?? []).map(({ code, name }) => ({
      value: code,
      label: `${code} · ${name}`,
    })),
  };
}
