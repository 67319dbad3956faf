import type { ImportReview } from '@ymd/core/contract/imports';
import type { ImportRecord } from '../../db/kinds';
import type { Stamps } from '../../db/merge';

export const ADDED_KINDS = ['schools', 'series', 'students', 'parents', 'events'] as const;
export type AddedKind = (typeof ADDED_KINDS)[number];
export const FILLED_KINDS = ['students', 'parents', 'events'] as const;
export type FilledKind = (typeof FILLED_KINDS)[number];

/** What an import did, for Undo. It holds ids and the names of fields, and nothing that was in a cell but the file's own ids. */
export interface Trace {
  added: Record<AddedKind, string[]>;
  links: { parentId: string; studentId: string }[];
  /** The seats marked present, by event. */
  marks: Record<string, number[]>;
  /** By record: the fields filled, and the record's edits at the time, so that a later edit shows. */
  filled: Record<FilledKind, Record<string, { fields: string[]; edits: Stamps }>>;
  sourceIds: Record<string, string>;
}

export type Summary = Pick<ImportReview, 'created' | 'matchedStudents' | 'filled' | 'linked'>;

export const traceOf = (record: ImportRecord): Trace => record.undo as Trace;
export const summaryOf = (record: ImportRecord): Summary => record.summary as Summary;
