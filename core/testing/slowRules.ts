import type { Gathering, SeatedStudent, Snapshot } from '../src/attendance/snapshot';
import { type Day, isoDay, weekOf } from '../src/calendar/days';
import { dayOf } from '../src/calendar/zones';
import type { Rule, RuleSet, Scalar } from '../src/contract/groups';

/** Rules judged the slow and obvious way, a student at a time. It shares no logic with the real evaluation. */
export class SlowRules {
  constructor(
    private readonly snapshot: Snapshot,
    private readonly today: Day,
  ) {}

  isMember({ match, rules }: RuleSet, student: SeatedStudent): boolean {
    const results = rules.map((rule) => this.passes(rule, student));
    return student.active && (match === 'all' ? results.every(Boolean) : results.some(Boolean));
  }

  passes(rule: Rule, student: SeatedStudent): boolean {
    const { snapshot, today } = this;
    const values = [rule.value].flat();
    const held = this.held(rule.seriesId);
    const visits = held.filter((event) => event.roll.seats.includes(student.seat));
    const firstEvent = this.held().find((event) => event.roll.seats.includes(student.seat));
    const firstSeen = Math.min(student.addedOn, firstEvent?.day ?? Infinity);
    const inWindow = (event: Gathering): boolean => !rule.weeks || today - event.day <= 7 * rule.weeks;
    const leaders = snapshot.connections.filter((c) => c.studentId === student.id).map((c) => c.staffId);
    const answer = (yes: boolean): boolean => (rule.op === 'neq' ? !yes : yes);
    const compare = (actual: Scalar | null): boolean =>
      actual !== null &&
      {
        eq: actual === rule.value,
        neq: actual !== rule.value,
        gte: Number(actual) >= Number(rule.value),
        lte: Number(actual) <= Number(rule.value),
        in: values.includes(actual),
      }[rule.op];

    switch (rule.field) {
      case 'grade':
      case 'gender':
      case 'schoolId':
        return compare(student[rule.field]);
      case 'age': {
        const digits = (date: string): number => Number(date.replaceAll('-', ''));
        return compare(
          student.birthDate && Math.floor((digits(isoDay(today)) - digits(student.birthDate)) / 1e4),
        );
      }
      case 'birthdayInDays': {
        if (!student.birthDate) return false;
        let days = 0;
        while (isoDay(today + days).slice(5) !== student.birthDate.slice(5)) days++;
        return compare(days);
      }
      case 'attendedLastNWeeks':
        return answer(visits.some((event) => today - event.day <= 7 * Number(rule.value)));
      case 'lastAttendedDaysAgo':
        return compare(visits.length ? today - visits.at(-1)!.day : null);
      case 'timesAttended':
        return compare(visits.filter(inWindow).length);
      case 'attendanceRate': {
        const chances = held.filter((event) => inWindow(event) && event.day >= firstSeen).length;
        return compare(chances ? (100 * visits.filter(inWindow).length) / chances : null);
      }
      case 'weeksMissed':
      case 'regularWeeks':
        return compare(visits.length ? this.habit(held, visits)[rule.field] : null);
      case 'firstSeenDaysAgo':
        return compare(student.alreadyAttending ? null : today - firstSeen);
      case 'attendedEvent':
        return answer(visits.some((event) => event.id === rule.value));
      case 'contactedLastNDays':
        return answer(
          snapshot.contacts.some(
            ({ studentIds, createdAt }) =>
              studentIds.includes(student.id) &&
              today - dayOf(createdAt, snapshot.ministry.timeZone) <= Number(rule.value),
          ),
        );
      case 'hasConnection':
        return compare(snapshot.staff.some(({ id, active }) => active && leaders.includes(id)));
      case 'connectedTo':
        return answer(leaders.some((id) => values.includes(id)));
      case 'inGroup':
        return answer(
          snapshot.groups
            .filter(({ id }) => values.includes(id))
            .some((group) =>
              group.type === 'smart'
                ? this.isMember(group, student)
                : student.active && group.memberIds.includes(student.id),
            ),
        );
      case 'checklistItem':
        return answer(
          snapshot.ticks.some((t) => t.done && t.itemId === rule.value && t.studentId === student.id),
        );
      case 'missing': {
        const parentPhone = snapshot.parents.find((p) => p.phone && p.studentIds.includes(student.id));
        const details: Record<string, unknown> = {
          ...student,
          school: student.schoolId,
          photo: student.photoKey,
          parentPhone,
        };
        return answer(!details[String(rule.value)]);
      }
    }
  }

  private held(seriesId?: string | null): Gathering[] {
    return this.snapshot.gatherings.filter(
      (event) =>
        event.day <= this.today && event.roll.seats.length && (!seriesId || event.seriesId === seriesId),
    );
  }

  private habit(held: Gathering[], visits: Gathering[]): { weeksMissed: number; regularWeeks: number } {
    const recent = visits.slice(-8).reverse();
    const share = ({ seriesId }: Gathering): number => recent.filter((e) => e.seriesId === seriesId).length;
    const usual = recent.find((event) => share(event) === Math.max(...recent.map(share)))!.seriesId;
    const weeks = [...new Set(held.filter((e) => e.seriesId === usual).map((e) => weekOf(e.day)))];
    const lastWeek = weekOf(recent[0]!.day);
    return {
      weeksMissed: weeks.filter((week) => week > lastWeek && week + 6 < this.today).length,
      regularWeeks: weeks
        .filter((week) => week <= lastWeek)
        .slice(-8)
        .filter((week) => visits.some((event) => weekOf(event.day) === week)).length,
    };
  }
}
