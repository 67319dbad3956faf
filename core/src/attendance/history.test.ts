import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ExampleMinistry, TODAY } from '../../testing/example';
import { History } from './history';

const SEATS = [1, 2, 3, 4, 5, 6];
const event = fc.record({
  daysAgo: fc.nat(90),
  seriesId: fc.constantFrom('a', 'b', null),
  seats: fc.subarray(SEATS, { minLength: 1 }),
});
const KINDS = ['mark', 'mark', 'mark', 'move', 'series', 'add', 'remove', 'wait'] as const;
const edit = fc.record({ kind: fc.constantFrom(...KINDS), which: fc.nat(99), event });

const answers = (history: History) =>
  [...SEATS, 99].map((seat) => ({
    first: history.firstVisit(seat)?.id,
    last: history.lastVisit(seat)?.id,
    next: history.nextDayAfter(seat, TODAY - 45),
    times: history.timesAttended(seat, { from: TODAY - 30, to: TODAY }),
    habit: history.habit(seat),
  }));

it('answers from an older history as it does from nothing, through marks, moves and new days', () => {
  let habitsKept = 0;
  const story = fc.tuple(
    fc.array(event, { minLength: 15, maxLength: 30 }),
    fc.array(edit, { minLength: 10 }),
  );
  const property = fc.property(story, ([first, edits]) => {
    const ministry = new ExampleMinistry();
    const students = ministry.crowd(SEATS.length);
    const make = ({ daysAgo, seriesId, seats }) =>
      ministry.event(TODAY - daysAgo, { seriesId, present: seats.map((seat) => students[seat - 1]) });
    const inOrder = (events) => events.toSorted((a, b) => a.day - b.day);

    let today = TODAY;
    let older = new History(inOrder(first.map(make)), today);
    for (const { kind, which, event } of edits) {
      const before = answers(older);
      const events = [...older.events];
      const at = which % events.length;
      const { roll, day, seriesId } = make(event);
      const changes = { mark: { roll }, move: { day }, series: { seriesId } }[kind];
      if (changes) events[at] = { ...events[at], ...changes };
      if (kind === 'add') events.push(make(event));
      if (kind === 'remove' && events.length > 1) events.splice(at, 1);
      if (kind === 'wait') today += 5;

      const history = new History(inOrder(events), today, older);
      expect(answers(history)).toEqual(answers(new History(inOrder(events), today)));
      expect(answers(older)).toEqual(before);
      habitsKept += SEATS.filter(
        (seat) => history.habit(seat) && history.habit(seat) === older.habit(seat),
      ).length;
      older = history;
    }
  });
  fc.assert(property, { seed: 1014, numRuns: 100 });
  expect(habitsKept).toBeGreaterThan(100);
});
