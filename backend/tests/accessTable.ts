import type { Permission } from '@ymd/core/contract/access';
import { PASSWORD } from '../testing/client';
import { at } from './support';

/** A valid request. A string such as `$student` stands for the id of such a record; see accessMinistry.ts. */
export interface Sample {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  file?: { name: string; bytes: string };
}
export type Need = 'nothing' | 'signIn' | Permission | 'admin';
export type Row = [Need, Sample?];

const on = (id: string, body?: object): Sample => ({ params: { id }, body });
const withStudent = (id: string): Sample => ({ params: { id, studentId: '$student' } });
const person = { firstName: 'Ana', lastName: 'Ames' };
const name = { name: 'Another' };
const studentIds = ['$student'];
const filters = { seriesId: '$series', groupId: '$group' };
const rules = [
  { field: 'schoolId', op: 'eq', value: '$school' },
  { field: 'inGroup', op: 'eq', value: '$group' },
  { field: 'attendedEvent', op: 'eq', value: '$event' },
  { field: 'connectedTo', op: 'eq', value: '$volunteer' },
  { field: 'checklistItem', op: 'eq', value: '$item' },
  { field: 'timesAttended', op: 'gte', value: 1, seriesId: '$series' },
];
const roster = { name: 'roster.csv', bytes: 'First name,Last name\nAna,Ames\n' };

function record(
  things: string,
  id: string,
  [read, write]: [Need, Need],
  create: object,
  update: object,
): Record<string, Row> {
  return {
    [`${things}.list`]: [read],
    [`${things}.get`]: [read, on(id)],
    [`${things}.create`]: [write, { body: create }],
    [`${things}.update`]: [write, on(id, update)],
    [`${things}.remove`]: [write, on(id)],
  };
}

/** What each route needs. It never reads the contract's own rules, so a mistake there shows up here. */
export const ACCESS: Record<string, Row> = {
  health: ['nothing'],
  'auth.options': ['nothing'],
  'auth.signup': [
    'nothing',
    { body: { ...person, ministryName: 'New', timeZone: 'UTC', email: '$newEmail', password: PASSWORD } },
  ],
  'auth.login': ['nothing', { body: { email: '$adminEmail', password: PASSWORD } }],
  'auth.refresh': ['nothing', { body: { refreshToken: '$refreshToken' } }],
  'auth.requestLink': ['nothing', { body: { email: '$adminEmail' } }],
  'auth.verifyLink': ['nothing', { body: { token: '$linkToken' } }],

  'auth.logout': ['signIn'],
  'auth.me': ['signIn'],
  'auth.updateMe': ['signIn', { body: person }],
  'auth.deleteMe': ['signIn'],
  'auth.password': ['signIn'],
  'auth.setPassword': ['signIn', { body: { password: 'lanterns on the pier', currentPassword: PASSWORD } }],
  'auth.invite': ['admin', { body: { ...person, email: '$newEmail' } }],
  'staff.list': ['signIn'],
  'staff.get': ['signIn', on('$volunteer')],
  'staff.update': ['admin', on('$volunteer', { role: 'admin' })],
  'staff.remove': ['admin', on('$volunteer')],
  'staff.link': ['admin', on('$volunteer')],
  'ministry.get': ['signIn'],
  'ministry.update': ['admin', { body: name }],
  'ministry.remove': ['admin', { body: { name: 'Example Youth', currentPassword: PASSWORD } }],
  'ministry.export': ['admin'],
  'audit.list': ['admin'],
  'promotions.list': ['admin'],
  'promotions.create': ['admin'],
  'promotions.remove': ['admin', on('$promotion')],

  ...record(
    'students',
    '$student',
    ['signIn', 'editStudents'],
    { ...person, schoolId: '$school', notes: 'More than a quick add' },
    { schoolId: '$school' },
  ),
  'students.remove': ['admin', on('$student')],
  'students.merge': ['admin', on('$student', { duplicateId: '$duplicate' })],
  'photos.upload': ['editStudents', { ...on('$student'), file: { name: 'photo.png', bytes: 'picture' } }],
  'photos.remove': ['editStudents', on('$student')],
  'media.get': ['signIn', { params: { key: '$photo' } }],
  ...record('parents', '$parent', ['signIn', 'editStudents'], { ...person, studentIds }, person),
  'parentLinks.add': ['editStudents', withStudent('$parent')],
  'parentLinks.remove': ['editStudents', withStudent('$parent')],
  ...record('schools', '$school', ['signIn', 'editStudents'], name, name),
  ...record(
    'connections',
    '$connection',
    ['signIn', 'signIn'],
    { staffId: '$volunteer', studentId: '$student' },
    { since: '2026-09-01' },
  ),
  'staffStudents.add': ['signIn', withStudent('$volunteer')],
  'staffStudents.remove': ['signIn', withStudent('$volunteer')],

  ...record('series', '$series', ['signIn', 'manageEvents'], name, name),
  ...record(
    'events',
    '$event',
    ['signIn', 'manageEvents'],
    { ...name, startAt: at('2026-10-07'), endAt: at('2026-10-07', '20:00'), seriesId: '$series' },
    { seriesId: '$series' },
  ),
  'guests.add': ['signIn', on('$event', { count: 1 })],
  'attendance.list': ['signIn', on('$event')],
  'attendance.mark': [
    'signIn',
    on('$event', {
      marks: [
        { personId: '$student', personType: 'student', present: true },
        { personId: '$volunteer', personType: 'staff', present: true },
      ],
    }),
  ],
  'stats.trends': ['signIn', { query: filters }],
  'stats.week': ['signIn', { params: { weekStart: '2026-10-05' }, query: filters }],
  'stats.reach': ['signIn', { query: filters }],
  'stats.names': ['signIn', { query: { ...filters, figure: 'came' } }],
  'stats.summary': ['signIn'],
  'stats.event': ['signIn', on('$event')],
  'stats.student': ['signIn', on('$student')],

  ...record('moments', '$moment', ['signIn', 'signIn'], { studentIds, body: 'Talked' }, { studentIds }),
  'moments.list': ['signIn', { query: { studentId: '$student' } }],
  ...record('contacts', '$call', ['signIn', 'signIn'], { studentIds, channel: 'call' }, { outcome: 'sent' }),
  ...record('templates', '$template', ['sendTexts', 'sendTexts'], { ...name, body: 'Hello' }, name),
  'recipients.ofGroup': ['sendTexts', on('$group')],
  'recipients.ofStudents': ['sendTexts', { body: { studentIds } }],

  ...record(
    'groups',
    '$group',
    ['signIn', 'manageGroups'],
    { ...name, type: 'managed', memberIds: studentIds },
    name,
  ),
  'groups.update': ['manageGroups', on('$smartGroup', { type: 'smart', match: 'all', rules })],
  'groupMembers.list': ['signIn', on('$group')],
  'groupMembers.add': ['manageGroups', withStudent('$group')],
  'groupMembers.remove': ['manageGroups', withStudent('$group')],
  'groups.preview': ['signIn', { body: { rules, groupId: '$smartGroup' } }],
  'groups.explain': ['signIn', withStudent('$smartGroup')],
  'groups.ofStudent': ['signIn', on('$student')],
  'readyMadeGroups.list': ['signIn'],
  'readyMadeGroups.members': ['signIn', { params: { key: 'drifting' } }],
  ...record(
    'checklists',
    '$checklist',
    ['signIn', 'manageGroups'],
    { groupId: '$group', title: 'Forms' },
    { title: 'Forms' },
  ),
  'ticks.list': ['signIn', on('$checklist')],
  'ticks.set': [
    'signIn',
    on('$checklist', { ticks: [{ itemId: '$item', studentId: '$student', done: true }] }),
  ],

  'reports.ofGroup': ['manageGroups', { ...on('$group'), query: { seriesId: '$series' } }],
  'reports.ofNames': ['manageGroups', { body: { studentIds, seriesId: '$series' } }],
  'reports.logExport': ['manageGroups', { body: { groupId: '$group', format: 'csv', rows: 1, columns: 1 } }],
  ...record('layouts', '$layout', ['manageGroups', 'manageGroups'], { ...name, fields: ['grade'] }, name),

  'imports.columns': ['admin', { file: roster, body: { kind: 'roster' } }],
  'imports.roster': ['admin', { file: roster }],
  'imports.attendance': [
    'admin',
    {
      file: { name: 'visits.csv', bytes: 'Name,Date\nAna Ames,2026-09-02\n' },
      body: { seriesId: '$series' },
    },
  ],
  'imports.list': ['admin'],
  'imports.get': ['admin', on('$import')],
  'imports.remove': ['admin', on('$import')],
};

/** Requests whose need depends on what they set, or on whose record they change. */
const VARIANTS: [what: string, route: string, ...Row][] = [
  [
    'a quick add',
    'students.create',
    'signIn',
    { body: { ...person, gender: 'female', grade: 9, schoolId: '$school' } },
  ],
  ['counting guests', 'events.update', 'signIn', on('$event', { guests: 3 })],
  ['renaming along with guests', 'events.update', 'manageEvents', on('$event', { ...name, guests: 3 })],
  ['logging a text', 'contacts.create', 'sendTexts', { body: { studentIds, channel: 'text' } }],
  ['another’s call', 'contacts.update', 'admin', on('$adminCall', { outcome: 'sent' })],
  ['another’s call', 'contacts.remove', 'admin', on('$adminCall')],
  ['another’s moment', 'moments.update', 'admin', on('$sharedMoment', { body: 'Changed' })],
  ['another’s moment', 'moments.remove', 'admin', on('$sharedMoment')],
  [
    'for another',
    'connections.create',
    'editStudents',
    { body: { staffId: '$admin', studentId: '$student' } },
  ],
  ['for another', 'connections.update', 'editStudents', on('$adminConnection', { since: '2026-09-01' })],
  ['for another', 'connections.remove', 'editStudents', on('$adminConnection')],
  ['for another', 'staffStudents.add', 'editStudents', withStudent('$admin')],
  ['for another', 'staffStudents.remove', 'editStudents', withStudent('$admin')],
];

export const cases = [
  ...Object.entries(ACCESS).map(([route, row]) => [route, route, ...row]),
  ...VARIANTS.map(([what, route, ...row]) => [`${route}, ${what}`, route, ...row]),
].map(([title, route, need, sample]: [string, string, ...Row]) => ({ title, route, need, sample }));
export const guarded = cases.filter(({ need }) => need !== 'nothing');
