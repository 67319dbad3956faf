import { type Day, dayFromParts, isoDay, utcDate } from '../calendar/days';
import type { OrderRead } from '../contract/imports';
import { LIMITS } from '../contract/limits';
import { invalid } from '../contract/refusal';
import { readWholeNumber, readYesNo, saysNothing } from './cells';
import { DateColumn, type DateReading, type When } from './dateColumn';
import { readTime, splitDateHeading } from './dates';
import { DATE_COLUMN } from './fields';
import { type Attendee, FileEvents, type FileEvent, Attendees } from './historyFile';
import { Findings } from './findings';
import { quote, RowReader, type Setting } from './rowReader';
import type { Table } from './table';

export interface HistoryFile {
  events: FileEvent[];
  attendees: Attendee[];
  findings: Findings;
  dateOrder: OrderRead | null;
}

interface HistorySetting extends Setting {
  /** The year of a grid's first date, when its headings have none. */
  firstYear?: number;
}

interface Reading {
  table: Table;
  setting: HistorySetting;
  findings: Findings;
  dates: DateColumn;
  events: FileEvents;
  attendees: Attendees;
}

const OLDEST_YEARS = 30;

/** A date on which an event can have been held, or what is wrong with it. */
function heldOn(when: DateReading, today: Day): DateReading {
  if (typeof when === 'string') return when;
  if (when.day > today) return `was read as ${isoDay(when.day)}, which is in the future`;
  return when.day < today - OLDEST_YEARS * 366
    ? `was read as ${isoDay(when.day)}, over ${OLDEST_YEARS} years ago`
    : when;
}

function dateColumns({
  headings,
  readings,
}: Table): { place: number; heading: string; date: string; eventName: string }[] {
  return headings.flatMap((heading, place) =>
    readings[place] === DATE_COLUMN
      ? [{ place, heading, ...(splitDateHeading(heading) ?? { date: heading, eventName: '' }) }]
      : [],
  );
}

/** Whether a grid's dates cannot be read until the person gives `firstYear`. */
export function needsYear(table: Table, setting: Setting): boolean {
  const [first] = dateColumns(table);
  return first !== undefined && new DateColumn(setting).lacksYear(first.date);
}

/** Of the years around the column before, the one that lands closest to it: so January follows December. */
function yearNearest(day: Day, month: number, date: number): number {
  const year = utcDate(day).getUTCFullYear();
  return year + Math.round((day - dayFromParts(year, month, date)) / 365.25);
}

async function readGrid({ table, setting, findings, dates, events, attendees }: Reading): Promise<void> {
  const { firstYear, today } = setting;
  if (firstYear === undefined && needsYear(table, setting))
    throw invalid(
      `The date ${quote(dateColumns(table)[0]?.heading ?? '')} has no year. Say which year the first date is in.`,
      'firstYear',
    );
  for (const { date } of dateColumns(table)) dates.see(date);
  let before: Day | undefined;
  const columns = dateColumns(table).map((column) => {
    const when = dates.read(column.date, (month, date) =>
      before === undefined ? (firstYear ?? 0) : yearNearest(before, month, date),
    );
    if (typeof when !== 'string') before = when.day;
    return { ...column, when: heldOn(when, today), event: null as FileEvent | null, marks: 0 };
  });
  if (before !== undefined && columns.some(({ date }) => dates.lacksYear(date)))
    findings.notes.add(`Dates with no year were read in sequence, so the last is ${isoDay(before)}.`);

  for (const row of table.rows) {
    await setting.pause();
    const reader = new RowReader(table, row, findings);
    const attendee = reader.isData() ? attendees.on(reader) : null;
    if (!attendee) continue;
    for (const column of columns) {
      const cell = row.cells[column.place] ?? '';
      const present = readYesNo(cell);
      if (present === undefined) {
        const message = `${quote(cell)} is neither present nor absent, so no mark was made`;
        findings.problems.push({ row: row.number, column: column.heading, message, leftOut: false });
      }
      if (!present) continue;
      column.marks++;
      if (typeof column.when === 'string') continue;
      events.mark((column.event ??= events.named(reader, column.when, column.eventName)), attendee);
    }
  }
  for (const { when, heading, marks } of columns)
    if (typeof when === 'string' && marks > 0)
      findings.leaveOut(table.headingRow, `the column ${quote(heading)} ${when}`, heading);
}

function whenOf(reader: RowReader, dateIn: (cell: string) => DateReading): When | null {
  const cell = reader.text('date');
  if (!cell) return reader.leaveOut('it has no date', 'date');
  const when = dateIn(cell);
  if (typeof when === 'string') return reader.leaveOut(`${quote(cell)} ${when}`, 'date');
  return {
    day: when.day,
    time: reader.value('startTime', 'a time', (time) => readTime(time) ?? undefined) ?? when.time,
  };
}

function readHeadcount(reader: RowReader, when: When, events: FileEvents): void {
  const cell = reader.text('headcount');
  const count = saysNothing(cell) ? 0 : readWholeNumber(cell);
  if (count === undefined || count < 0 || count > LIMITS.guests)
    reader.leaveOut(`${quote(cell)} is not a headcount`, 'headcount');
  else if (count === 0) reader.passOver('Nobody was counted');
  else events.count(reader, when, count);
}

/** One row for each visit or, where a row has a count and no name, for each event. */
async function readRows({ table, setting, findings, dates, events, attendees }: Reading): Promise<void> {
  for (const cell of new Set(table.rows.map((row) => table.cell(row, 'date')))) {
    dates.see(cell);
    await setting.pause();
  }
  const read = new Map<string, DateReading>();
  const dateIn = (cell: string): DateReading => {
    if (!read.has(cell)) read.set(cell, heldOn(dates.read(cell), setting.today));
    return read.get(cell) as DateReading;
  };
  for (const row of table.rows) {
    await setting.pause();
    const reader = new RowReader(table, row, findings);
    const when = reader.isData() ? whenOf(reader, dateIn) : null;
    if (!when) continue;
    const nameless =
      !table.hasNames ||
      !(table.cell(row, 'name') || table.cell(row, 'firstName') || table.cell(row, 'lastName'));
    if (nameless && table.has('headcount')) {
      readHeadcount(reader, when, events);
      continue;
    }
    if (table.has('headcount') && (readWholeNumber(reader.text('headcount')) ?? 0) > 1) {
      reader.leaveOut(
        'it has both a name and a headcount. If the name is the event’s, read that column as the event name',
        'headcount',
      );
      continue;
    }
    const present = table.has('present') ? readYesNo(reader.text('present')) : true;
    if (present === undefined)
      reader.leaveOut(`${quote(reader.text('present'))} is neither present nor absent`, 'present');
    else if (!present) reader.passOver('Absent');
    const attendee = present ? attendees.on(reader) : null;
    if (attendee) events.mark(events.named(reader, when), attendee);
  }
}

const NEEDS =
  'Attendance needs a “Name” column and a column for each date, or “Name” and “Date” columns, or “Date” and “Headcount” columns. None of these were found.';

export async function readHistory(table: Table, setting: HistorySetting): Promise<HistoryFile> {
  const isGrid = table.has(DATE_COLUMN) && !table.has('date');
  if (isGrid ? !table.hasNames : !table.has('date') || !(table.hasNames || table.has('headcount')))
    throw invalid(NEEDS, 'file');
  const findings = new Findings();
  const dates = new DateColumn(setting);
  const events = new FileEvents();
  const attendees = new Attendees(table, setting, isGrid);
  await (isGrid ? readGrid : readRows)({ table, setting, findings, dates, events, attendees });
  for (const note of dates.notes) findings.notes.add(note);
  return { events: events.all(), attendees: attendees.all(), findings, dateOrder: dates.order };
}
