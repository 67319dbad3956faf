import { type Run, startRun } from '@ymd/core/texting/run';
import type { Text } from '@ymd/core/texting/texts';
import { create } from 'zustand';
import { newId } from '@/services/device/ids';
import { attempt } from './attempt';
import { readValue, writeValue } from './values';

/** Several can rest at once, so that one quick text does not cost a paused run its place. */
export const RUNS_KEY = 'textRuns';
const DRAFT_KEY = 'textDraft';

/** The id of the run that Messages is open for. An attempt of any other was cut off when the app was closed. */
export const useOpenRun = create<string | null>(() => null);

const savedRuns = (): Run[] => readValue<Run[]>(RUNS_KEY) ?? [];

export function savedRun(id: string): Run | undefined {
  return savedRuns().find((run) => run.id === id);
}

const saveRuns = (runs: readonly Run[]): boolean => attempt(() => writeValue(RUNS_KEY, runs));

/** Answers with the run's id, unless the device could not store it. */
export function addRun(title: string, texts: readonly Text[]): string | undefined {
  const run = startRun(newId(), title, texts);
  return saveRuns([...savedRuns(), run]) ? run.id : undefined;
}

/** Answers whether the change is on disk. */
export function changeRun(id: string, change: (run: Run) => Run): boolean {
  return saveRuns(savedRuns().map((run) => (run.id === id ? change(run) : run)));
}

export function forgetRun(id: string): void {
  saveRuns(savedRuns().filter((run) => run.id !== id));
}

/** An unsent message comes back only for the list that it was written to. */
export function draftFor(title: string): string {
  const draft = readValue<{ title: string; body: string }>(DRAFT_KEY);
  return draft?.title === title ? draft.body : '';
}

export function keepDraft(title: string, body: string): void {
  if (body !== draftFor(title)) attempt(() => writeValue(DRAFT_KEY, { title, body }));
}
