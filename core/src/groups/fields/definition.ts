import type { SeatedStudent, Snapshot } from '../../attendance/snapshot';
import type { Day } from '../../calendar/days';
import type { Rule, RuleOp, Scalar } from '../../contract/groups';
import type { ValueKind } from '../values';

/** A student's own value for a rule. Null is unknown, and fails every comparison. */
export type Actual = Scalar | null;

export interface Scene {
  snapshot: Snapshot;
  today: Day;
  /** By seat: 1 for a member of the group. */
  seatsIn(groupId: string): Uint8Array;
}

/** Does a rule's shared work once, and returns what is left to do for each student. */
type ForEachStudent<Result> = (scene: Scene, rule: Rule) => (student: SeatedStudent) => Result;

export interface FieldDefinition {
  label: string;
  hint: string;
  topic: 'attendance' | 'student' | 'care';
  /** The operators that fit, each with its words in the sentence. */
  ops: Partial<Record<RuleOp, string>>;
  value: ValueKind;
  /** What a new rule starts as. A field that names a record starts without a value. */
  initial: { op: RuleOp; value?: Scalar; weeks?: number };
  /** With `{op}` and `{value}`. The field takes `weeks` and `seriesId` only if it has `{weeks}` and `{series}`. */
  sentence: string;
  /** What `{series}` says when the rule names none. */
  withoutSeries?: string;
  /** Why a student's value can be unknown, to follow "3 left out:". */
  unknown?: string;
  /**
   * Set where the value is part of a yes-or-no question ("in the last 4 weeks?"). `read` then answers it,
   * and `neq` wants a no. Elsewhere `read` ignores the value, and its result is compared with it.
   */
  asks?: true;
  read: ForEachStudent<Actual>;
  /** The student's own side of the rule, in words. */
  tell: ForEachStudent<string>;
}

export const IS = { eq: 'is', neq: 'is not', in: 'is one of' };
export const IS_NUMBER = { gte: 'is at least', lte: 'is at most', ...IS };
export const BOUNDS = { gte: 'at least', lte: 'at most' };
export const AMOUNTS = { ...BOUNDS, eq: 'exactly', neq: 'other than', in: 'one of' };

/** The `read` and `tell` of a field whose words follow from the value alone. */
export function reading<Value extends Actual>(
  read: ForEachStudent<Value>,
  words: (actual: Value, rule: Rule, scene: Scene) => string,
): Pick<FieldDefinition, 'read' | 'tell'> {
  return {
    read,
    tell: (scene, rule) => {
      const actualOf = read(scene, rule);
      return (student) => words(actualOf(student), rule, scene);
    },
  };
}
