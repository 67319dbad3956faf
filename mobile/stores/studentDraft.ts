import { router } from 'expo-router';
import { attempt } from './attempt';
import { readValue, writeValue } from './values';

const KEY = 'studentDraft';

/** A student's form as it stood when the camera opened. */
interface Draft<Form> {
  /** Null for a new student. */
  studentId: string | null;
  form: Form;
  reopened?: true;
}

/** Android may close the app to make room for the camera, so the form waits on disk until `errand` is over. */
export async function keepDraftDuring<Result>(
  draft: Draft<unknown>,
  errand: () => Promise<Result>,
): Promise<Result> {
  attempt(() => writeValue(KEY, draft));
  try {
    return await errand();
  } finally {
    forgetDraft();
  }
}

/** The form that was cut off, if it was this student's. */
export function cutOffDraft<Form>(studentId: string | null): Form | undefined {
  const draft = readValue<Draft<Form>>(KEY);
  return draft?.studentId === studentId ? draft.form : undefined;
}

export function forgetDraft(): void {
  attempt(() => writeValue(KEY, undefined));
}

/** At launch, leads back to a form that was cut off. Only once, since that form may no longer open. */
export function reopenDraft(): void {
  const draft = readValue<Draft<unknown>>(KEY);
  if (!draft) return;
  if (draft.reopened) return forgetDraft();
  attempt(() => writeValue(KEY, { ...draft, reopened: true }));
  router.navigate(draft.studentId ? `/students/${draft.studentId}/edit` : '/students/new');
}
