import { foldName } from '../people/names';
import { oneLine } from './cells';
import { looksLikeDate } from './dates';
import {
  DATE_COLUMN,
  type Field,
  FIELDS_OF,
  type ImportKind,
  type OwnField,
  PARENT_SLOTS,
  PARENT_SPELLINGS,
  type ParentPart,
  type Reading,
  SPELLINGS,
} from './fields';

const wordSet = (words: string): Set<string> => new Set(words.split(' '));

const QUESTION_WORDS = wordSet(
  'what whats which when is are was were will be do does did your you their his her the a an of for in to s 1 please enter ' +
    'select provide list best current currently this next fall entering attend attending number address legal optional required',
);
const STUDENT_WORDS = wordSet(
  'student students child childs youth teen teens participant participants camper kid',
);
const PARENT_WORDS = wordSet('parent parents guardian guardians caregiver');
/** An aside with one of these changes whose detail it is: "Phone (home)" is not the student's phone. */
const OTHER_OWNERS = /\b(home|work|emergency|doctor|landline|then|time|leaders?|staff)\b/;
const ORDINALS: Record<string, string> = {
  primary: '1',
  second: '2',
  secondary: '2',
  other: '2',
  '2nd': '2',
};
const RELATIONS: [RegExp, string][] = [
  [/^(mother|mom|mum)s?$/, 'Mother'],
  [/^(father|dad)s?$/, 'Father'],
];

function wordsOf(heading: string): string[] {
  return foldName(heading.normalize('NFKC').replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\b(20\d\d\W(20)?\d\d|school year|go(es)? to)\b/g, ' ')
    .replace(/\b(parent|guardian|student|mother|father)(?=[a-z]{3})/g, '$1 ')
    .replace(/([a-z])(\d)/g, '$1 $2 ')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

const relationWord = (word: string): string | undefined => RELATIONS.find(([words]) => words.test(word))?.[1];

/** "Mother" for a column headed "Mom's cell". */
export function relationIn(heading: string): string | null {
  return wordsOf(heading).map(relationWord).find(Boolean) ?? null;
}

interface Match<Name> {
  name: Name;
  /** Of two columns that could be the same field, the lower rank is taken. */
  rank: number;
}

function indexSpellings<Name extends string>(table: [Name, string][]): Map<string, Match<Name>> {
  return new Map(
    table.flatMap(([name, spellings]) =>
      spellings.split('|').map((spelling, rank) => [spelling.replaceAll(' ', ''), { name, rank }] as const),
    ),
  );
}

const ownSpellings = (kind: ImportKind): Map<string, Match<OwnField>> =>
  indexSpellings(
    (Object.entries(SPELLINGS) as [OwnField, string][]).filter(([name]) => FIELDS_OF[kind].includes(name)),
  );
const OWN = { roster: ownSpellings('roster'), attendance: ownSpellings('attendance') };
const PARENT = indexSpellings(Object.entries(PARENT_SPELLINGS) as [ParentPart, string][]);

function lookUp<Name>(index: Map<string, Match<Name>>, words: string[]): Match<Name> | undefined {
  const plain = words.filter((word) => !QUESTION_WORDS.has(word) && !STUDENT_WORDS.has(word));
  const match = index.get(words.join('')) ?? index.get(plain.join(''));
  // On a form, "Student's email" is the student's and a bare "Email address" is whoever filled it in.
  const saysStudent = words.length > 1 && words.some((word) => STUDENT_WORDS.has(word));
  return match && saysStudent ? { ...match, rank: match.rank - 100 } : match;
}

/** A heading's words, then its words without an aside such as "(if they have one)". */
function phrasings(heading: string): string[][] {
  const [, main = '', aside = ''] = /^(.*?)(?:([(?[]| - |, if\b).*)?$/s.exec(heading) ?? [];
  const rest = heading.slice(main.length).toLowerCase();
  return aside && !OTHER_OWNERS.test(rest) ? [wordsOf(heading), wordsOf(main)] : [wordsOf(heading)];
}

const isParentWord = (word: string): boolean => PARENT_WORDS.has(word) || relationWord(word) !== undefined;

function matchParent(words: string[]): (Match<ParentPart> & { who: string }) | undefined {
  if (!words.some(isParentWord)) return undefined;
  const ordinal = (word: string): string | undefined =>
    /^\d$/.test(word) ? word : Object.hasOwn(ORDINALS, word) ? ORDINALS[word] : undefined;
  const match = lookUp(
    PARENT,
    words.filter((word) => !isParentWord(word) && !ordinal(word) && word !== 'or'),
  );
  const who = words.map(relationWord).find(Boolean) ?? words.map(ordinal).find(Boolean) ?? '1';
  return match && { ...match, who };
}

/** Matches headings in turn, giving each parent that they speak of the next free slot. */
function headingMatcher(kind: ImportKind): (heading: string) => Match<Field> | undefined {
  const parents: string[] = [];
  const repeats = new Map<string, number>();
  return (heading) => {
    const options = phrasings(heading);
    if (!options[0]?.some(isParentWord))
      return options.map((words) => lookUp(OWN[kind], words)).find(Boolean);
    const match = kind === 'roster' ? options.map(matchParent).find(Boolean) : undefined;
    if (!match) return undefined;
    const repeat = repeats.get(foldName(heading)) ?? 0;
    repeats.set(foldName(heading), repeat + 1);
    const who = `${match.who}/${repeat}`;
    if (!parents.includes(who)) parents.push(who);
    const slot = PARENT_SLOTS[parents.indexOf(who)];
    return slot && { name: `parent${slot}${match.name}`, rank: match.rank };
  };
}

/** Headings whose meaning depends on another column: beside a household, "Child" holds yes or no. */
const BESIDE: { heading: string; beside: Field; means: Field }[] = [
  { heading: 'child', beside: 'household', means: 'isChild' },
  { heading: 'role', beside: 'household', means: 'householdRole' },
  { heading: 'birthday', beside: 'birthMonth', means: 'birthDay' },
  { heading: 'attendance', beside: 'name', means: 'present' },
  { heading: 'attendance', beside: 'firstName', means: 'present' },
];

/** How each column of a row of headings is read. No field is given to two columns. */
export function readHeadings(kind: ImportKind, cells: readonly string[]): (Reading | null)[] {
  const headings = cells.map(oneLine);
  const found = headings.map(headingMatcher(kind));
  const names = new Set(found.map((match) => match?.name));
  const best = new Map<Field, { at: number; rank: number }>();
  headings.forEach((heading, at) => {
    const word = wordsOf(heading).join('');
    const special = BESIDE.find((entry) => entry.heading === word && names.has(entry.beside));
    const match = special ? { name: special.means, rank: 50 } : found[at];
    if (match && match.rank < (best.get(match.name)?.rank ?? Infinity))
      best.set(match.name, { at, ...match });
  });
  if (best.has('firstName') && best.has('lastName')) best.delete('name');
  if (!best.has('household')) best.delete('address');

  const readings = headings.map((heading): Reading | null =>
    kind === 'attendance' && looksLikeDate(heading) ? DATE_COLUMN : null,
  );
  if (best.has('date') && readings.filter(Boolean).length < 2) readings.fill(null);
  // A grid's totals are sums of its marks, and its "Attended" is a count.
  if (readings.includes(DATE_COLUMN))
    for (const field of ['headcount', 'present', 'date'] as const) best.delete(field);
  for (const [field, { at }] of best) readings[at] = field;
  return readings;
}
