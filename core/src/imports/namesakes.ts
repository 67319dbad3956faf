import { parentsByStudent, type SeatedStudent } from '../attendance/snapshot';
import { byId } from '../memo';
import { keyword } from './cells';
import { append, type Candidate, pairUp } from './pairing';
import { fullName, indexByName, nameKey, nameKeys } from './personNames';
import { blanksFilled, hasSourceId, type ImportPlan, type PlanContext } from './plan';
import type { StudentRow } from './rosterRows';
import type { Findings } from './findings';

/** Each namesake is compared with each other, so a column of one repeated name must stop somewhere. */
export const MOST_NAMESAKES = 50;

export function differ<Person>(a: Person, b: Person, fields: readonly (keyof Person)[]): boolean {
  return fields.some((field) => a[field] !== null && b[field] !== null && a[field] !== b[field]);
}

export function agree<Person>(a: Person, b: Person, fields: readonly (keyof Person)[]): number {
  return fields.filter((field) => a[field] !== null && a[field] === b[field]).length;
}

type Details = Pick<StudentRow, 'birthDate' | 'phone' | 'email' | 'grade' | 'gender' | 'notes' | 'active'>;
const PROOF = ['birthDate', 'phone', 'email'] as const;

/** Rows with one name are one student, unless a detail tells them apart or the person split them. */
export function mergeRepeats(
  rows: readonly StudentRow[],
  split: ReadonlySet<number>,
  plan: ImportPlan,
  findings: Findings,
): StudentRow[] {
  const students: StudentRow[] = [];
  const named = new Map<string, StudentRow[]>();
  for (const row of rows) {
    const namesakes = named.get(nameKey(row)) ?? [];
    const same = split.has(row.row)
      ? []
      : namesakes.filter(
          (other) => !differ(row, other, ['birthDate', 'phone', 'grade', 'household', 'sourceId']),
        );
    const proven = same.find((other) => agree(row, other, [...PROOF, 'sourceId']) > 0);
    const first = proven ?? same[0];
    if ((!proven && same.length > 1) || (!first && namesakes.length >= MOST_NAMESAKES)) {
      findings.leaveOut(row.row, `several rows are called ${fullName(row)}, and this could be any of them`);
    } else if (first) {
      const { alreadyAttending, ...details } = row;
      Object.assign(first, blanksFilled(first, details), { parents: [...first.parents, ...row.parents] });
      findings.passedOver.push({
        row: row.row,
        message: `The same student as row ${first.row}`,
        leftOut: false,
      });
      if (!proven) plan.nameMatches.push({ row: row.row, name: fullName(row), sameAsRow: first.row });
    } else {
      const student = { ...row };
      students.push(student);
      append(named, nameKey(row), student);
    }
  }
  return students;
}

interface StudentMatch extends Candidate<StudentRow, SeatedStudent> {
  /** Something besides the name says that they are the same. */
  proven: boolean;
}

function compare(fromFile: StudentRow, known: SeatedStudent, context: PlanContext): StudentMatch | null {
  const { parents, schools } = context.snapshot;
  const sameId = hasSourceId(context, known, fromFile.sourceId);
  if (!sameId && differ<Details>(fromFile, known, ['birthDate', 'phone'])) return null;
  const proofs = agree<Details>(fromFile, known, PROOF);
  const parentNames = (parentsByStudent(parents).get(known.id) ?? []).map(nameKey);
  const school = byId(schools).get(known.schoolId ?? '');
  const hints =
    agree<Details>(fromFile, known, ['grade', 'gender', 'notes', 'active']) +
    Number(fromFile.parents.some((parent) => parentNames.includes(nameKey(parent)))) +
    Number(school !== undefined && keyword(school.name) === keyword(fromFile.school ?? ''));
  const asWritten = nameKey(fromFile) === nameKey(known);
  return {
    fromFile,
    known,
    proven: sameId || proofs > 0,
    score: Number(sameId) * 1000 + proofs * 100 + Number(asWritten) * 10 + hints,
  };
}

/** Each row's student on the roster. A row that fits two equally well maps to null: it is not guessed. */
export async function matchStudents(
  rows: readonly StudentRow[],
  context: PlanContext,
): Promise<Map<StudentRow, StudentMatch | null>> {
  const roster = indexByName(context.snapshot.students);
  const candidates: StudentMatch[] = [];
  for (const row of rows) {
    await context.pause();
    const namesakes = new Set(nameKeys(row).flatMap((key) => roster.get(key) ?? []));
    for (const known of namesakes) {
      const match = compare(row, known, context);
      if (match) candidates.push(match);
    }
  }
  const pairs = pairUp(candidates);
  const taken = new Set([...pairs.values()].map(({ known }) => known));
  const matches = new Map<StudentRow, StudentMatch | null>(pairs);
  for (const { fromFile, known, score } of candidates)
    if (!taken.has(known) && pairs.get(fromFile)?.score === score) matches.set(fromFile, null);
  return matches;
}
