import { type Day, isoDay } from '../calendar/days';
import type { DateOrder } from '../contract/imports';
import { LIMITS } from '../contract/limits';
import { id } from '../contract/values';
import { foldName, type Named } from '../people/names';
import { isFormulaError, oneLine, saysNothing } from './cells';
import type { DateColumn } from './dateColumn';
import type { Field } from './fields';
import type { Findings } from './findings';
import { fullName, splitName } from './personNames';
import type { Row, Table } from './table';

/** What reading a file needs to know of the ministry, and what the person chose. */
export interface Setting {
  today: Day;
  region: string;
  timeZone: string;
  dateOrder?: DateOrder;
  /** Awaited between rows, so that a server can answer other requests. */
  pause: () => Promise<void> | void;
}

const QUOTE_LENGTH = 60;
export const quote = (cell: string): string =>
  `“${oneLine(cell.length > QUOTE_LENGTH ? `${cell.slice(0, QUOTE_LENGTH)}…` : cell)}”`;

const TOTALS = /^((grand |sub ?)?totals?\b.*|averages?\b.*|sum|count|head ?count):?$/i;
const SECTION =
  /^(\d+(st|nd|rd|th) grade(rs)?|grade \d+|(middle|high) school|(junior|senior) high)( boys| girls)?:?$/i;

/** True of the ids in our own export, whose rows need no second-guessing. */
export const isOwnId = (cell: string): boolean => cell !== '' && id.safeParse(cell).success;

/** Reads the cells of one row, and lists each that it cannot. */
export class RowReader {
  constructor(
    readonly table: Table,
    readonly row: Row,
    readonly findings: Findings,
  ) {}

  get isOwn(): boolean {
    return isOwnId(this.text('studentId') || this.text('eventId'));
  }

  /** Null where the row names none. Rows that share a formula's error are no family. */
  get household(): string | null {
    const cell = this.text('household');
    return isFormulaError(cell) ? null : foldName(cell) || null;
  }

  text(field: Field): string {
    return oneLine(this.table.cell(this.row, field));
  }

  problem(field: Field, message: string): void {
    this.findings.problems.push({
      row: this.row.number,
      column: this.table.heading(field),
      message,
      leftOut: false,
    });
  }

  leaveOut(reason: string, field?: Field): null {
    this.findings.leaveOut(this.row.number, reason, field && this.table.heading(field));
    return null;
  }

  passOver(message: string): null {
    this.findings.passedOver.push({ row: this.row.number, message, leftOut: true });
    return null;
  }

  /** A cell's value. `what` completes "is not", for a cell that `read` cannot make out. */
  value<Value>(field: Field, what: string, read: (cell: string) => Value | undefined): Value | null {
    const cell = this.text(field);
    if (!cell || (saysNothing(cell) && !this.isOwn)) return null;
    const value = isFormulaError(cell) && !this.isOwn ? undefined : read(cell);
    if (value === undefined) this.problem(field, `${quote(cell)} is not ${what}, so it was left blank`);
    return value ?? null;
  }

  shortText(field: Field): string | null {
    const what = `a name of at most ${LIMITS.nameLength} characters`;
    return this.value(field, what, (cell) => (cell.length > LIMITS.nameLength ? undefined : cell));
  }

  /** A date that has already come, as `YYYY-MM-DD`. */
  pastDate(field: Field, dates: DateColumn, today: Day, cell: string = this.text(field)): string | null {
    if (saysNothing(cell)) return null;
    const when = dates.read(cell);
    if (typeof when !== 'string' && when.day <= today) return isoDay(when.day);
    this.problem(
      field,
      `${quote(cell)} ${typeof when === 'string' ? when : 'is in the future'}, so it was left blank`,
    );
    return null;
  }

  /** False, once listed, of totals, repeated headings and rows whose cells have slid sideways. */
  isData(): boolean {
    const { headings } = this.table;
    const { cells } = this.row;
    if (cells.length > headings.length && cells.slice(headings.length).some(Boolean)) {
      this.leaveOut('it has more cells than there are headings. Put quotes around text that holds a comma');
      return false;
    }
    const first = cells.findIndex(Boolean);

    if (cells[first] === headings[first] && cells.every((cell, at) => cell === headings[at] || !cell))
      this.passOver('The headings again');
    else if (TOTALS.test(cells[first] ?? '') && !this.isOwn) this.passOver('A row of totals');
    else return true;
    return false;
  }

  /** The name as far as it is given: either part may be empty. */
  partialName(first: Field, last: Field, whole: Field): Named {
    const [firstName = '', lastName = '', name = ''] = [first, last, whole].map((field) =>
      isFormulaError(this.text(field)) && !this.isOwn ? '' : this.text(field),
    );
    if (firstName && lastName) return { firstName, lastName };
    if (!name || saysNothing(name)) return { firstName, lastName };
    // Beside "Last name", a column headed "Name" may hold the first name alone.
    if (lastName && !foldName(name).includes(foldName(lastName))) return { firstName: name, lastName };
    return splitName(name);
  }

  /** The row's person, or null once the row is listed. */
  name(): Named | null {
    const name = this.partialName('firstName', 'lastName', 'name');
    const written = fullName(name);
    const column = this.table.has('name') ? 'name' : name.firstName ? 'lastName' : 'firstName';
    if (!this.isOwn) {
      if (SECTION.test(written)) return this.passOver(`${quote(written)} is a heading`);
      if (/^[([]|^[^\p{L}]+$/u.test(written)) return this.leaveOut(`${quote(written)} is not a name`, column);
    }
    if (!name.firstName || !name.lastName)
      return this.leaveOut(
        written ? `${quote(written)} needs both a first and a last name` : 'it has no name',
        column,
      );
    if (!fitsRecord(name))
      return this.leaveOut(`a name can have at most ${LIMITS.nameLength} characters`, column);
    return name;
  }
}

export function fitsRecord({ firstName, lastName, preferredName }: Named): boolean {
  return [firstName, lastName, preferredName ?? ''].every((part) => part.length <= LIMITS.nameLength);
}
