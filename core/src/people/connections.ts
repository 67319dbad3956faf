import type { Connection } from '../contract/roster';
import { memo } from '../memo';

/** The ids of the staff connected to each student, deactivated staff included. */
export const staffByStudent = memo(
  (connections: readonly Connection[]): ReadonlyMap<string, readonly string[]> => {
    const found = new Map<string, string[]>();
    for (const { studentId, staffId } of connections)
      found.set(studentId, [...(found.get(studentId) ?? []), staffId]);
    return found;
  },
);
