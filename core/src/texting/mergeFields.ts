import type { z } from 'zod';
import { LIMITS } from '../contract/limits';
import { text } from '../contract/values';
import { calledName, displayName, type Named } from '../people/names';

interface Source {
  /** The name in a text about these students. */
  personal: (students: readonly Named[], sender: Named) => string;
  /** What stands in its place when one text goes to many. */
  inGroup?: string;
}

/** "Ava", "Ava and Ben", "Ava, Ben and Cy". */
export function listNames(names: readonly string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

const SOURCES = {
  '{first_name}': { personal: (students) => listNames(students.map(calledName)), inGroup: 'everyone' },
  '{last_name}': {
    personal: (students) => listNames([...new Set(students.map((student) => student.lastName))]),
    inGroup: '',
  },
  '{student_name}': { personal: (students) => listNames(students.map(displayName)), inGroup: 'your student' },
  '{my_name}': { personal: (_, sender) => calledName(sender) },
} satisfies Record<string, Source>;

export type MergeField = keyof typeof SOURCES;
export const MERGE_FIELDS = Object.keys(SOURCES) as MergeField[];

const FIELD = /( ?)(\{[^{}]+\})/g;
const isMergeField = (field: string): field is MergeField => field in SOURCES;

/** Whatever is written in braces, known or not, once each. */
export function fieldsIn(body: string): string[] {
  return [...new Set(Array.from(body.matchAll(FIELD), (match) => match[2] as string))];
}

/** The words of a text or a template. It may be empty, for those who would rather write in Messages. */
export const message: z.ZodString = text(LIMITS.longTextLength, 'Write the message').superRefine(
  (body, context) => {
    const unknown = fieldsIn(body).filter((field) => !isMergeField(field));
    if (unknown.length === 0) return;
    const verb = unknown.length === 1 ? 'is not a merge field' : 'are not merge fields';
    context.addIssue(`${listNames(unknown)} ${verb}. Use ${MERGE_FIELDS.join(', ')}`);
  },
);

export interface Merging {
  students: readonly Named[];
  sender: Named;
  group: boolean;
}

/** One pass with a replacer function, so a name that holds `$&` or `{my_name}` stays as typed. */
export function fillMessage(body: string, { students, sender, group }: Merging): string {
  return body.replace(FIELD, (whole, space: string, field: string) => {
    if (!isMergeField(field)) return whole;
    const source: Source = SOURCES[field];
    const value = (group ? source.inGroup : undefined) ?? source.personal(students, sender);
    return value === '' ? '' : space + value;
  });
}
