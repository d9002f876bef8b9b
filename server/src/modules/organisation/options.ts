import type { OrganisationOptions } from '@throughline/domain/accounts';
import { once, uniq } from 'es-toolkit';

/** ICU lists these zones under identifiers that the IANA database has replaced. */
const CURRENT_ZONE_IDS: Record<string, string> = {
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

function getTimeZoneName(timeZone: string): string {
  const timeZoneName = timeZone === 'UTC' ? 'long' : 'longGeneric';
  const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName }).formatToParts();
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

export const listOrganisationOptions = once((): OrganisationOptions => {
  const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
  const timeZones = Intl.supportedValuesOf('timeZone').map((id) => CURRENT_ZONE_IDS[id] ?? id);
  return {
    time_zones: uniq(['UTC', ...timeZones.sort()]).map((code) => ({ code, name: getTimeZoneName(code) })),
    currencies: Intl.supportedValuesOf('currency').map((code) => ({
      code,
      name: currencyNames.of(code) ?? code,
    })),
  };
});
