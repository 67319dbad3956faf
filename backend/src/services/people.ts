import { parseOrRefuse } from '@ymd/core/contract/refusal';
import { birthDateBy, phoneIn } from '@ymd/core/contract/values';
import type { Store } from '../db/store';

/** Checks what only the ministry's region and date can judge, and gives the fields with the phone in E.164. */
export function localised<Fields extends { phone?: string | null; birthDate?: string | null }>(
  store: Store,
  fields: Fields,
): Fields {
  if (fields.birthDate) parseOrRefuse(birthDateBy(store.today), fields.birthDate, 'birthDate');
  return fields.phone
    ? { ...fields, phone: parseOrRefuse(phoneIn(store.ministry.region), fields.phone, 'phone') }
    : fields;
}
