import { z } from 'zod';
import { LIMITS } from './limits';
import { defineRoutes, membership, resource } from './route';
import { id, ownIdentity, requiredText, stamped, stored } from './values';

export const RULE_FIELDS = [
  'attendedLastNWeeks',
  'timesAttended',
  'attendanceRate',
  'lastAttendedDaysAgo',
  'weeksMissed',
  'regularWeeks',
  'firstSeenDaysAgo',
  'attendedEvent',
  'grade',
  'age',
  'gender',
  'schoolId',
  'birthdayInDays',
  'missing',
  'contactedLastNDays',
  'hasConnection',
  'connectedTo',
  'inGroup',
  'checklistItem',
] as const;
export type RuleField = (typeof RULE_FIELDS)[number];

export const RULE_OPS = ['eq', 'neq', 'gte', 'lte', 'in'] as const;
export type RuleOp = (typeof RULE_OPS)[number];

/** A message that starts with the rule's number, counted from 1 as the editor does. */
const aboutRule =
  (problem: string) =>
  ({ path }: { path?: PropertyKey[] }): string =>
    `Rule ${Number(path?.find((step) => typeof step === 'number') ?? 0) + 1}: ${problem}`;

const scalar = z.union([z.string(), z.number(), z.boolean()]);
export type Scalar = z.infer<typeof scalar>;

/** A rule's shape. It is strict, as a misspelt `weeks` would silently widen a group. `checkRules` judges its meaning. */
export const rule = z.strictObject(
  {
    field: z.enum(RULE_FIELDS, { error: aboutRule('there is no such field') }),
    op: z.enum(RULE_OPS, { error: aboutRule('the operator must be eq, neq, gte, lte or in') }),
    value: z.union([scalar, z.array(scalar)], { error: aboutRule('choose a value') }),
    weeks: z.int({ error: aboutRule('weeks must be a whole number') }).nullish(),
    seriesId: z
      .guid({ error: aboutRule('that series was not found') })
      .toLowerCase()
      .nullish(),
  },
  { error: aboutRule('a rule has only field, op, value, weeks and seriesId') },
);
export type Rule = z.infer<typeof rule>;

const match = z.enum(['all', 'any'], 'Choose all or any');
const rules = z.array(rule).max(LIMITS.rulesPerGroup, `Use at most ${LIMITS.rulesPerGroup} rules in a group`);
export interface RuleSet {
  match: z.infer<typeof match>;
  rules: Rule[];
}

export const groupFields = z.object({
  name: requiredText('Enter a name'),
  type: z.enum(['smart', 'managed'], 'Choose smart or managed'),
  match,
  rules,
});
export const group = groupFields.extend({ ...stored, memberIds: z.array(id), memberCount: z.int() });
export type Group = z.infer<typeof group>;

export const groupRoutes = defineRoutes({
  ...resource('groups', {
    one: 'group',
    record: group,
    create: groupFields
      .partial({ match: true, rules: true })
      .extend({ memberIds: z.array(id).optional(), ...ownIdentity }),
    update: groupFields.partial().extend(stamped),
    write: 'manageGroups',
  }),
  ...membership('groupMembers', '/groups/:id/members/:studentId', {
    access: 'manageGroups',
    add: 'Add a student to a managed group',
    remove: 'Take a student out of a managed group',
  }),
});
