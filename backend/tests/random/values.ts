import { FIELDS as RULE_FIELDS, takes } from '@ymd/core/groups/fields/table';
import { FIELDS as REPORT_FIELDS } from '@ymd/core/reports/fields';
import fc, { type Arbitrary } from 'fast-check';
import { z } from 'zod';
import { PASSWORD } from '../../testing/client';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const { constantFrom: anyOf } = fc;
/** Draws from `usual` three times in four. */
export const mostly = <Usual, Other>(usual: Arbitrary<Usual>, other: Arbitrary<Other>) =>
  fc.oneof({ weight: 3, arbitrary: usual }, other);

export const PROTOTYPE_NAMES = ['__proto__', 'constructor', 'prototype', 'toString', 'hasOwnProperty'];
export const ODD_TEXT = [
  ...PROTOTYPE_NAMES,
  '',
  ' ',
  'a\0b',
  '\ud800',
  'a\udfffb',
  '\u202e',
  '\r\n',
  '=1+1',
  "'; --",
  '%',
  '\\',
  '{x}',
  '👨‍👩‍👧',
  'İß',
  'null',
];
const EDGE_DATES = ['1900-01-01', '1900-01-02', '1969-12-31', '2028-02-29', '2199-12-30', '2199-12-31'];
export const BAD_DATES = ['0000-01-01', '9999-12-31', '2026-02-30', '1899-12-31', '2200-01-01'];

/** A dollar sign would start a placeholder. */
const anyText = (minLength: number, maxLength: number) =>
  fc.string({ unit: 'grapheme', minLength, maxLength }).map((text) => text.replaceAll('$', 'S'));

export const text = (least = 0, most = 100) =>
  fc.oneof(
    { weight: 6, arbitrary: anyText(least, Math.max(least, Math.min(most, 12))) },
    anyOf('x', 'é', '😀', 'a b').map((unit) => [...unit.repeat(most)].slice(0, most).join('')),
    anyOf(...ODD_TEXT),
  );

export const date = mostly(
  fc
    .date({ min: new Date('2026-07-20'), max: new Date('2026-11-08'), noInvalidDate: true })
    .map((day) => day.toISOString().slice(0, 10)),
  anyOf(...EDGE_DATES),
);
const instantOn = (day: string) =>
  fc
    .tuple(
      anyOf('00:00:00', '01:30:00.123456789', '19:00:00', '23:59:59.999'),
      anyOf('Z', '-05:00', '+23:59', '-23:59'),
    )
    .map(([time, offset]) => `${day}T${time}${offset}`);
const instant = date.chain(instantOn);

/** Two dates drawn apart seldom make a range that is allowed. */
const days = anyOf(
  ['1900-01-01', '1900-01-07'],
  ['1900-01-03', '1909-12-31'],
  ['2016-10-15', '2026-10-14'],
  ['2026-10-07', '2026-10-09'],
  ['2199-12-25', '2199-12-31'],
);
const RANGES: Record<string, Arbitrary<object>> = {
  from: days.map(([from, to]) => ({ from, to })),
  startAt: days.chain(([first, last]) => fc.record({ startAt: instantOn(first), endAt: instantOn(last) })),
};

export const phone = anyOf(
  '2025550123',
  '(312) 555-0101',
  '+44 7400 123456',
  '+800 1234 5678',
  '+54 9 11 2345 6789',
  '٢٠٢٥٥٥٠١٢٣',
);
const email = anyOf('$newEmail', '$newEmail', '$adminEmail', '$adminEmail', `${'a'.repeat(242)}@example.org`);

const STUDENT = anyOf('$student', '$duplicate');
/** The record that a field of this name usually means. `$seen7` is any id that was used before, of whatever kind. */
const RECORDS: Record<string, Arbitrary<string>> = {
  id: fc.uuid(),
  studentId: STUDENT,
  studentIds: STUDENT,
  memberIds: STUDENT,
  duplicateId: STUDENT,
  personId: mostly(STUDENT, anyOf('$volunteer', '$admin')),
  staffId: anyOf('$volunteer', '$admin'),
  groupId: anyOf('$group', '$smartGroup'),
  schoolId: anyOf('$school'),
  seriesId: anyOf('$series'),
  itemId: anyOf('$item'),
};
export const seenId = fc.nat(999).map((index) => `$seen${index}`);

const RULE_RECORDS = { 'staff member': '$volunteer', 'checklist item': '$item', group: '$smartGroup' };
const rule = fc.oneof(
  ...Object.entries(RULE_FIELDS).map(([field, { ops, value: kind }]) => {
    const value: Arbitrary<unknown> =
      kind.kind === 'number'
        ? fc.integer(kind)
        : anyOf(...(kind.kind === 'choice' ? kind.choices.keys() : [RULE_RECORDS[kind.of] ?? `$${kind.of}`]));
    return anyOf(...Object.keys(ops)).chain((op) =>
      fc.record(
        {
          field: fc.constant(field),
          op: fc.constant(op),
          value: op === 'in' ? fc.array(value, { minLength: 1 }) : value,
          ...(takes(field as never, 'weeks') && { weeks: fc.integer({ min: 1, max: 520 }) }),
          ...(takes(field as never, 'series') && { seriesId: RECORDS.seriesId }),
        },
        { requiredKeys: ['field', 'op', 'value'] },
      ),
    );
  }),
);

/** Values that pass the checks which a JSON schema cannot express, by the field's name. */
const LIKELY: Record<string, Arbitrary<unknown>> = {
  timeZone: anyOf(
    'America/Chicago',
    'Pacific/Kiritimati',
    'Etc/GMT+12',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Africa/Monrovia',
    'asia/manila',
    'EST5EDT',
    '+05:30',
    '-00:30',
    '−23',
  ),
  password: anyOf(PASSWORD),
  currentPassword: anyOf(PASSWORD),
  token: anyOf('$linkToken'),
  refreshToken: anyOf('$refreshToken'),
  sheet: anyOf(''),
  mapping: anyOf({}, { '#1': 'name' }, { '#2': null }),
  region: anyOf('US', 'gb', 'AR', 'TA'),
  phone,
  email,
  birthDate: date,
  notes: text(0, 5000),
  rules: fc.array(rule, { minLength: 1, maxLength: 4 }),
  fields: fc.subarray([...Object.keys(REPORT_FIELDS), 'checklist:$item'], { minLength: 1 }),
  weeks: anyOf(4, 12, 52),
  weekStart: anyOf('2026-10-05', '2026-10-12', '1900-01-01', '2199-12-30'),
  key: anyOf('9', 'none', 'female', 'guests', '$school', '$series', 'drifting'),
  dryRun: anyOf('true', 'false'),
  leaveOutByAge: anyOf('true', 'false'),
  firstYear: anyOf('1900', '2026', '2199'),
};

function ofType(schema: JsonSchema, name: string): Arbitrary<unknown> {
  const { type, format, minimum = -1e6, maximum = 1e6 } = schema;
  const choices =
    schema.anyOf ?? (Array.isArray(type) ? type.map((each) => ({ ...schema, type: each })) : null);
  if (choices) return fc.oneof(...choices.map((choice) => ofType(choice, name)));
  if (schema.enum) return anyOf(...schema.enum);
  if (format === 'uuid') return mostly(RECORDS[name] ?? seenId, fc.oneof(seenId, fc.uuid()));
  if (format === 'date') return date;
  if (format === 'date-time') return instant;
  switch (type) {
    case 'string':
      return text(schema.minLength, schema.maxLength);
    case 'integer':
      return fc.integer({ min: minimum, max: maximum });
    case 'number':
      return fc.double({ min: minimum, max: maximum, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array':
      return fc.array(ofType(schema.items as JsonSchema, name), { minLength: schema.minItems, maxLength: 4 });
    case 'object':
      return schema.propertyNames
        ? fc.dictionary(
            anyOf('#1', '#2', '#0', 'Name', ...ODD_TEXT),
            ofType(schema.additionalProperties as JsonSchema, name),
            { maxKeys: 2 },
          )
        : fc.record(fieldsOf(schema), { requiredKeys: schema.required ?? [] });
  }
  throw new Error(`No values are known for ${name}: ${JSON.stringify(schema)}`);
}

function fieldsOf({ properties = {} }: JsonSchema): Record<string, Arbitrary<unknown>> {
  return Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => {
      const any = ofType(schema as JsonSchema, name);
      return [name, LIKELY[name] ? mostly(LIKELY[name], any) : any];
    }),
  );
}

export const jsonSchemaOf = (schema: z.ZodType) => z.toJSONSchema(schema, { io: 'input' });

/** An object for a schema: wholly random or, more often, a valid example with a few random fields. */
export function objectFor(schema: z.ZodType, example: object = {}): Arbitrary<object> {
  const described = jsonSchemaOf(schema);
  const fields = fieldsOf(described);
  const names = Object.keys(fields);
  const changed = fc
    .subarray(names, { maxLength: Math.min(3, Math.ceil(names.length / 2)) })
    .chain((some) => fc.record(Object.fromEntries(some.map((name) => [name, fields[name]]))));
  const ranges = names.flatMap((name) => RANGES[name] ?? []);
  return mostly(
    fc.oneof(changed, ...ranges).map((changes) => ({ ...example, ...changes })),
    ofType(described, '') as Arbitrary<object>,
  );
}
