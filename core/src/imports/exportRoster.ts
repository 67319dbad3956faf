import { bySeat, type Gathering, parentsByStudent, type Snapshot } from '../attendance/snapshot';
import { isoDay } from '../calendar/days';
import { timeOf } from '../calendar/zones';
import { LIMITS } from '../contract/limits';
import { byId } from '../memo';
import { displayPhone } from '../people/phones';
import { type CsvCell, writeCsv } from '../reports/csv';
import { PARENT_SLOTS } from './fields';

export const yesNo = (flag: boolean): string => (flag ? 'yes' : 'no');
export const phoneCell = (phone: string | null, { ministry }: Snapshot): CsvCell =>
  phone && displayPhone(phone, ministry.region);

/** A table as its headings, each with how to fill its cell. */
export type Columns<Item> = Record<string, (item: Item) => CsvCell | undefined>;

export function tableCsv<Item>(items: readonly Item[], columns: Columns<Item>): string {
  const cells = Object.values(columns);
  return writeCsv(
    Object.keys(columns),
    items.map((item) => cells.map((cell) => cell(item) ?? null)),
  );
}

type Student = Snapshot['students'][number];

function parentColumns(snapshot: Snapshot): Columns<Student> {
  const parents = parentsByStudent(snapshot.parents);
  const most = [...parents.values()].reduce((count, { length }) => Math.max(count, length), 1);
  const slots = PARENT_SLOTS.slice(0, most).map((slot): Columns<Student> => {
    const of = (cell: (parent: Snapshot['parents'][number]) => CsvCell) => (student: Student) => {
      const parent = parents.get(student.id)?.[slot - 1];
      return parent && cell(parent);
    };
    return {
      [`Parent ${slot} first name`]: of((parent) => parent.firstName),
      [`Parent ${slot} last name`]: of((parent) => parent.lastName),
      [`Parent ${slot} phone`]: of((parent) => phoneCell(parent.phone, snapshot)),
      [`Parent ${slot} email`]: of((parent) => parent.email),
      [`Parent ${slot} relation`]: of((parent) => parent.relation),
      [`Parent ${slot} do not text`]: of((parent) => yesNo(parent.doNotText)),
    };
  });
  return Object.assign({}, ...slots);
}

/** Every student, under headings that the import reads. The id is what keeps namesakes apart. */
export function rosterCsv(snapshot: Snapshot): string {
  return tableCsv(snapshot.students, {
    'First name': (student) => student.firstName,
    'Last name': (student) => student.lastName,
    'Preferred name': (student) => student.preferredName,
    Gender: (student) => student.gender,
    Grade: (student) => student.grade,
    School: (student) => byId(snapshot.schools).get(student.schoolId ?? '')?.name,
    'Birth date': (student) => student.birthDate,
    Phone: (student) => phoneCell(student.phone, snapshot),
    Email: (student) => student.email,
    Notes: (student) => student.notes,
    Active: (student) => yesNo(student.active),
    'Already attending': (student) => yesNo(student.alreadyAttending),
    'Do not text': (student) => yesNo(student.doNotText),
    'Added to roster': (student) => isoDay(student.addedOn),
    ...parentColumns(snapshot),
    'Student ID': (student) => student.id,
  });
}

// prettier-ignore
const ATTENDANCE_HEADINGS = [
  'Date', 'Start time', 'Event name', 'Series', 'Event ID',
  'First name', 'Last name', 'Guests', 'Grade at the time', 'School at the time', 'Student ID',
];

/** A row for each visit, and one for the guests. Erased students have no name left, so they count as guests. */
function attendanceRows(event: Gathering, snapshot: Snapshot): CsvCell[][] {
  const series = byId(snapshot.series).get(event.seriesId ?? '')?.name ?? null;
  const about = [
    isoDay(event.day),
    timeOf(event.startAt, snapshot.ministry.timeZone),
    event.name,
    series,
    event.id,
  ];
  const { seats, grades, schools } = event.roll;
  const rows = [...seats].flatMap((seat, at) => {
    const student = bySeat(snapshot.students).get(seat);
    const school = bySeat(snapshot.schools).get(schools[at] ?? 0)?.name ?? null;
    return student
      ? [[...about, student.firstName, student.lastName, null, grades[at] || null, school, student.id]]
      : [];
  });
  const guests = event.guests + seats.length - rows.length;
  return guests > 0 ? [...rows, [...about, null, null, guests, null, null, null]] : rows;
}

/** The history in pieces, an event at a time. It goes on in `attendance-2.csv` before a file grows too large to import. */
export function* attendanceFiles(
  snapshot: Snapshot,
  maxBytes: number = LIMITS.importBytes,
): Generator<[name: string, text: string]> {
  const headings = writeCsv(ATTENDANCE_HEADINGS, []);
  const bytesOf = (text: string): number => text.length + 2 * (text.match(/[^\x20-\x7e\r\n]/g)?.length ?? 0);
  let name = 'attendance.csv';
  let files = 1;
  let bytes = bytesOf(headings);
  yield [name, headings];
  for (const event of snapshot.gatherings) {
    const text = writeCsv(ATTENDANCE_HEADINGS, attendanceRows(event, snapshot)).slice(headings.length);
    bytes += bytesOf(text);
    if (bytes > maxBytes) {
      yield [(name = `attendance-${++files}.csv`), headings];
      bytes = bytesOf(headings) + bytesOf(text);
    }
    yield [name, text];
  }
}
