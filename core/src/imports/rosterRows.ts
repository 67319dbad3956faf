import { ageOn } from '../calendar/birthdays';
import { schoolYearOf } from '../calendar/days';
import type { OrderRead } from '../contract/imports';
import { inFigures, LIMITS } from '../contract/limits';
import { IMPORT_LIMITS } from './limits';
import { invalid } from '../contract/refusal';
import type { Gender } from '../contract/values';
import { FIRST_GRADE, LAST_GRADE } from '../people/grades';
import type { Named } from '../people/names';
import {
  isFormulaError,
  readActive,
  readGender,
  readGrade,
  readRole,
  readWholeNumber,
  readYesNo,
  type Role,
} from './cells';
import { DateColumn } from './dateColumn';
import { type Member, parentsByHousehold } from './households';
import { contactDetails, type ParentRow, parentsOnRow } from './parentRows';
import { Findings } from './findings';
import { quote, RowReader, type Setting } from './rowReader';
import type { Table } from './table';

/** A student as a file has them. Null is blank. */
export interface StudentRow extends Named {
  row: number;
  sourceId: string | null;
  household: string | null;
  preferredName: string | null;
  gender: Gender | null;
  birthDate: string | null;
  grade: number | null;
  school: string | null;
  phone: string | null;
  email: string | null;
  notes: string | null;
  active: boolean;
  alreadyAttending: boolean;
  doNotText: boolean;
  addedOn: string | null;
  parents: ParentRow[];
}

export interface RosterFile {
  students: StudentRow[];
  /** The rows of a household export that are not children. */
  adults: ParentRow[];
  findings: Findings;
  dateOrder: OrderRead | null;
}

/** The ages at which a student can be in grades 6 to 12. */
export const AGES = { youngest: 10, oldest: 19 };

/** Some programs keep a birth date in three columns. */
function birthCell(reader: RowReader): string {
  const [year, month, day] = (['birthYear', 'birthMonth', 'birthDay'] as const).map((part) =>
    reader.text(part),
  );
  const fromParts = Number(month) && Number(day) ? `${Number(year) || '0000'}-${month}-${day}` : '';
  return reader.text('birthDate') || fromParts;
}

function gradeOf(reader: RowReader, { today }: Setting): number | null {
  const grade = reader.value('grade', 'a grade', readGrade);
  if (grade !== null) return grade;
  const year = reader.value('graduationYear', 'a year', (cell) =>
    /^\d{4}\b/.test(cell) ? readWholeNumber(cell) : undefined,
  );
  return year === null ? null : LAST_GRADE - (year - schoolYearOf(today) - 1);
}

/** Where the file gives no role, or calls a senior an adult, a grade or an age tells. */
function roleOf(reader: RowReader, dates: DateColumn, { today }: Setting): Role | undefined {
  const { table } = reader;
  if (!table.has('householdRole') && !table.has('isChild')) return 'child';
  const isChild = reader.text('isChild') ? readYesNo(reader.text('isChild')) : undefined;
  const role =
    readRole(reader.text('householdRole')) ??
    (isChild === undefined ? undefined : isChild ? 'child' : 'adult');
  if (role && role !== 'adult') return role;
  const grade = readGrade(reader.text('grade'));
  if (grade !== undefined && grade >= FIRST_GRADE && grade <= LAST_GRADE) return 'child';
  const born = dates.read(birthCell(reader));
  if (role || typeof born === 'string') return role;
  return (today - born.day) / 365.25 < AGES.oldest ? 'child' : 'other';
}

function birthDateOf(
  reader: RowReader,
  dates: DateColumn,
  grade: number | null,
  { today }: Setting,
): string | null {
  const field = reader.text('birthDate') ? 'birthDate' : 'birthDay';
  const birthDate = reader.pastDate(field, dates, today, birthCell(reader));
  // A spreadsheet completes a typed "7/4" with the year in which it was typed.
  if (!birthDate || grade === null || ageOn(birthDate, today) >= 5 || reader.isOwn) return birthDate;
  reader.problem(field, `${quote(birthCell(reader))} is too recent for grade ${grade}, so it was left blank`);
  return null;
}

function notesOf(reader: RowReader): string | null {
  const notes = reader.table.cell(reader.row, 'notes');
  if (isFormulaError(notes)) return reader.value('notes', 'a note', String);
  if (notes.length <= LIMITS.longTextLength) return notes || null;
  reader.problem(
    'notes',
    `Notes can have at most ${LIMITS.longTextLength} characters, so they were left blank`,
  );
  return null;
}

function readStudent(reader: RowReader, name: Named, dates: DateColumn, setting: Setting): StudentRow | null {
  const grade = gradeOf(reader, setting);
  if (grade !== null && (grade < FIRST_GRADE || grade > LAST_GRADE)) {
    const field = readGrade(reader.text('grade')) === undefined ? 'graduationYear' : 'grade';
    return reader.leaveOut(
      `${quote(reader.text(field))} is outside grades ${FIRST_GRADE} to ${LAST_GRADE}`,
      field,
    );
  }
  return {
    ...name,
    row: reader.row.number,
    sourceId: reader.shortText('studentId'),
    household: reader.value('household', 'a household', () => reader.household),
    preferredName: reader.shortText('preferredName') ?? name.preferredName ?? null,
    gender: reader.value('gender', 'a gender', readGender),
    birthDate: birthDateOf(reader, dates, grade, setting),
    grade,
    school: reader.shortText('school'),
    ...contactDetails(reader, 'phone', 'email', setting.region),
    notes: notesOf(reader),
    active: reader.value('active', 'a status', readActive) ?? true,
    alreadyAttending: reader.value('alreadyAttending', 'yes or no', readYesNo) ?? true,
    doNotText: reader.value('doNotText', 'yes or no', readYesNo) ?? false,
    addedOn: reader.pastDate('addedOn', dates, setting.today),
    parents: parentsOnRow(reader, name, setting.region),
  };
}

export async function readRoster(table: Table, setting: Setting): Promise<RosterFile> {
  if (!table.hasNames)
    throw invalid(
      'A roster needs a column headed “Name”, or two headed “First name” and “Last name”. None were found.',
      'file',
    );
  if (table.rows.length > IMPORT_LIMITS.people)
    throw invalid(
      `A roster can have at most ${inFigures(IMPORT_LIMITS.people)} rows. Split the file.`,
      'file',
    );
  const findings = new Findings();
  const readers = table.rows
    .map((row) => new RowReader(table, row, findings))
    .filter((reader) => reader.isData());
  const dates = new DateColumn({ ...setting, timeZone: undefined });
  for (const reader of readers) {
    dates.see(birthCell(reader));
    await setting.pause();
  }

  const members: Member[] = [];
  for (const reader of readers) {
    await setting.pause();
    const name = reader.name();
    if (!name) continue;
    const role = roleOf(reader, dates, setting);
    if (!role) {
      reader.leaveOut(
        'nothing says whether this is a child or an adult',
        table.has('isChild') ? 'isChild' : 'householdRole',
      );
      continue;
    }
    const student = role === 'child' ? readStudent(reader, name, dates, setting) : null;
    if (student || role !== 'child') members.push({ reader, name, role, student });
  }
  const adults = await parentsByHousehold(members, setting);
  for (const note of dates.notes) findings.notes.add(note);
  return {
    students: members.flatMap(({ student }) => student ?? []),
    adults,
    findings,
    dateOrder: dates.order,
  };
}
