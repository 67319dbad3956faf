import { z } from 'zod';
import { inFigures, LIMITS } from './limits';
import { defineRoutes, membership, resource } from './route';
import { id, itemsOf, ownIdentity, requiredText, stamped, stored, studentIds } from './values';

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

const RULE_OPS = ['eq', 'neq', 'gte', 'lte', 'in'] as const;
export type RuleOp = (typeof RULE_OPS)[number];

/** A message that starts with the rule's number, counted from 1 as the editor does. */
const aboutRule =
  (problem: string) =>
  ({ path }: { path?: PropertyKey[] }): string =>
    `Rule ${Number(path?.find((step) => typeof step === 'number') ?? 0) + 1}: ${problem}`;

const scalar = z.union([z.string(), z.number(), z.boolean()]);
export type Scalar = z.infer<typeof scalar>;
const ruleValue = z.union([z.string().max(LIMITS.nameLength), z.number(), z.boolean()]);
const CHOOSE_VALUE = aboutRule('choose a value');
const TOO_MANY_VALUES = aboutRule(`choose at most ${inFigures(LIMITS.valuesPerRule)} values`);

/** A rule's shape. It is strict, as a misspelt `weeks` would silently widen a group. `checkRules` judges its meaning. */
export const rule = z.strictObject(
  {
    field: z.enum(RULE_FIELDS, { error: aboutRule('there is no such field') }),
    op: z.enum(RULE_OPS, { error: aboutRule('the operator must be eq, neq, gte, lte or in') }),
    value: z.union([ruleValue, z.array(ruleValue).max(LIMITS.valuesPerRule, { error: TOO_MANY_VALUES })], {
      error: CHOOSE_VALUE,
    }),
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

const actual = scalar.nullable().describe('The student’s own value; null where it is unknown');

const member = z.object({
  id,
  firstName: z.string(),
  lastName: z.string(),
  preferredName: z.string().nullable(),
  reason: z.string().nullable().describe('Why they are in a smart group, in words'),
  matched: z.array(z.object({ field: z.enum(RULE_FIELDS), actual })),
});
export type Member = z.infer<typeof member>;

const preview = z.object({
  count: z.int(),
  total: z.int().describe('All active students'),
  items: z.array(member),
  rules: z.array(z.object({ count: z.int() })).describe('How many students each rule lets through alone'),
  leftOut: z
    .array(z.object({ reason: z.string(), studentIds: z.array(id) }))
    .describe('Students who are out only because a value is unknown'),
  joining: z.array(id).describe('With `groupId`: who is not in that group today'),
  leaving: z.array(id).describe('With `groupId`: who is in that group today, and would not be'),
});
export type Preview = z.infer<typeof preview>;

const verdict = groupFields.omit({ rules: true }).extend({
  groupId: id,
  member: z.boolean(),
  rules: z.array(
    z.object({
      passed: z.boolean(),
      actual,
      sentence: z.string(),
      detail: z.string(),
      groupIds: z.array(id).describe('The groups that the rule names. Their verdicts are in `nested`'),
    }),
  ),
});
export type Verdict = z.infer<typeof verdict>;

const explanation = verdict.extend({ archived: z.boolean(), nested: z.array(verdict) });
export type Explanation = z.infer<typeof explanation>;

const readyMade = z.object({
  key: z.string(),
  name: z.string(),
  description: z.string(),
  match,
  rules,
  memberCount: z.int(),
});
export type ReadyMadeCount = z.infer<typeof readyMade>;

const studentGroup = groupFields.pick({ name: true, type: true }).extend({ id, reason: member.shape.reason });
export type StudentGroup = z.infer<typeof studentGroup>;

export const groupRoutes = defineRoutes({
  ...resource('groups', {
    one: 'group',
    record: group,
    create: groupFields
      .partial({ match: true, rules: true })
      .extend({ memberIds: studentIds.optional(), ...ownIdentity }),
    update: groupFields.partial().extend(stamped),
    write: 'manageGroups',
  }),
  ...membership('groupMembers', '/groups/:id/members/:studentId', {
    access: 'manageGroups',
    add: 'Add a student to a managed group',
    remove: 'Take a student out of a managed group',
  }),
  'groupMembers.list': {
    method: 'GET',
    path: '/groups/:id/members',
    summary: 'List a group’s members as of now, with the values that matched',
    access: 'staff',
    reply: itemsOf(member),
  },
  'groups.preview': {
    method: 'POST',
    path: '/groups/preview',
    summary: 'Try rules without saving them',
    access: 'staff',
    readOnly: true,
    body: z.object({ match: match.optional(), rules, groupId: id.optional() }),
    reply: preview,
  },
  'groups.explain': {
    method: 'GET',
    path: '/groups/:id/explain/:studentId',
    summary: 'Show which of a group’s rules a student passes, through nested groups',
    access: 'staff',
    reply: explanation,
  },
  'groups.ofStudent': {
    method: 'GET',
    path: '/students/:id/groups',
    summary: 'List the groups that a student is in, and why',
    access: 'staff',
    reply: itemsOf(studentGroup),
  },
  'readyMadeGroups.list': {
    method: 'GET',
    path: '/groups/ready-made',
    summary: 'List the ready-made groups with today’s counts',
    access: 'staff',
    reply: itemsOf(readyMade),
  },
  'readyMadeGroups.members': {
    method: 'GET',
    path: '/groups/ready-made/:key',
    params: z.object({ key: z.string() }),
    summary: 'List who a ready-made group would hold, without making it',
    access: 'staff',
    reply: itemsOf(member),
  },
});
