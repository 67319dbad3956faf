import type { Audience } from '../contract/care';
import { displayName, type Named } from '../people/names';
import { fillMessage } from './mergeFields';
import { type Directory, findLines, isParent, type Line } from './recipients';

export type TextMode = 'individual' | 'group';

/** Past this many numbers, some carriers drop a group text or break it up. */
export const GROUP_TEXT_COMFORT = 10;

/** One opening of the phone's Messages app. */
export interface Text {
  phones: string[];
  /** Whose numbers they are. */
  names: string[];
  studentIds: string[];
  audience: Audience;
  body: string;
}

const distinct = <Item>(items: readonly Item[]): Item[] => [...new Set(items)];

/**
 * The lines that share each text. Students get one each, even on a shared phone. A parent's number gets
 * one for all their children, which also stands for a child who has no other number.
 */
export function bundleLines(lines: readonly Line[], mode: TextMode): Line[][] {
  if (mode === 'group') return lines.length === 0 ? [] : [[...lines]];
  const parentPhones = new Set(lines.filter((line) => isParent(line.person)).map((line) => line.phone));
  const bundles = new Map<string, Line[]>();
  for (const line of lines) {
    const key = parentPhones.has(line.phone) ? line.phone : line.student.id;
    bundles.set(key, [...(bundles.get(key) ?? []), line]);
  }
  return [...bundles.values()];
}

export function writeText(bundle: readonly Line[], body: string, sender: Named, mode: TextMode): Text {
  const students = distinct(bundle.map((line) => line.student));
  const people = distinct(bundle.map((line) => line.person));
  const parents = people.filter(isParent);
  return {
    phones: distinct(bundle.map((line) => line.phone)),
    names: people.map(displayName),
    studentIds: students.map((student) => student.id),
    audience: parents.length === 0 ? 'students' : parents.length === people.length ? 'parents' : 'both',
    body: fillMessage(body, { students, sender, group: mode === 'group' }),
  };
}

/** A run can rest for days. Meanwhile a number may be changed, erased or marked "Do not text". */
export function mayStillSend(directory: Directory, text: Text): boolean {
  const allowed = new Set(findLines(directory, text).lines.map((line) => line.phone));
  return text.phones.every((phone) => allowed.has(phone));
}
