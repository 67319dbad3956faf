import type { SeatedStudent, Snapshot } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import { countSeats, evaluationOf } from './evaluation';

/** A group's members today: active students, in name order. An unknown group is refused as not found. */
export function groupMembers(snapshot: Snapshot, groupId: string, today: Day): readonly SeatedStudent[] {
  const evaluation = evaluationOf(snapshot, today);
  return evaluation.studentsAt(evaluation.seatsIn(groupId));
}

export function memberCount(snapshot: Snapshot, groupId: string, today: Day): number {
  return countSeats(evaluationOf(snapshot, today).seatsIn(groupId));
}
