import type { Write } from '../../../mobile/services/sync/command';
import type { Deed } from './model';
import type { Dice } from './world';

export interface Cast {
  groupId: string;
  checklistId: string;
  itemId: string;
}

export const SPAN = { startAt: '2026-10-14T00:00:00.000Z', endAt: '2026-10-14T01:30:00.000Z' };

/** Something that a person might do with the students and events on their screen. */
export function chooseDeed(dice: Dice, cast: Cast, students: string[], events: string[]) {
  const word = () => `Name ${dice.below(1000)}`;
  const [student, event] = [dice.pick(students), dice.pick(events)];
  const on = !dice.oneIn(3);
  const mark = { kind: 'mark', id: event, student, on };
  const edits = [
    { lastName: word() },
    { preferredName: dice.pick([word(), null]) },
    { grade: 6 + dice.below(7) },
  ];
  const addStudent = { kind: 'addStudent', id: dice.id(), fields: { lastName: word(), ...dice.pick(edits) } };
  const addEvent = { kind: 'addEvent', id: dice.id(), fields: { name: word() } };
  if (!student || !event) return student ? addEvent : addStudent;
  const edit = { kind: 'editStudent', id: student, fields: { ...dice.pick(edits), ...dice.pick(edits) } };
  const tick = { kind: 'tick', id: cast.itemId, student, on };
  return dice.pick([
    ...[mark, mark, mark, mark, mark, tick, tick, edit, edit, edit, addStudent],
    { kind: 'guests', id: event, count: 1 + dice.below(3) },
    { kind: 'member', id: cast.groupId, student, on },
    { kind: 'editEvent', id: event, fields: dice.pick([{ name: word() }, { guests: dice.below(9) }]) },
    dice.pick([addEvent, addEvent, addEvent, { kind: 'deleteEvent', id: event }]),
  ]);
}

export function writeFor(deed: Deed, { checklistId }: Cast): Omit<Write, 'label'> {
  const { id } = deed;
  switch (deed.kind) {
    case 'addStudent':
      return { route: 'students.create', body: { id, firstName: 'Sam', ...deed.fields } };
    case 'editStudent':
      return { route: 'students.update', params: { id }, body: deed.fields };
    case 'addEvent':
      return { route: 'events.create', body: { id, ...SPAN, ...deed.fields } };
    case 'editEvent':
      return { route: 'events.update', params: { id }, body: deed.fields };
    case 'guests':
      return { route: 'guests.add', params: { id }, body: { count: deed.count } };
    case 'deleteEvent':
      return { route: 'events.remove', params: { id } };
    case 'member':
      return {
        route: deed.on ? 'groupMembers.add' : 'groupMembers.remove',
        params: { id, studentId: deed.student },
      };
    case 'mark': {
      const marks = [{ personId: deed.student, personType: 'student', present: deed.on }];
      return { route: 'attendance.mark', params: { id }, body: { marks } };
    }
    case 'tick': {
      const ticks = [{ itemId: id, studentId: deed.student, done: deed.on }];
      return { route: 'ticks.set', params: { id: checklistId }, body: { ticks } };
    }
  }
}
