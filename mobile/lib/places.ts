import { isRegion } from '@ymd/core/people/phones';
import { getCalendars, getLocales } from 'expo-localization';
import regions from '@/locales/en/regions.json';
import timeZones from '@/locales/en/timeZones.json';
import { t } from './i18n';

// Hermes can neither list time zones nor name countries, so both lists are data, from Unicode's CLDR.

interface Place {
  value: string;
  label: string;
}

export const REGIONS: Place[] = Object.entries(regions).map(([value, label]) => ({ value, label }));

function zoneOption(value: string, name?: string): Place {
  const city = value.slice(value.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return { value, label: name ? t('accounts.fields.timeZoneOption', { city, name }) : city };
}

/** Every zone, led by the one in use, which may go by a name that the list lacks. */
export function timeZonesFrom(current: string): Place[] {
  const names: Record<string, string | undefined> = { [current]: undefined, ...timeZones };
  return Object.entries(names).map(([zone, name]) => zoneOption(zone, name));
}

export function devicePlace(): { timeZone: string; region: string } {
  const region = getLocales()[0]?.regionCode;
  return {
    timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
    region: region && isRegion(region) ? region : 'US',
  };
}
