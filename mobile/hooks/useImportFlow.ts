import { useMutation } from '@tanstack/react-query';
import type { ColumnRead, DateOrder, FileColumns, ImportResult, Mapping } from '@ymd/core/contract/imports';
import { LIMITS } from '@ymd/core/contract/limits';
import { DATE_COLUMN, type ImportKind, type Reading } from '@ymd/core/imports/fields';
import { useEffect, useState } from 'react';
import { t } from '@/lib/i18n';
import { pickDocument, type PickedDocument } from '@/services/device/documents';
import { useApiMutation } from './useApiMutation';

/** What the person has settled about a file, beyond its columns. */
export interface Choices {
  dateOrder?: DateOrder;
  split?: number[];
  leaveOutByAge?: boolean;
  seriesName?: string;
  firstYear?: string;
}

/** A file on its way in. With a result it is being reviewed, and once that has an id it is done. */
export interface Draft {
  document: PickedDocument;
  read: FileColumns;
  choices: Choices;
  result?: ImportResult;
}

export interface ImportFlow {
  draft: Draft | null;
  busy: boolean;
  /** While the import itself runs: how much of the file has been sent, from 0 to 1. */
  progress: number | null;
  error: Error | null;
  pickFile(): void;
  pickSheet(sheet: string): void;
  readColumnAs(position: number, field: Reading | null): void;
  /** During the review, this also runs the dry run again. */
  choose(choices: Choices): void;
  preview(): void;
  confirm(): void;
  stepBack(): void;
}

/** A field belongs to one column, so giving it to another takes it from the first. */
function withReading(columns: ColumnRead[], position: number, field: Reading | null): ColumnRead[] {
  return columns.map((column) => {
    if (column.position === position) return { ...column, field };
    return column.field === field && field !== DATE_COLUMN ? { ...column, field: null } : column;
  });
}

/** File, columns, dry run, result. The server keeps nothing between steps, so each sends the file again. */
export function useImportFlow(kind: ImportKind): ImportFlow {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const columns = useApiMutation('imports.columns');
  const run = useApiMutation(`imports.${kind}`, {
    onProgress: (share) => setProgress((last) => (last === null ? null : share)),
  });
  const step = useMutation({
    mutationFn: (next: () => Promise<Draft | null>) => next(),
    onSuccess: (next) => setDraft(next),
    onSettled: () => setProgress(null),
  });
  const document = draft?.document;
  useEffect(() => document?.discard, [document]);

  async function open(picked: PickedDocument, sheet?: string): Promise<Draft> {
    if ((picked.size ?? 0) > LIMITS.importBytes)
      throw new Error(t('imports.tooLarge', { megabytes: LIMITS.importBytes / 2 ** 20 }));
    return {
      document: picked,
      read: await columns.mutateAsync({ file: picked.part, body: { kind, sheet } }),
      choices: {},
    };
  }

  async function send(current: Draft, dryRun: boolean): Promise<Draft> {
    const { leaveOutByAge, ...choices } = current.choices;
    const mapping: Mapping = Object.fromEntries(
      current.read.columns.map(({ position, field }) => [`#${position}`, field]),
    );
    const body = { ...choices, mapping, sheet: current.read.sheet, leaveOutByAge: leaveOutByAge?.toString() };
    return {
      ...current,
      result: await run.mutateAsync({ file: current.document.part, query: { dryRun: String(dryRun) }, body }),
    };
  }

  const change = (next: Draft | null): void => {
    step.reset();
    setDraft(next);
  };
  const ifIdle = (next: (current: Draft) => void): void => void (draft && !step.isPending && next(draft));

  return {
    draft,
    busy: step.isPending,
    progress,
    error: step.error,
    async pickFile() {
      // Outside the step, since some browsers never say that the picker was cancelled.
      const picking = pickDocument();
      if ((await picking.catch(() => undefined)) === null) return;
      step.mutate(async () => {
        const picked = (await picking) as PickedDocument;
        return open(picked).catch((error: unknown) => {
          picked.discard();
          throw error;
        });
      });
    },
    pickSheet: (sheet) => ifIdle((current) => step.mutate(() => open(current.document, sheet))),
    readColumnAs: (position, field) =>
      ifIdle((current) =>
        change({
          ...current,
          read: { ...current.read, columns: withReading(current.read.columns, position, field) },
        }),
      ),
    choose: (choices) =>
      ifIdle((current) => {
        const next = { ...current, choices: { ...current.choices, ...choices } };
        if (current.result) step.mutate(() => send(next, true));
        else change(next);
      }),
    preview: () => ifIdle((current) => step.mutate(() => send(current, true))),
    confirm: () =>
      ifIdle((current) => {
        setProgress(0);
        step.mutate(() => send(current, false));
      }),
    stepBack: () =>
      ifIdle((current) => change(current.result?.id === null ? { ...current, result: undefined } : null)),
  };
}
