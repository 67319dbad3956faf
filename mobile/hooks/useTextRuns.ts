import {
  beginAttempt,
  currentText,
  endAttempt,
  type Run,
  type SendResult,
  stepBack,
} from '@ymd/core/texting/run';
import { useEffect } from 'react';
import { clock } from '@/lib/clock';
import { t } from '@/lib/i18n';
import { newId } from '@/services/device/ids';
import { openText } from '@/services/device/sms';
import { attempt } from '@/stores/attempt';
import { toast } from '@/stores/overlays';
import { changeRun, keepDraft, RUNS_KEY, savedRun, useOpenRun } from '@/stores/textRuns';
import { contactWrites } from './useContacts';
import { usePreference } from './usePreference';

const NO_RUNS: readonly Run[] = [];

function settle(id: string, result: SendResult): void {
  const run = savedRun(id);
  const text = run && currentText(run);
  if (!run?.attempt || !text) return;
  const settled = endAttempt(run, result);
  if (!changeRun(id, () => settled)) return;
  const step = settled.steps[run.steps.length];
  if (!step || step.outcome === 'skipped') return;
  const { studentIds, audience } = text;
  const { contactId, at, outcome } = step;
  attempt(() =>
    contactWrites.create({ id: contactId, createdAt: at, studentIds, audience, channel: 'text', outcome }),
  );
  keepDraft(run.title, '');
}

/** Opens Messages for the text whose turn it is, and resolves when the person is back. */
export async function openCurrentText(id: string): Promise<void> {
  const run = savedRun(id);
  const text = run && currentText(run);
  if (!text || run.attempt || useOpenRun.getState() !== null) return;
  const begun = beginAttempt(run, { contactId: newId(), at: new Date(clock.now()).toISOString() });
  if (!changeRun(id, () => begun)) return;
  useOpenRun.setState(id, true);
  const result = await openText(text.phones, text.body).catch((): SendResult => {
    toast(t('texting.openFailed'), { tone: 'error' });
    return 'cancelled';
  });
  useOpenRun.setState(null, true);
  settle(id, result);
}

/** Returns to the last text, after a skip or "I didn't send it", and takes it out of the log. */
export function takeBackLastStep(id: string): void {
  const run = savedRun(id);
  const step = run?.steps.at(-1);
  if (!run || stepBack(run) === run) return;
  if (step?.outcome === 'opened' && !attempt(() => contactWrites.remove(step.contactId))) return;
  changeRun(id, stepBack);
}

/** The runs that have not been closed. One that was cut off in Messages moves on, and is logged as opened. */
export function useTextRuns(): readonly Run[] {
  const [runs] = usePreference(RUNS_KEY, NO_RUNS);
  useEffect(() => {
    for (const run of runs) if (run.attempt && run.id !== useOpenRun.getState()) settle(run.id, 'unknown');
  }, [runs]);
  return runs;
}
