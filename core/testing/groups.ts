import type { SeatedStudent, Snapshot, StoredChecklist, StoredGroup } from '../src/attendance/snapshot';
import type { Day } from '../src/calendar/days';
import { instantAt } from '../src/calendar/zones';
import type { Staff } from '../src/contract/accounts';
import type { Contact } from '../src/contract/care';
import type { Rule, RuleSet } from '../src/contract/groups';
import { type Connection, type Parent, PARENT_DEFAULTS } from '../src/contract/roster';
import { ExampleMinistry, ZONE } from './example';

/** An example ministry with the other records that rules read. */
export class GroupedMinistry extends ExampleMinistry {
  private readonly lists = {
    groups: [] as StoredGroup[],
    staff: [] as Staff[],
    connections: [] as Connection[],
    contacts: [] as Contact[],
    parents: [] as Parent[],
    checklists: [] as StoredChecklist[],
    ticks: [] as Snapshot['ticks'][number][],
  };

  smart(name: string, rules: Rule[], match: RuleSet['match'] = 'all'): StoredGroup {
    return add(this.lists.groups, { ...this.stored(), name, type: 'smart', match, rules, memberIds: [] });
  }

  managed(name: string, members: readonly SeatedStudent[]): StoredGroup {
    const memberIds = members.map(({ id }) => id);
    return add(this.lists.groups, {
      ...this.stored(),
      name,
      type: 'managed',
      match: 'all',
      rules: [],
      memberIds,
    });
  }

  leader(firstName: string, students: readonly SeatedStudent[], active = true): Staff {
    const leader = add(this.lists.staff, {
      ...this.stored(),
      firstName,
      lastName: 'Leader',
      phone: null,
      email: `${firstName}@example.org`,
      role: 'admin',
      permissions: {
        editStudents: true,
        viewMoments: true,
        manageGroups: true,
        manageEvents: true,
        sendTexts: true,
      },
      active,
    });
    for (const { id: studentId } of students)
      this.lists.connections.push({
        id: this.stored().id,
        staffId: leader.id,
        studentId,
        since: '2026-01-01',
      });
    return leader;
  }

  contact({ id }: SeatedStudent, day: Day, time = '12:00'): void {
    this.lists.contacts.push({
      ...this.stored(),
      createdAt: new Date(instantAt(day, time, ZONE)).toISOString(),
      studentIds: [id],
      staffId: this.stored().id,
      channel: 'text',
      audience: 'students',
      outcome: 'sent',
    });
  }

  parent({ id }: SeatedStudent, phone: string | null): void {
    const names = { firstName: 'Pat', lastName: 'Parent' };
    this.lists.parents.push({ ...this.stored(), ...PARENT_DEFAULTS, ...names, phone, studentIds: [id] });
  }

  /** A checklist of one item, whose id is returned. */
  checklistItem(text: string, ticks: readonly [SeatedStudent, done: boolean][]): string {
    const { id: itemId, updatedAt } = this.stored();
    const { id: checklistId } = add(this.lists.checklists, {
      ...this.stored(),
      groupId: this.managed('Retreat', []).id,
      title: text,
      items: [{ id: itemId, text }],
    });
    for (const [{ id: studentId }, done] of ticks)
      this.lists.ticks.push({ checklistId, itemId, studentId, done, updatedAt, updatedBy: itemId });
    return itemId;
  }

  override snapshot(): Snapshot {
    return super.snapshot(structuredClone(this.lists));
  }
}

function add<Item>(list: Item[], item: NoInfer<Item>): Item {
  list.push(item);
  return item;
}
