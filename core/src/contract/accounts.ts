import { z } from 'zod';
import { isTimeZone } from '../calendar/zones';
import { isEasilyGuessed } from '../people/passwords';
import { isRegion } from '../people/phones';
import { defineRoutes } from './route';
import {
  atMost,
  email,
  firstName,
  id,
  instant,
  itemsOf,
  lastName,
  requiredText,
  stamped,
  stored,
  typedPhone,
} from './values';

export const ministryFields = z.object({
  name: requiredText('Enter the ministry’s name'),
  timeZone: requiredText('Choose a time zone').refine(isTimeZone, 'Choose a time zone'),
  region: z
    .string('Choose a region')
    .max(2, 'Choose a region')
    .toUpperCase()
    .refine(isRegion, 'Choose a region'),
});
export const ministry = ministryFields.extend({ id, createdAt: instant, updatedAt: instant });
export type Ministry = z.infer<typeof ministry>;

const flag = z.boolean();
const permissions = z.object({
  editStudents: flag,
  viewMoments: flag,
  manageGroups: flag,
  manageEvents: flag,
  sendTexts: flag,
});
export const role = z.enum(['admin', 'staff']);

export const staff = z.object({
  ...stored,
  firstName,
  lastName,
  phone: z.string().nullable(),
  email: z.string(),
  role,
  permissions,
  active: flag,
});
export type Staff = z.infer<typeof staff>;

const typedPassword = z.string('Enter your password').max(...atMost(200));
const password = typedPassword
  .min(8, 'Use at least 8 characters')
  .refine((value) => !isEasilyGuessed(value), 'That password is too easy to guess. Try a few words');
const token = z.string('Send the token as it was given').min(1).max(200);

export const session = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  queueKey: z
    .string()
    .describe(
      '32 bytes in hex, the same at each sign-in. A browser encrypts this account’s unsent writes with it',
    ),
  staff,
  ministry,
});
export type Session = z.infer<typeof session>;

/** A form extends these with `phoneIn(region)`, as the server does. */
export const profileFields = z.object({ firstName, lastName, phone: typedPhone });
export const staffFields = profileFields.extend({ email, role, permissions, active: flag });
const staffChanges = staffFields.extend({ permissions: permissions.partial() }).partial();

const signInLink = z.object({ staff, link: z.string(), token, mailed: flag });
export type SignInLink = z.infer<typeof signInLink>;

const currentPassword = typedPassword.optional().describe('Needed when GET /auth/password says so');

const signsIn = { method: 'POST', access: 'public', reply: session } as const;

export const accountRoutes = defineRoutes({
  'auth.signup': {
    ...signsIn,
    path: '/auth/signup',
    summary: 'Create a ministry and its first admin',
    body: z.object({
      ministryName: ministryFields.shape.name,
      timeZone: ministryFields.shape.timeZone,
      region: ministryFields.shape.region.optional(),
      firstName,
      lastName,
      email,
      password,
    }),
    status: 201,
  },
  'auth.login': {
    ...signsIn,
    path: '/auth/login',
    summary: 'Sign in with a password',
    body: z.object({
      email,
      password: typedPassword.min(1, 'Enter your password'),
    }),
  },
  'auth.refresh': {
    ...signsIn,
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    body: z.object({ refreshToken: token }),
  },
  'auth.options': {
    method: 'GET',
    path: '/auth/options',
    summary: 'Say whether this server mails sign-in links, and takes new ministries',
    access: 'public',
    reply: z.object({ mail: flag, signup: flag }),
  },
  'auth.requestLink': {
    method: 'POST',
    path: '/auth/magic-link',
    summary: 'Mail a sign-in link. The answer is the same whether or not the address has an account',
    access: 'public',
    body: z.object({ email }),
    status: 202,
  },
  'auth.verifyLink': {
    ...signsIn,
    path: '/auth/magic-link/verify',
    summary: 'Spend a sign-in link',
    body: z.object({ token }),
  },
  'auth.logout': { method: 'POST', path: '/auth/logout', summary: 'End this sign-in', access: 'staff' },
  'auth.me': {
    method: 'GET',
    path: '/auth/me',
    summary: 'Read the caller and their ministry',
    access: 'staff',
    reply: z.object({ staff, ministry }),
  },
  'auth.updateMe': {
    method: 'PATCH',
    path: '/auth/me',
    summary: 'Change the caller’s own name or phone',
    access: 'staff',
    body: profileFields.partial().extend(stamped),
    reply: staff,
    onRepeat: { read: 'staff.get' },
  },
  'auth.deleteMe': {
    method: 'DELETE',
    path: '/auth/me',
    summary: 'Delete the caller’s account; the last admin cannot',
    access: 'staff',
  },
  'auth.password': {
    method: 'GET',
    path: '/auth/password',
    summary: 'Say whether the caller has a password, and must give it to change it',
    access: 'staff',
    reply: z.object({ isSet: flag, needsCurrent: flag }),
  },
  'auth.setPassword': {
    method: 'PUT',
    path: '/auth/password',
    summary: 'Set the caller’s password, which ends their other sign-ins and links',
    access: 'staff',
    body: z.object({ password, currentPassword }),
  },
  'auth.invite': {
    method: 'POST',
    path: '/auth/invite',
    summary: 'Add a staff member and make their sign-in link',
    access: 'admin',
    body: staffChanges.omit({ active: true }).extend({ firstName, lastName, email }),
    reply: signInLink,
    status: 201,
    onRepeat: 'runAgain',
  },
  'staff.list': {
    method: 'GET',
    path: '/staff',
    summary: 'List staff',
    access: 'staff',
    reply: itemsOf(staff),
  },
  'staff.get': {
    method: 'GET',
    path: '/staff/:id',
    summary: 'Read one staff member',
    access: 'staff',
    reply: staff,
  },
  'staff.update': {
    method: 'PATCH',
    path: '/staff/:id',
    summary: 'Change a staff member’s details, role, permissions or status',
    access: 'admin',
    body: staffChanges.extend(stamped),
    reply: staff,
    onRepeat: { read: 'staff.get' },
  },
  'staff.remove': {
    method: 'DELETE',
    path: '/staff/:id',
    summary: 'Delete a staff member’s account; what they recorded stays, without their name',
    access: 'admin',
  },
  'staff.link': {
    method: 'POST',
    path: '/staff/:id/link',
    summary: 'Make a fresh sign-in link for a staff member, in place of any earlier one',
    access: 'admin',
    reply: signInLink,
    status: 201,
    onRepeat: 'runAgain',
  },
  'ministry.get': {
    method: 'GET',
    path: '/ministry',
    summary: 'Read the ministry’s settings',
    access: 'staff',
    reply: ministry,
  },
  'ministry.update': {
    method: 'PATCH',
    path: '/ministry',
    summary: 'Change the ministry’s name, time zone or region',
    access: 'admin',
    body: ministryFields.partial().extend(stamped),
    reply: ministry,
    onRepeat: { read: 'ministry.get' },
  },
  'ministry.remove': {
    method: 'POST',
    path: '/ministry/deletion',
    summary: 'Delete the ministry and all its data; only its last admin can',
    access: 'admin',
    body: z.object({
      name: ministryFields.shape.name.describe('The ministry’s name, to confirm'),
      currentPassword,
    }),
    // No ministry is left to hold a receipt.
    onRepeat: 'runAgain',
  },
});
