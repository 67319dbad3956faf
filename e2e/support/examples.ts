import type { Member } from '@ymd/backend/testing/client';

/** The id of one record of each kind, such as `student`. */
export type Examples = Record<string, string | undefined>;

export async function findExamples(admin: Member): Promise<Examples> {
  const { items: students } = await admin.call('students.list');
  const { items: events } = await admin.call('events.list');
  const { items: groups } = await admin.call('groups.list');
  const { items: moments } = await admin.call('moments.list');
  const { items: parents } = await admin.call('parents.list');
  const inMoment = new Set(moments.flatMap(({ studentIds }) => studentIds));
  const student = students.find(
    ({ id, active, phone, birthDate }) => active && phone && birthDate && inMoment.has(id),
  )?.id;
  return {
    student,
    parent: parents.find(({ studentIds }) => studentIds.includes(student ?? ''))?.id ?? parents[0]?.id,
    event: events
      .sort((a, b) => b.startAt.localeCompare(a.startAt))
      .find(({ studentsPresent }) => studentsPresent > 0)?.id,
    group: groups.find(({ type }) => type === 'smart')?.id,
    managed: groups.find(({ type }) => type === 'managed')?.id,
    checklist: (await admin.call('checklists.list')).items[0]?.id,
    moment: moments[0]?.id,
    template: (await admin.call('templates.list')).items[0]?.id,
    staff: admin.staff.id,
  };
}

const PERSON = { firstName: 'Alexandria-Guadalupe', lastName: 'Abercrombie-Featherstonehaugh' };
const EMAIL = 'alexandria.guadalupe.abercrombie@students.northwestern-consolidated.example.org';
const LONGER = ' of the Northwestern Consolidated Intergenerational Fellowship';

/** Lengthens the names of the examples, and of enough other records that every list shows some. */
export async function lengthenNames(admin: Member, examples: Examples): Promise<void> {
  const named = (kind: string) => (record: { id: string }, index: number) =>
    record.id === examples[kind] || index % 4 === 0;

  for (const { id } of (await admin.call('students.list')).items.filter(named('student')))
    await admin.call('students.update', { params: { id }, body: { ...PERSON, email: EMAIL } });
  for (const { id } of (await admin.call('parents.list')).items.slice(0, 8))
    await admin.call('parents.update', { params: { id }, body: PERSON });
  await admin.call('parents.update', { params: { id: examples.parent! }, body: { ...PERSON, email: EMAIL } });
  for (const { id } of (await admin.call('staff.list')).items.filter(named('staff')))
    await admin.call('staff.update', { params: { id }, body: PERSON });

  for (const kind of ['schools', 'series', 'groups', 'templates'] as const)
    for (const { id, name } of (await admin.call(`${kind}.list`)).items)
      await admin.call(`${kind}.update`, { params: { id }, body: { name: name + LONGER } });
  const { items: events } = await admin.call('events.list');
  const nearest = events.sort((a, b) => b.startAt.localeCompare(a.startAt)).slice(0, 30);
  for (const { id, name } of nearest)
    await admin.call('events.update', { params: { id }, body: { name: name + LONGER } });
  await admin.call('ministry.update', { body: { name: `Riverside Youth${LONGER}` } });
}
