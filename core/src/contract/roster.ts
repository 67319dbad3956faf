import { z } from 'zod';
import { LIMITS } from './limits';
import { defineRoutes, membership, resource } from './route';
import {
  blankable,
  email,
  firstName,
  gender,
  grade,
  id,
  itemsOf,
  lastName,
  ownIdentity,
  plainDate,
  requiredText,
  stamped,
  stored,
  studentIds,
  text,
  typedPhone,
} from './values';

/** A form extends these with `phoneIn(region)` and `birthDateBy(today)`, as the server does. */
export const studentFields = z.object({
  firstName,
  lastName,
  preferredName: blankable(text(LIMITS.nameLength)),
  gender,
  birthDate: blankable(plainDate),
  grade: grade.nullable(),
  schoolId: id.nullable(),
  phone: typedPhone,
  email: blankable(email),
  notes: blankable(text(LIMITS.longTextLength)),
  active: z.boolean(),
  alreadyAttending: z.boolean(),
  doNotText: z.boolean(),
});

const maybeText = z.string().nullable();
const contactable = { phone: maybeText, email: maybeText };

export const student = studentFields.extend({
  ...stored,
  ...contactable,
  preferredName: maybeText,
  birthDate: plainDate.nullable(),
  notes: maybeText,
  photoKey: maybeText,
});
export type Student = z.infer<typeof student>;

/** What a new student has where the create is silent. */
export const STUDENT_DEFAULTS = {
  preferredName: null,
  gender: 'unspecified',
  birthDate: null,
  grade: null,
  schoolId: null,
  phone: null,
  email: null,
  notes: null,
  photoKey: null,
  active: true,
  alreadyAttending: false,
  doNotText: false,
} as const satisfies Partial<Student>;

export const parentFields = z.object({
  firstName,
  lastName,
  phone: typedPhone,
  email: blankable(email),
  relation: blankable(text(LIMITS.nameLength)),
  doNotText: z.boolean(),
});
export const parent = parentFields.extend({
  ...stored,
  ...contactable,
  relation: maybeText,
  studentIds: z.array(id),
});
export type Parent = z.infer<typeof parent>;
export const PARENT_DEFAULTS = {
  phone: null,
  email: null,
  relation: null,
  doNotText: false,
} as const satisfies Partial<Parent>;

const schoolFields = z.object({ name: requiredText('Enter a name') });
export const school = schoolFields.extend(stored);
export type School = z.infer<typeof school>;

export const connection = z.object({ id, staffId: id, studentId: id, since: plainDate });
export type Connection = z.infer<typeof connection>;

const promotion = z.object({ id: id.nullable(), promoted: z.int(), archived: z.int() });

const students = resource('students', {
  one: 'student',
  record: student,
  create: studentFields.partial().extend({ firstName, lastName, ...ownIdentity }),
  update: studentFields.partial().extend(stamped),
  write: 'editStudents',
});

export const rosterRoutes = defineRoutes({
  ...students,
  'students.create': {
    ...students['students.create'],
    openFields: ['firstName', 'lastName', 'gender', 'grade', 'schoolId'],
  },
  'students.remove': {
    ...students['students.remove'],
    summary: 'Erase a student for good; past headcounts stay',
    access: 'admin',
  },
  'students.merge': {
    method: 'POST',
    path: '/students/:id/merge',
    summary: 'Merge a duplicate into this student',
    access: 'admin',
    body: z.object({ duplicateId: id }),
    reply: student,
    onRepeat: { read: 'students.get' },
  },
  ...resource('parents', {
    one: 'parent',
    record: parent,
    create: parentFields
      .partial()
      .extend({ firstName, lastName, studentIds: studentIds.optional(), ...ownIdentity }),
    update: parentFields.partial().extend(stamped),
    write: 'editStudents',
  }),
  ...membership('parentLinks', '/parents/:id/students/:studentId', {
    access: 'editStudents',
    add: 'Link a parent to a student',
    remove: 'Unlink a parent from a student',
  }),
  ...resource('schools', {
    one: 'school',
    record: school,
    create: schoolFields.extend(ownIdentity),
    update: schoolFields.partial().extend(stamped),
    write: 'editStudents',
  }),

  // Anyone may connect or disconnect themselves. The service asks for editStudents to change another's.
  'connections.list': {
    method: 'GET',
    path: '/connections',
    summary: 'List connections',
    access: 'staff',
    reply: itemsOf(connection),
  },
  'connections.get': {
    method: 'GET',
    path: '/connections/:id',
    summary: 'Read one connection',
    access: 'staff',
    reply: connection,
  },
  'connections.create': {
    method: 'POST',
    path: '/connections',
    summary: 'Connect a staff member (by default the caller) to a student',
    access: 'staff',
    body: z.object({ staffId: id.optional(), studentId: id, since: plainDate.optional(), ...ownIdentity }),
    reply: connection,
    status: 201,
    onRepeat: { read: 'connections.get' },
  },
  'connections.update': {
    method: 'PATCH',
    path: '/connections/:id',
    summary: 'Change when a connection began',
    access: 'staff',
    body: z.object({ since: plainDate.optional(), ...stamped }),
    reply: connection,
    onRepeat: { read: 'connections.get' },
  },
  'connections.remove': {
    method: 'DELETE',
    path: '/connections/:id',
    summary: 'End a connection',
    access: 'staff',
  },
  ...membership('staffStudents', '/staff/:id/students/:studentId', {
    access: 'staff',
    add: 'Connect a staff member to a student, without needing the connection’s id',
    remove: 'Disconnect a staff member from a student',
  }),

  'promotions.list': {
    method: 'GET',
    path: '/ministry/promotions',
    summary: 'List the starts of school years, newest first',
    access: 'admin',
    reply: itemsOf(promotion.extend({ id, createdAt: stored.createdAt })),
  },
  'promotions.create': {
    method: 'POST',
    path: '/ministry/promotions',
    summary: 'Start a new school year: move each grade up and archive grade 12',
    access: 'admin',
    query: z.object({ dryRun: z.stringbool().optional() }),
    body: z.object({}).optional(),
    reply: promotion,
    status: 201,
    onRepeat: 'sameReply',
  },
  'promotions.remove': {
    method: 'DELETE',
    path: '/ministry/promotions/:id',
    summary: 'Undo the start of a school year',
    access: 'admin',
  },
});
