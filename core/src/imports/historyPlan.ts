import { isOnRoll } from '../attendance/roll';
import type { Gathering } from '../attendance/snapshot';
import { type Day, isoDay } from '../calendar/days';
import { instantAt } from '../calendar/zones';
import { EVENT_DEFAULTS } from '../contract/events';
import { invalid } from '../contract/refusal';
import { byId } from '../memo';
import { keyword } from './cells';
import type { FileEvent } from './historyFile';
import { findPastVisitors, planAttendees } from './historyPeople';
import type { HistoryFile } from './historyRows';
import { append, type Candidate, pairUp } from './pairing';
import { fullName } from './personNames';
import { emptyPlan, type ImportPlan, namedRecords, type PlanContext } from './plan';
import { isOwnId } from './rowReader';

export interface HistoryContext extends PlanContext {
  /** The students whom someone marked absent at an event. */
  markedAbsent: (eventId: string) => Promise<ReadonlySet<string>>;
}

/** The series for the events whose rows name none: one that exists, or a new one. */
interface HistoryChoices {
  seriesId?: string;
  seriesName?: string;
}

const USUAL_EVENT = { name: 'Gathering', time: '12:00', lengthMs: 60 * 60_000 };

interface Planned extends FileEvent {
  studentIds: Set<string>;
}

/** How surely a file's event is one that the ministry has on that day; null if it is another. */
function likeness(event: Planned, known: Gathering, { snapshot }: PlanContext): number | null {
  if (event.sourceId === known.id) return Infinity;
  const series = byId(snapshot.series).get(known.seriesId ?? '')?.name ?? '';
  const sameSeries = keyword(series) === keyword(event.series ?? '');
  const sameName = event.name !== null && keyword(event.name) === keyword(known.name);
  if (!sameSeries && !(sameName && event.series === event.name)) return null;
  const counted = known.roll.seats.length + known.guests;
  if (event.studentIds.size === 0) {
    if (event.guests === known.guests || event.guests === counted) return 0;
    return counted === 0 ? -1 : null;
  }
  const students = byId(snapshot.students);
  const shared = [...event.studentIds].filter((id) =>
    isOnRoll(known.roll, students.get(id)?.seat ?? -1),
  ).length;
  const unlike =
    event.studentIds.size -
    shared +
    (known.roll.seats.length - shared + Math.abs(event.guests - known.guests)) / 1e6;
  return Number(sameSeries) + Number(sameName) - 3 * unlike;
}

/** Marks join that day's event of the same series. A headcount does only if it is the same count, or fills a blank. */
async function matchEvents(
  events: Planned[],
  onDay: Map<Day, Gathering[]>,
  context: PlanContext,
): Promise<Map<Planned, Candidate<Planned, Gathering>>> {
  const candidates: Candidate<Planned, Gathering>[] = [];
  for (const fromFile of events) {
    await context.pause();
    for (const known of onDay.get(fromFile.day) ?? []) {
      const score = likeness(fromFile, known, context);
      if (score !== null) candidates.push({ fromFile, known, score });
    }
  }
  return pairUp(candidates);
}

function chosenSeries({ seriesId, seriesName }: HistoryChoices, { snapshot }: PlanContext): string | null {
  const series = seriesId === undefined ? undefined : byId(snapshot.series).get(seriesId);
  if (seriesId !== undefined && !series) throw invalid('That series was not found', 'seriesId');
  return series?.name ?? seriesName ?? null;
}

export async function planHistory(
  file: HistoryFile,
  context: HistoryContext,
  choices: HistoryChoices = {},
): Promise<ImportPlan> {
  const { snapshot, newId } = context;
  const { findings } = file;
  const plan = emptyPlan();
  const chosen = chosenSeries(choices, context);
  const studentIdOf = await planAttendees(file, plan, context);
  const events: Planned[] = [];
  for (const event of file.events) {
    await context.pause();
    const studentIds = new Set([...event.attendees].flatMap((attendee) => studentIdOf.get(attendee) ?? []));
    if (studentIds.size + event.guests > 0)
      events.push({ ...event, series: event.series ?? chosen, studentIds });
  }
  const days = events.map(({ day }) => day);
  if (days.length > 0) plan.span = { from: isoDay(Math.min(...days)), to: isoDay(Math.max(...days)) };
  const onDay = new Map<Day, Gathering[]>();
  for (const gathering of snapshot.gatherings) append(onDay, gathering.day, gathering);
  const matches = await matchEvents(events, onDay, context);
  const matched = new Set([...matches.values()].map(({ known }) => known));
  const seriesNamed = namedRecords(snapshot.series, plan.series, newId);

  const add = ({ day, time, name, series, guests, studentIds }: Planned): void => {
    const start = instantAt(day, time ?? USUAL_EVENT.time, snapshot.ministry.timeZone);
    const span = {
      startAt: new Date(start).toISOString(),
      endAt: new Date(start + USUAL_EVENT.lengthMs).toISOString(),
    };
    const id = newId();
    plan.events.push({
      ...EVENT_DEFAULTS,
      ...span,
      id,
      name: name ?? series ?? USUAL_EVENT.name,
      seriesId: series && seriesNamed(series),
      guests,
    });
    if (studentIds.size > 0) plan.marks.set(id, [...studentIds]);
  };
  const join = async (event: Planned, known: Gathering): Promise<void> => {
    const students = byId(snapshot.students);
    const isBlank = known.guests === 0 && (event.studentIds.size > 0 || known.roll.seats.length === 0);
    // In its own export an event's erased students are written as guests, and it still counts them itself.
    if (event.guests > 0 && isBlank && event.sourceId !== known.id)
      plan.fills.events.set(known.id, { guests: event.guests });
    const missing = [...event.studentIds].filter((id) => !isOnRoll(known.roll, students.get(id)?.seat ?? -1));
    if (missing.length === 0) return;
    const absent = await context.markedAbsent(known.id);
    for (const attendee of event.attendees) {
      if (!absent.has(studentIdOf.get(attendee) ?? '')) continue;
      const message = `${fullName(attendee)} was marked absent here on ${isoDay(known.day)}, and stays absent`;
      findings.problems.push({ row: attendee.rows[0] as number, message, leftOut: false });
    }
    const studentIds = missing.filter((id) => !absent.has(id));
    if (studentIds.length > 0) plan.marks.set(known.id, studentIds);
    if (known.guests > 0 && known.roll.seats.length === 0 && !isOwnId(event.sourceId ?? ''))
      findings.problems.push({
        row: event.row,
        leftOut: false,
        message: `${isoDay(known.day)} already has a headcount of ${known.guests}, and these names were added on top of it`,
      });
  };

  const firstVisits = new Map<string, Day>();
  const doubled: Day[] = [];
  for (const event of events) {
    await context.pause();
    const known = matches.get(event)?.known;
    if (known) await join(event, known);
    else add(event);
    if (!known && onDay.get(event.day)?.some((other) => !matched.has(other))) doubled.push(event.day);
    for (const id of event.studentIds)
      if (event.day < (firstVisits.get(id) ?? Infinity)) firstVisits.set(id, event.day);
  }
  if (doubled.length > 0)
    findings.notes.add(
      `New events fall on days that already have one (${doubled.length} in all, the first on ${isoDay(doubled[0] as Day)}). If they are the same gatherings, choose their series.`,
    );
  findPastVisitors(firstVisits, file, plan, context);
  return plan;
}
