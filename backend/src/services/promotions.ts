import { conflict } from '@ymd/core/contract/refusal';
import { byId } from '@ymd/core/memo';
import { LAST_GRADE } from '@ymd/core/people/grades';
import type { PromotionRecord, StudentRecord } from '../db/kinds';
import type { Changes } from '../db/records';
import type { Store } from '../db/store';
import type { Actor } from './context';

interface Counts {
  promoted: number;
  archived: number;
}

function countsOf(moved: PromotionRecord['moved']): Counts {
  const archived = Object.values(moved).filter((grade) => grade === LAST_GRADE).length;
  return { promoted: Object.keys(moved).length - archived, archived };
}

export async function listPromotions(
  store: Store,
): Promise<{ items: (Counts & { id: string; createdAt: string })[] }> {
  return {
    items: (await store.promotions.all())
      .reverse()
      .map(({ id, createdAt, moved }) => ({ id, createdAt, ...countsOf(moved) })),
  };
}

/** Counted forwards, so that a short month can only lengthen the wait. */
function sixMonthsAfter(instant: string): number {
  const date = new Date(instant);
  return date.setUTCMonth(date.getUTCMonth() + 6);
}

/** Moves each active student up a grade and archives grade 12. It changes no mark: the past keeps its grades. */
export async function promote(
  actor: Actor,
  store: Store,
  dryRun: boolean,
): Promise<Counts & { id: string | null }> {
  if ((await store.promotions.all()).some(({ createdAt }) => store.now < sixMonthsAfter(createdAt))) {
    throw conflict(
      'promoted_recently',
      'A new school year was started less than 6 months ago. Undo that first to start it again',
    );
  }
  const { students } = await store.snapshot();
  const moved = Object.fromEntries(
    students.flatMap(({ id, active, grade }) => (active && grade !== null ? [[id, grade] as const] : [])),
  );
  if (dryRun) return { id: null, ...countsOf(moved) };

  const changes = new Map<string, Changes<StudentRecord>>();
  for (const [id, grade] of Object.entries(moved))
    changes.set(id, grade === LAST_GRADE ? { active: false } : { grade: grade + 1 });
  await store.students.updateMany(changes);
  const { id } = await store.promotions.create({ moved });
  await store.audit(actor.id, 'promotion', id, { ...countsOf(moved) });
  return { id, ...countsOf(moved) };
}

/** Puts back each student who still stands where the promotion left them; a grade corrected since then stays. */
export async function undoPromotion(actor: Actor, store: Store, id: string): Promise<void> {
  const { moved } = await store.promotions.get(id);
  if ((await store.promotions.all()).at(-1)?.id !== id)
    throw conflict('not_latest', 'Only the latest school year can be undone');
  const students = byId((await store.snapshot()).students);
  const changes = new Map<string, Changes<StudentRecord>>();
  for (const [studentId, grade] of Object.entries(moved)) {
    const student = students.get(studentId);
    if (grade === LAST_GRADE && student?.grade === grade) changes.set(studentId, { active: true });
    else if (student?.grade === grade + 1) changes.set(studentId, { grade });
  }
  await store.students.updateMany(changes);
  await store.promotions.remove(id);
  await store.audit(actor.id, 'promotionUndone', id);
}
