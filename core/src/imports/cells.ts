import { LIMITS } from '../contract/limits';
import type { Gender } from '../contract/values';
import { foldName } from '../people/names';
import { toE164 } from '../people/phones';
import { removeGuard } from '../reports/csv';

/** Control characters, the escape codes of terminals, invisible marks, and halves of surrogate pairs. */
// eslint-disable-next-line no-control-regex
const INVISIBLE = /\x1b\[[\d;]*m|[\0-\x08\x0b-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\ufeff\ud800-\udfff]/gu;

/** Cells are cut to these, so that no pattern meets a huge one. What is left is still too long to be taken as a value. */
const LONGEST_CELL = 3 * LIMITS.longTextLength;
const LONGEST_LINE = 3 * LIMITS.nameLength;

/** A cell as its author meant it. Line breaks stay, for notes. */
export function tidyCell(cell: string): string {
  return removeGuard(cell.replace(INVISIBLE, '').trim().slice(0, LONGEST_CELL)).normalize('NFC').trim();
}

/** A heading, or any cell but a note. */
export function oneLine(cell: string): string {
  return cell && cell.replace(/\s+/g, ' ').slice(0, LONGEST_LINE);
}

/** A word or a name, such as a school's, however it was typed. */
export function keyword(cell: string): string {
  return foldName(cell.normalize('NFKC')).replace(/\.$|\ufe0f/g, '');
}

function keywords<Value>(table: [Value, string][]): (cell: string) => Value | undefined {
  const known = new Map(
    table.flatMap(([value, words]) => words.split('|').map((word) => [word, value] as const)),
  );
  return (cell) => known.get(cell) ?? known.get(keyword(cell));
}

/** What people type to say that they have nothing to type. */
export function saysNothing(cell: string): boolean {
  return cell === 'NA' || /^(n\/a|none|null|unknown|tbd|[-–—?.]*)$/i.test(cell);
}

export function isFormulaError(cell: string): boolean {
  return /^#(n\/a|[a-z/0]+[!?])$/i.test(cell);
}

export const readGender = keywords<Gender>([
  ['female', 'f|female|girl|girls|g|woman|w|fem'],
  ['male', 'm|male|boy|boys|b|man|guy'],
  ['unspecified', 'u|unspecified|other|prefer not to say|prefer not to answer|not specified'],
]);

const yesNoWord = keywords([
  [true, 'x|1|yes|y|true|t|p|present|here|attended|late|checked|✓|✔|☑|✅|√|×'],
  [false, '|0|no|n|false|f|a|absent|excused|e|unchecked|-|–|—|n/a|☐|❌'],
]);

/** Also whether a cell of a roll says present. */
export function readYesNo(cell: string): boolean | undefined {
  return yesNoWord(cell) ?? yesNoWord(String(Number(cell)));
}

const statusWord = keywords([[false, 'inactive|archived|graduated|moved|moved away|deceased']]);

/** Status columns hold a church's own words, such as "Member", so only the clear ones archive. */
export function readActive(cell: string): boolean {
  return statusWord(cell) ?? readYesNo(cell) ?? true;
}

/** A head of household or their spouse, another adult, a child, or someone who is none of these. */
export type Role = 'head' | 'spouse' | 'adult' | 'child' | 'other';
export const readRole = keywords<Role>([
  ['head', 'head|head of household|head of house|primary|primary contact'],
  ['spouse', 'spouse|husband|wife|partner|parent|father|mother|guardian'],
  ['adult', 'adult'],
  ['child', 'child|son|daughter|student|youth|teen|dependent|stepchild|grandchild|foster child'],
  ['other', 'other|other relative|non relative|non-relative|relative|grandparent|leader|volunteer'],
]);

const gradeWord = keywords([
  [0, 'k|kg|tk|pk|prek|pre|kindergarten|preschool|nursery'],
  ...'first second third fourth fifth'.split(' ').map((word, at): [number, string] => [at + 1, word]),
  [6, 'six|sixth'],
  [7, 'seven|seventh'],
  [8, 'eight|eighth'],
  [9, 'nine|ninth|freshman|freshmen|fr'],
  [10, 'ten|tenth|sophomore|soph|so'],
  [11, 'eleven|eleventh|junior|jr'],
  [12, 'twelve|twelfth|senior|sr'],
  [13, 'college|university|graduate|graduated|adult'],
]);

/** The grade that a cell names, which may lie outside 6–12. "9th (Freshman)" is 9; "9/10" is unreadable. */
export function readGrade(cell: string): number | undefined {
  const whole = readWholeNumber(cell);
  if (whole !== undefined) return whole;
  const words = keyword(cell).match(/\d+|\p{L}+/gu) ?? [];
  const [grade, ...others] = words
    .filter((word) => !/^(grade|grader|gr|g|year|yr|st|nd|rd|th)$/.test(word))
    .map((word) => readWholeNumber(word) ?? gradeWord(word));
  return others.every((other) => other === grade) ? grade : undefined;
}

/** 1200 however a spreadsheet shows it: 1,200, 1.200, 1 200, 1200.00 or 1.2E+03. */
export function readWholeNumber(cell: string): number | undefined {
  const text = cell.normalize('NFKC');
  if (/^[1-9]\d{0,2}([,.'’ ]\d{3})+$/.test(text) && !/^\d+\.000$/.test(text))
    return Number(text.replace(/\D/g, ''));
  const value = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i.test(text) ? Number(text.replace(',', '.')) : NaN;
  return Number.isInteger(value) ? value : undefined;
}

/** A spreadsheet may hold a phone as a number. 2.02555E+09 has lost its last digits, so it is no phone. */
export function readPhone(cell: string, region: string): string | undefined {
  const [, decimals, exponent] = /^\d[.,](\d+)e\+?(\d+)$/i.exec(cell) ?? [];
  if (decimals && decimals.length < Number(exponent)) return undefined;
  const text = decimals ? String(readWholeNumber(cell)) : cell.replace(/^(\d{7,})[.,]0+$/, '$1');
  return toE164(text.normalize('NFKC').replace(/^'/, ''), region) ?? undefined;
}
