import { email } from '../contract/values';
import type { Named } from '../people/names';
import { isFormulaError, readPhone, readYesNo, saysNothing } from './cells';
import { type Field, PARENT_SLOTS, type ParentSlot } from './fields';
import { relationIn } from './headings';
import { fullName, splitName } from './personNames';
import { fitsRecord, quote, type RowReader } from './rowReader';

/** A parent as a file has them. Children of one household hold the very same object. */
export interface ParentRow {
  row: number;
  firstName: string;
  lastName: string;
  household: string | null;
  phone: string | null;
  email: string | null;
  relation: string | null;
  doNotText: boolean;
}

export function contactDetails(
  reader: RowReader,
  phoneField: Field,
  emailField: Field,
  region: string,
): Pick<ParentRow, 'phone' | 'email'> {
  return {
    phone: reader.value(phoneField, 'a phone number', (cell) => readPhone(cell, region)),
    email: reader.value(
      emailField,
      'an email address',
      (cell) => email.safeParse(cell.replace(/^mailto:/, '')).data,
    ),
  };
}

/** "Joan & Bob Alder" is two parents. */
function namesIn(reader: RowReader, slot: ParentSlot): Named[] {
  const couple = /^([^,]+?) ?(?:&|\/| and ) ?([^,]+)$/i.exec(reader.text(`parent${slot}Name`));
  if (couple && !saysNothing(couple[0]) && !/^mrs?\.?$/i.test(couple[1] as string)) {
    const [one, other] = [splitName(couple[1] as string), splitName(couple[2] as string)];
    return [{ ...one, lastName: one.lastName || other.lastName }, other];
  }
  const name = reader.partialName(`parent${slot}FirstName`, `parent${slot}LastName`, `parent${slot}Name`);
  return !name.firstName || (saysNothing(name.firstName) && !reader.isOwn) ? [] : [name];
}

function parentsInSlot(reader: RowReader, slot: ParentSlot, student: Named, region: string): ParentRow[] {
  const nameField: Field = reader.table.has(`parent${slot}Name`)
    ? `parent${slot}Name`
    : `parent${slot}FirstName`;
  if (isFormulaError(reader.text(nameField)) && !reader.isOwn) {
    reader.problem(nameField, `${quote(reader.text(nameField))} is not a name, so the parent was not added`);
    return [];
  }
  const names = namesIn(reader, slot);
  if (names.length === 0) {
    const stray = (['Phone', 'Email', 'LastName'] as const).find(
      (part) => !saysNothing(reader.text(`parent${slot}${part}`)),
    );
    if (stray)
      reader.problem(
        `parent${slot}${stray}`,
        `${quote(reader.text(`parent${slot}${stray}`))} was not kept, because the parent has no name`,
      );
    return [];
  }
  if (!names.every(fitsRecord)) {
    reader.problem(
      nameField,
      `${quote(reader.text(nameField))} is too long for a name, so the parent was not added`,
    );
    return [];
  }
  const details = contactDetails(reader, `parent${slot}Phone`, `parent${slot}Email`, region);
  return names.map((name, at) => {
    const parent = { firstName: name.firstName, lastName: name.lastName || student.lastName };
    if (!name.lastName)
      reader.problem(
        nameField,
        `${quote(name.firstName)} has no last name, and was read as ${fullName(parent)}`,
      );
    if (at > 0 && (details.phone ?? details.email))
      reader.problem(
        nameField,
        `Two parents share this cell. The phone and email went to the first, not to ${fullName(parent)}`,
      );
    return {
      ...parent,
      ...(at === 0 ? details : { phone: null, email: null }),
      row: reader.row.number,
      household: reader.household,
      relation: reader.shortText(`parent${slot}Relation`) ?? relationIn(reader.table.heading(nameField)),
      doNotText: reader.value(`parent${slot}DoNotText`, 'yes or no', readYesNo) ?? false,
    };
  });
}

/** The parents named in columns of a student's own row. */
export function parentsOnRow(reader: RowReader, student: Named, region: string): ParentRow[] {
  return PARENT_SLOTS.flatMap((slot) => parentsInSlot(reader, slot, student, region));
}
