import { parentsByStudent, type SeatedStudent, type Snapshot } from '../../attendance/snapshot';
import { ageOn, nextBirthday } from '../../calendar/birthdays';
import type { Scalar } from '../../contract/groups';
import { GENDERS } from '../../contract/values';
import { FIRST_GRADE, GRADES, LAST_GRADE } from '../../people/grades';
import { recordLabel } from '../catalog';
import { AMOUNTS, type FieldDefinition, IS, IS_NUMBER, reading } from './definition';

interface Detail {
  label: string;
  has: (student: SeatedStudent, snapshot: Snapshot) => boolean;
}

const DETAILS = new Map<Scalar, Detail>([
  ['phone', { label: 'Phone', has: ({ phone }) => phone !== null }],
  ['email', { label: 'Email', has: ({ email }) => email !== null }],
  ['birthDate', { label: 'Birth date', has: ({ birthDate }) => birthDate !== null }],
  ['grade', { label: 'Grade', has: ({ grade }) => grade !== null }],
  ['school', { label: 'School', has: ({ schoolId }) => schoolId !== null }],
  [
    'parentPhone',
    {
      label: 'Parent phone',
      has: ({ id }, { parents }) =>
        (parentsByStudent(parents).get(id) ?? []).some(({ phone }) => phone !== null),
    },
  ],
  ['photo', { label: 'Photo', has: ({ photoKey }) => photoKey !== null }],
]);

const GENDER_WORDS = { female: 'Female', male: 'Male', unspecified: 'Gender unspecified' };

function birthdayWords(days: number | null): string {
  if (days === null) return 'No birth date';
  return `Birthday ${days === 0 ? 'today' : days === 1 ? 'tomorrow' : `in ${days} days`}`;
}

export const STUDENT_FIELDS = {
  grade: {
    label: 'Grade',
    hint: 'Their grade today',
    topic: 'student',
    ops: IS_NUMBER,
    value: { kind: 'number', min: FIRST_GRADE, max: LAST_GRADE, usual: GRADES },
    initial: { op: 'gte', value: 9 },
    sentence: 'Grade {op} {value}',
    unknown: 'no grade',
    ...reading(
      () => (student) => student.grade,
      (grade) => (grade === null ? 'No grade' : `Grade ${grade}`),
    ),
  },
  age: {
    label: 'Age',
    hint: 'In whole years',
    topic: 'student',
    ops: IS_NUMBER,
    value: { kind: 'number', min: 0, max: 120, usual: [11, 12, 13, 14, 15, 16, 17, 18] },
    initial: { op: 'gte', value: 14 },
    sentence: 'Age {op} {value}',
    unknown: 'no birth date',
    ...reading(
      ({ today }) =>
        ({ birthDate }) =>
          birthDate === null ? null : ageOn(birthDate, today),
      (age) => (age === null ? 'No birth date' : `Age ${age}`),
    ),
  },
  gender: {
    label: 'Gender',
    hint: 'Female, male or unspecified',
    topic: 'student',
    ops: IS,
    value: { kind: 'choice', choices: new Map(GENDERS.map((gender) => [gender, gender])) },
    initial: { op: 'eq', value: 'female' },
    sentence: 'Gender {op} {value}',
    ...reading(
      () => (student) => student.gender,
      (gender) => GENDER_WORDS[gender],
    ),
  },
  schoolId: {
    label: 'School',
    hint: 'Where they go today',
    topic: 'student',
    ops: IS,
    value: { kind: 'record', of: 'school' },
    initial: { op: 'eq' },
    sentence: 'School {op} {value}',
    unknown: 'no school',
    ...reading(
      () => (student) => student.schoolId,
      (id, _rule, { snapshot }) => (id === null ? 'No school' : recordLabel(snapshot, 'school', id)),
    ),
  },
  birthdayInDays: {
    label: 'Birthday',
    hint: 'How soon it is. 0 days is today',
    topic: 'student',
    ops: AMOUNTS,
    value: { kind: 'number', min: 0, max: 366, unit: 'day', usual: [0, 1, 6, 13, 30] },
    initial: { op: 'lte', value: 6 },
    sentence: 'Birthday is in {op} {value}',
    unknown: 'no birth date',
    ...reading(({ today }) => {
      const byMonthAndDay = new Map<string, number>();
      return ({ birthDate }) => {
        if (birthDate === null) return null;
        const key = birthDate.slice(5);
        if (!byMonthAndDay.has(key)) byMonthAndDay.set(key, nextBirthday(birthDate, today) - today);
        return byMonthAndDay.get(key) as number;
      };
    }, birthdayWords),
  },
  missing: {
    label: 'Missing details',
    hint: 'No phone, birth date, photo and so on',
    topic: 'student',
    ops: { eq: 'is missing', neq: 'is filled in' },
    value: { kind: 'choice', choices: new Map([...DETAILS].map(([key, { label }]) => [key, label])) },
    initial: { op: 'eq', value: 'phone' },
    sentence: '{value} {op}',
    asks: true,
    ...reading(
      ({ snapshot }, rule) => {
        const { has } = DETAILS.get(String(rule.value)) as Detail;
        return (student) => !has(student, snapshot);
      },
      (missing, rule) => {
        const { label } = DETAILS.get(String(rule.value)) as Detail;
        return missing ? `No ${label.toLowerCase()}` : `${label} on file`;
      },
    ),
  },
} satisfies Record<string, FieldDefinition>;
