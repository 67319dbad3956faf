import {
  type CountryCode,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  PhoneNumber,
} from 'libphonenumber-js';

export function isRegion(code: string): boolean {
  return isSupportedCountry(code);
}

/**
 * A typed number in E.164, or null when it cannot be one. "Possible" is the bar, not "valid": the list
 * of assigned numbers is always behind. An extension is refused because it cannot be texted.
 */
export function toE164(text: string, region: string): string | null {
  const phone = parsePhoneNumberFromString(text.trim(), {
    defaultCountry: region as CountryCode,
    extract: false,
  });
  if (!phone?.isPossible() || phone.ext) return null;
  if (phone.countryCallingCode === '1' && !/^[2-9]\d{9}$/.test(phone.nationalNumber)) return null;
  return phone.number;
}

/** A stored number as people of the region write it. */
export function displayPhone(e164: string, region: string): string {
  // Parsing is six times the work, most of it spent on which of the +1 countries has the number. All write it alike.
  if (/^\+1\d{10}$/.test(e164) && getCountryCallingCode(region as CountryCode) === '1')
    return new PhoneNumber(e164).formatNational();
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  const national = phone.formatNational();
  // A number is written nationally only if it reads back as itself.
  return toE164(national, region) === e164 ? national : phone.formatInternational();
}
