import type { Snapshot } from '../attendance/snapshot';
import type { MinistryEvent } from '../contract/events';
import type { ImportReview } from '../contract/imports';
import type { Parent, Student } from '../contract/roster';
import { keyword } from './cells';
import type { Findings } from './findings';
import type { Setting } from './rowReader';

type Fresh<Item> = Omit<Item, 'ministryId' | 'createdAt' | 'updatedAt'>;
export type NewStudent = Fresh<Student> & { createdAt?: string };
export type NewParent = Omit<Fresh<Parent>, 'studentIds'>;
export type NewEvent = Omit<Fresh<MinistryEvent>, 'studentsPresent'>;
interface NewName {
  id: string;
  name: string;
}

/** Everything that an import would write. Nothing in it overwrites what a person entered. */
export interface ImportPlan {
  schools: NewName[];
  series: NewName[];
  students: NewStudent[];
  parents: NewParent[];
  events: NewEvent[];
  links: { parentId: string; studentId: string }[];
  /** The students to mark present, by event. */
  marks: Map<string, string[]>;
  /** Values for the blanks of records that are already there, by id. */
  fills: {
    students: Map<string, Partial<NewStudent>>;
    parents: Map<string, Partial<NewParent>>;
    events: Map<string, Partial<NewEvent>>;
  };
  /** What the file's own id column calls each student, so that a later file can tell namesakes apart. */
  sourceIds: Map<string, string>;
  span: ImportReview['span'];
  added: ImportReview['added'];
  /** How many of the file's students were already there. */
  matchedStudents: number;
  nameMatches: ImportReview['nameMatches'];
  outOfAge: ImportReview['outOfAge'];
}

/** The ministry that a file is going into. */
export interface PlanContext extends Pick<Setting, 'today' | 'pause'> {
  snapshot: Snapshot;
  /** From earlier imports: see `ImportPlan.sourceIds`. */
  sourceIds: ReadonlyMap<string, string>;
  newId: () => string;
}

export function emptyPlan(): ImportPlan {
  return {
    schools: [],
    series: [],
    students: [],
    parents: [],
    events: [],
    links: [],
    marks: new Map(),
    fills: { students: new Map(), parents: new Map(), events: new Map() },
    sourceIds: new Map(),
    span: null,
    added: [],
    matchedStudents: 0,
    nameMatches: [],
    outOfAge: [],
  };
}

export function hasSourceId(
  { sourceIds }: PlanContext,
  student: { id: string },
  sourceId: string | null,
): boolean {
  return sourceId !== null && (student.id === sourceId || sourceIds.get(student.id) === sourceId);
}

/** Finds a school or series by its name in any case, and adds one that is not there to `added`. */
export function namedRecords(
  known: readonly NewName[],
  added: NewName[],
  newId: () => string,
): (name: string) => string {
  const ids = new Map(known.map(({ id, name }) => [keyword(name), id]));
  return (name) => {
    let id = ids.get(keyword(name));
    if (id === undefined) {
      ids.set(keyword(name), (id = newId()));
      added.push({ id, name });
    }
    return id;
  };
}

/** What a blank is, where it is not null. */
export const BLANKS: Record<string, unknown> = {
  gender: 'unspecified',
  doNotText: false,
  guests: 0,
  alreadyAttending: true,
};

/** Those of `values` that `record` has blank. */
export function blanksFilled<Values extends object>(record: object, values: Values): Partial<Values> {
  const isBlank = (field: string, value: unknown): boolean => value === null || value === BLANKS[field];
  const fits = ([field, value]: [string, unknown]): boolean =>
    !isBlank(field, value) && isBlank(field, (record as Record<string, unknown>)[field]);
  return Object.fromEntries(Object.entries(values).filter(fits)) as Partial<Values>;
}

/** What the person is shown of a plan, before and after it is carried out. */
export function reviewOf(plan: ImportPlan, findings: Findings): ImportReview {
  const byRow = <Item extends { row: number }>(items: Item[]): Item[] => items.sort((a, b) => a.row - b.row);
  const { students, parents, events } = plan.fills;
  return {
    created: {
      students: plan.students.length,
      parents: plan.parents.length,
      events: plan.events.length,
      marks: [...plan.marks.values()].reduce((sum, studentIds) => sum + studentIds.length, 0),
    },
    span: plan.span,
    newSchools: plan.schools.map(({ name }) => name),
    newSeries: plan.series.map(({ name }) => name),
    matchedStudents: plan.matchedStudents,
    filled: students.size + parents.size + events.size,
    linked: plan.links.length,
    added: byRow(plan.added),
    nameMatches: byRow(plan.nameMatches),
    outOfAge: byRow(plan.outOfAge),
    ...findings.review(),
  };
}
