import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  beginAttempt,
  currentText,
  endAttempt,
  reword,
  type Run,
  type SendResult,
  setStopped,
  skip,
  startRun,
  stepBack,
  tally,
} from './run';

const runOf = (...names: string[]) =>
  startRun(
    'run',
    'Drifting',
    names.map((name) => ({
      phones: [name],
      names: [name],
      studentIds: [name],
      audience: 'students',
      body: `Hi ${name}`,
    })),
  );
const attempt = { contactId: 'contact', at: '2026-10-14T18:00:00.000Z' };
const send = (run: Run, result: SendResult) => endAttempt(beginAttempt(run, attempt), result);

test('a text counts as opened unless the phone reports it sent, and a cancelled one keeps its turn', () => {
  const run = send(send(send(runOf('Ava', 'Ben', 'Cy'), 'sent'), 'unknown'), 'cancelled');
  expect(run.steps.map((step) => step.outcome)).toEqual(['sent', 'opened']);
  expect(currentText(run)?.names).toEqual(['Cy']);
});

test('rewording changes one text only', () => {
  const run = reword(skip(runOf('Ava', 'Ben', 'Cy')), 'Missed you');
  expect(run.texts.map((text) => text.body)).toEqual(['Hi Ava', 'Missed you', 'Hi Cy']);
});

test('one can go back to a skipped or unsent text, but not to a sent one', () => {
  const run = runOf('Ava', 'Ben');
  expect(stepBack(skip(run))).toEqual(run);
  expect(stepBack(send(run, 'unknown'))).toEqual(run);
  expect(currentText(stepBack(send(run, 'sent')))?.names).toEqual(['Ben']);
});

test('a stopped run says who was reached and how many are left, and can go on', () => {
  const run = setStopped(skip(send(runOf('Ava', 'Ben', 'Cy'), 'sent')), true);
  expect(currentText(run)).toBeUndefined();
  expect(tally(run)).toMatchObject({
    texted: [{ names: ['Ava'] }],
    skipped: [{ names: ['Ben'] }],
    left: [{ names: ['Cy'] }],
  });
  expect(currentText(setStopped(run, false))?.names).toEqual(['Cy']);
});

test('no order of taps, cancels and restarts hands anyone’s text over twice', () => {
  const moves = fc.constantFrom(
    'open',
    'open',
    'sent',
    'unknown',
    'cancelled',
    'skip',
    'stop',
    'go',
    'restart',
  );
  fc.assert(
    fc.property(fc.array(moves, { maxLength: 60, size: 'max' }), (script) => {
      let run = runOf('Ava', 'Ben', 'Cy', 'Di', 'Ed');
      const handedOver: string[] = [];
      for (const move of script) {
        const before = run;
        if (move === 'open') {
          run = beginAttempt(run, attempt);
          if (run !== before) handedOver.push(...currentText(run)!.studentIds);
        } else if (move === 'skip') run = skip(run);
        else if (move === 'stop' || move === 'go') run = setStopped(run, move === 'stop');
        else if (move === 'restart') run = endAttempt(JSON.parse(JSON.stringify(run)), 'unknown');
        else {
          run = endAttempt(run, move);
          if (move === 'cancelled' && before.attempt) handedOver.pop();
        }
      }
      expect(handedOver).toEqual(tally(endAttempt(run, 'unknown')).texted.flatMap((text) => text.studentIds));
    }),
    { seed: 28, numRuns: 300 },
  );
});
