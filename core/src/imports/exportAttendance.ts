import { bySeat, type Gathering, type Snapshot } from '../attendance/snapshot';
import { isoDay } from '../calendar/days';
import { timeOf } from '../calendar/zones';
import { LIMITS } from '../contract/limits';
import { byId } from '../memo';
import { csvLines, writeCsv } from '../reports/csv';
import type { Piece } from './exportTable';

// prettier-ignore
const HEADINGS = [
  'Date', 'Start time', 'Event name', 'Series', 'Event ID',
  'First name', 'Last name', 'Guests', 'Grade at the time', 'School at the time', 'Student ID',
];

/** At least the text's size in UTF-8. */
const bytesOf = (text: string): number => text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);

/** Gives an event's rows. A student's cells seldom differ from one visit to the next, so the last are kept. */
function rowWriter(snapshot: Snapshot): (event: Gathering) => string {
  const [students, schools] = [bySeat(snapshot.students), bySeat(snapshot.schools)];
  const last: { grade: number; school: number; cells: string }[] = [];
  function visitCells(seat: number, grade: number, school: number): string | undefined {
    const known = last[seat];
    if (known?.grade === grade && known.school === school) return known.cells;
    const student = students.get(seat);
    if (!student) return undefined;
    const { firstName, lastName, id } = student;
    const cells = csvLines([
      [firstName, lastName, null, grade || null, schools.get(school)?.name ?? null, id],
    ]);
    last[seat] = { grade, school, cells };
    return cells;
  }
  return ({ id, day, startAt, name, seriesId, guests, roll }) => {
    const series = byId(snapshot.series).get(seriesId ?? '')?.name ?? null;
    const time = timeOf(startAt, snapshot.ministry.timeZone);
    const eventCells = csvLines([[isoDay(day), time, name, series, id, null]]).trimEnd();
    const rows = [''];
    // Erased students have no name left, so they count as guests.
    let nameless = guests;
    roll.seats.forEach((seat, at) => {
      const cells = visitCells(seat, roll.grades[at] as number, roll.schools[at] as number);
      if (cells) rows.push(cells);
      else nameless++;
    });
    if (nameless > 0) rows.push(csvLines([[null, null, nameless, null, null, null]]));
    return rows.join(eventCells);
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
