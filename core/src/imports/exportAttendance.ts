import { bySeat, type Gathering, type Snapshot } from '../attendance/snapshot';
import { isoDay } from '../calendar/days';
import { timeOf } from '../calendar/zones';
import { LIMITS } from '../contract/limits';
import { byId, memo } from '../memo';
import { type CsvCell, csvLines, writeCsv } from '../reports/csv';
import type { Piece } from './exportTable';

// prettier-ignore
const HEADINGS = [
  'Date', 'Start time', 'Event name', 'Series', 'Event ID',
  'First name', 'Last name', 'Guests', 'Grade at the time', 'School at the time', 'Student ID',
];

const ROW_END = '\r\n';
const cellsOf = (cells: CsvCell[]): string => csvLines([cells]).slice(0, -ROW_END.length);

/** At least the text's size in UTF-8. */
const bytesOf = (text: string): number => text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);

/** Gives an event's rows. A history repeats a few thousand names a million times, so each is written as CSV once. */
function rowWriter(snapshot: Snapshot): (event: Gathering) => string {
  const [students, schools] = [bySeat(snapshot.students), bySeat(snapshot.schools)];
  const studentCells = memo(({ firstName, lastName }: Snapshot['students'][number]) =>
    cellsOf([firstName, lastName]),
  );
  const schoolCell = memo(({ name }: Snapshot['schools'][number]) => cellsOf([name]));
  return ({ id, day, startAt, name, seriesId, guests, roll }) => {
    const series = byId(snapshot.series).get(seriesId ?? '')?.name ?? null;
    const about = cellsOf([isoDay(day), timeOf(startAt, snapshot.ministry.timeZone), name, series, id]);
    let text = '';
    // Erased students have no name left, so they count as guests.
    let nameless = guests;
    roll.seats.forEach((seat, at) => {
      const student = students.get(seat);
      const school = schools.get(roll.schools[at] as number);
      if (!student) nameless++;
      else
        text += `${about},${studentCells(student)},,${roll.grades[at] || ''},${school ? schoolCell(school) : ''},${student.id}${ROW_END}`;
    });
    return nameless > 0 ? `${text}${about},,,${nameless},,,${ROW_END}` : text;
  };
}

/** A row for each visit, and one for an event's guests. It goes on in `attendance-2.csv` before a file grows too large to import. */
export function* attendanceFiles(
  snapshot: Snapshot,
  maxBytes: number = LIMITS.importBytes,
): Generator<Piece> {
  const headings = writeCsv(HEADINGS, []);
  const rowsOf = rowWriter(snapshot);
  let name = 'attendance.csv';
  let files = 1;
  let bytes = bytesOf(headings);
  yield [name, headings];
  for (const event of snapshot.gatherings) {
    const text = rowsOf(event);
    const size = bytesOf(text);
    if (bytes + size > maxBytes) {
      yield [(name = `attendance-${++files}.csv`), headings];
      bytes = bytesOf(headings);
    }
    bytes += size;
    yield [name, text];
  }
}
