import type { Contact } from '../contract/care';
import type { Text } from './texts';

/** What the phone says once Messages closes. Android and browsers can only ever say `unknown`. */
export type SendResult = 'sent' | 'cancelled' | 'unknown';

/** One opening of Messages. Its id becomes the log entry's, so that logging it twice records it once. */
export interface Attempt {
  contactId: string;
  at: string;
}

export type Step = { outcome: 'skipped' } | ({ outcome: Contact['outcome'] } & Attempt);

/** A list of texts being worked through. It is plain data, saved after every change. */
export interface Run {
  id: string;
  title: string;
  texts: readonly Text[];
  /** What became of each text so far. The next text is `texts[steps.length]`. */
  steps: readonly Step[];
  /** Saved before Messages opens. A run that wakes up with one may have sent that text, and never repeats it. */
  attempt: Attempt | null;
  stopped: boolean;
}

export function startRun(id: string, title: string, texts: readonly Text[]): Run {
  return { id, title, texts, steps: [], attempt: null, stopped: false };
}

/** The text whose turn it is. There is none once the run is over. */
export function currentText(run: Run): Text | undefined {
  return run.stopped ? undefined : run.texts[run.steps.length];
}

const isWaiting = (run: Run): boolean => run.attempt === null && currentText(run) !== undefined;

export function reword(run: Run, body: string): Run {
  if (!isWaiting(run)) return run;
  return { ...run, texts: run.texts.map((text, at) => (at === run.steps.length ? { ...text, body } : text)) };
}

export function beginAttempt(run: Run, attempt: Attempt): Run {
  return isWaiting(run) ? { ...run, attempt } : run;
}

/** A cancelled text keeps its turn. Any other moves the run on. */
export function endAttempt(run: Run, result: SendResult): Run {
  if (run.attempt === null) return run;
  if (result === 'cancelled') return { ...run, attempt: null };
  const step: Step = { outcome: result === 'sent' ? 'sent' : 'opened', ...run.attempt };
  return { ...run, attempt: null, steps: [...run.steps, step] };
}

export function skip(run: Run): Run {
  return isWaiting(run) ? { ...run, steps: [...run.steps, { outcome: 'skipped' }] } : run;
}

/** Gives the last text its turn again, unless the phone saw it go. */
export function stepBack(run: Run): Run {
  if (run.attempt !== null || run.steps.at(-1)?.outcome === 'sent') return run;
  return { ...run, steps: run.steps.slice(0, -1), stopped: false };
}

export function setStopped(run: Run, stopped: boolean): Run {
  return run.attempt === null ? { ...run, stopped } : run;
}

/** A run's texts by what became of them. */
export function tally({ texts, steps }: Run): Record<'texted' | 'skipped' | 'left', Text[]> {
  const passed = texts.slice(0, steps.length);
  return {
    texted: passed.filter((_, at) => steps[at]?.outcome !== 'skipped'),
    skipped: passed.filter((_, at) => steps[at]?.outcome === 'skipped'),
    left: texts.slice(steps.length),
  };
}
