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

/** "Chicago (Central Time)". */
export function zoneName(zone: string): string {
  const city = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const name = (timeZones as Record<string, string | undefined>)[zone];
  return name ? t('accounts.fields.timeZoneOption', { city, name }) : city;
}

/** Every zone, led by the one in use, which may go by a name that the list lacks. */
export function timeZonesFrom(current: string): Place[] {
  const zones = new Set([current, ...Object.keys(timeZones)]);
  return [...zones].map((value) => ({ value, label: zoneName(value) }));
}

export function devicePlace(): { timeZone: string; region: string } {
  const region = getLocales()[0]?.regionCode;
  return {
    timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
    region: region && isRegion(region) ? region : 'US',
  };
}
