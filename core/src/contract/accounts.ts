import { z } from 'zod';
import { isTimeZone } from '../calendar/zones';
import { isRegion } from '../people/phones';
import { defineRoutes } from './route';
import { email, firstName, id, instant, itemsOf, lastName, requiredText, stored } from './values';

export const ministryFields = z.object({
  name: requiredText('Enter the ministry’s name'),
  timeZone: requiredText('Choose a time zone').refine(isTimeZone, 'Choose a time zone'),
  region: z.string('Choose a region').toUpperCase().refine(isRegion, 'Choose a region'),
});
export const ministry = ministryFields.extend({ id, createdAt: instant, updatedAt: instant });
export type Ministry = z.infer<typeof ministry>;

const flag = z.boolean();
export const permissions = z.object({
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

export const password = z
  .string('Enter a password')
  .min(8, 'Use at least 8 characters')
  .max(200, 'Use at most 200 characters');
const token = z.string().min(1).max(200);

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
      password: z.string('Enter your password').min(1, 'Enter your password').max(200),
    }),
  },
  'auth.refresh': {
    ...signsIn,
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    body: z.object({ refreshToken: token }),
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
  'auth.invite': {
    method: 'POST',
    path: '/auth/invite',
    summary: 'Add a staff member and make their sign-in link',
    access: 'admin',
    body: z.object({
      firstName,
      lastName,
      email,
      role: role.optional(),
      permissions: permissions.partial().optional(),
    }),
    reply: z.object({ staff, link: z.string(), token }),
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
});
