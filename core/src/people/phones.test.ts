import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, it } from 'vitest';
import { displayPhone, toE164 } from './phones';

it.each([
  ['5551234567', 'US', '+15551234567'],
  [' 1 (202) 555-0123 ', 'US', '+12025550123'],
  ['+44 7400 123456', 'US', '+447400123456'],
  ['07400 123456', 'GB', '+447400123456'],
])('reads “%s” in %s as %s', (typed, region, stored) => {
  expect(toE164(typed, region)).toBe(stored);
});

it.each(['555-1234', '0000000000', '1234567890', '202-555-0123 x12', 'mom 2025550123', ''])(
  'refuses “%s”',
  (typed) => expect(toE164(typed, 'US')).toBeNull(),
);

it.each([
  ['+12025550123', 'US', '(202) 555-0123'],
  ['+15551234567', 'US', '(555) 123-4567'],
  ['+14165550123', 'US', '(416) 555-0123'],
  ['+447400123456', 'US', '+44 7400 123456'],
  ['+447400123456', 'GB', '07400 123456'],
  ['+12025550123', 'GB', '+1 202 555 0123'],
])('writes %s in %s as %s', (stored, region, shown) => {
  expect(displayPhone(stored, region)).toBe(shown);
});

it('writes each region’s mobile number so that a form saves it unchanged, at home and abroad', () => {
  for (const country of getCountries()) {
    const stored = getExampleNumber(country, examples)!.number;
    for (const region of [country, 'US', 'CA', 'JM'])
      expect(toE164(displayPhone(stored, region), region)).toBe(stored);
  }
});
