import type { Member } from '../../testing/client';

const STUDENTS = 30;
const DATES = Array.from({ length: 20 }, (_, day) => `2025-09-${String(day + 1).padStart(2, '0')}`);

function file(headings: string[], name: string, cells: (row: number) => string[]) {
  const rows = Array.from({ length: STUDENTS }, (_, row) => [`Row ${row}`, name, ...cells(row)]);
  return { name: 'file.csv', bytes: [['First name', 'Last name', ...headings], ...rows].join('\n') };
}

/** Imports in which every record is new and bears the file's name, and what each adds when it is whole. */
export const IMPORTS = {
  roster: {
    send: (member: Member, name: string) =>
      member.send('imports.roster', {
        file: file(['School', 'Parent first name', 'Parent last name'], name, (row) => [
          name,
          `Parent ${row}`,
          name,
        ]),
      }),
    whole: {
      students: STUDENTS,
      schools: 1,
      parents: STUDENTS,
      links: STUDENTS,
      series: 0,
      events: 0,
      marks: 0,
    },
  },
  history: {
    send: (member: Member, name: string) =>
      member.send('imports.attendance', {
        file: file(DATES, name, () => DATES.map(() => 'x')),
        body: { seriesName: name },
      }),
    whole: {
      students: STUDENTS,
      schools: 0,
      parents: 0,
      links: 0,
      series: 1,
      events: DATES.length,
      marks: STUDENTS * DATES.length,
    },
  },
};

/** What the ministry holds of a file. */
export async function heldOf(admin: Member, name: string) {
  const named = async (
    list: 'students.list' | 'schools.list' | 'parents.list' | 'series.list' | 'events.list',
  ) => ((await admin.call(list)).items as any[]).filter((item) => (item.lastName ?? item.name) === name);
  const [parents, events] = [await named('parents.list'), await named('events.list')];
  return {
    students: (await named('students.list')).length,
    schools: (await named('schools.list')).length,
    parents: parents.length,
    links: parents.flatMap(({ studentIds }) => studentIds).length,
    series: (await named('series.list')).length,
    events: events.length,
    marks: events.reduce((sum, { studentsPresent }) => sum + studentsPresent, 0),
  };
}
