import { foldName, type Named } from '../people/names';
import { readYesNo, type Role } from './cells';
import { append } from './pairing';
import { contactDetails, type ParentRow } from './parentRows';
import { fullName } from './personNames';
import type { StudentRow } from './rosterRows';
import { quote, type RowReader, type Setting } from './rowReader';

/** One row of a roster. Only a child has a `student`. */
export interface Member {
  reader: RowReader;
  name: Named;
  role: Role;
  student: StudentRow | null;
}

/** More than this under one name is a label such as "Members", not a family. */
const MOST_PARENTS = 6;

export const notAParent = (name: Named): string =>
  `${fullName(name)} is neither a student nor a student’s parent`;

function groupBy(members: readonly Member[], keyOf: (member: Member) => string): Map<string, Member[]> {
  const groups = new Map<string, Member[]>();
  for (const member of members) append(groups, keyOf(member), member);
  return groups;
}

const withRole = (members: Member[], ...roles: Role[]): Member[] =>
  members.filter(({ role }) => roles.includes(role));

/** An id names one household. A name such as "Smith Family" can stand for several, which their addresses tell apart. */
function mayBeSeveral(key: string, members: Member[]): boolean {
  return !/\d/.test(key) && (withRole(members, 'head').length > 1 || withRole(members, 'adult').length > 2);
}

function households(members: readonly Member[]): [key: string, members: Member[]][] {
  return [...groupBy(members, ({ reader }) => reader.household ?? '')].flatMap(([key, all]) =>
    key && mayBeSeveral(key, all)
      ? [...groupBy(all, ({ reader }) => `${key}/${foldName(reader.text('address'))}`)]
      : [[key, all] as [string, Member[]]],
  );
}

/** The head and spouse or, with no such roles, the adults. Null when it is unsafe to say whose children these are. */
function parentsAmong(key: string, members: Member[]): Member[] | null {
  if (!key) return [];
  const heads = withRole(members, 'head', 'spouse');
  const parents = heads.length > 0 ? heads : withRole(members, 'adult');
  const twoFamilies = !/\d/.test(key.split('/')[0] as string) && withRole(members, 'head').length > 1;
  return twoFamilies || parents.length > MOST_PARENTS ? null : parents;
}

/** Gives each child their household's parents and returns those parents. The other adults are listed. */
export async function parentsByHousehold(
  members: readonly Member[],
  { region, pause }: Setting,
): Promise<ParentRow[]> {
  const all: ParentRow[] = [];
  for (const [household, family] of households(members)) {
    await pause();
    const children = family.filter(({ student }) => student);
    const chosen = children.length > 0 ? parentsAmong(household, family) : [];
    const parents = (chosen ?? []).map(({ reader, name: { firstName, lastName } }) => ({
      firstName,
      lastName,
      row: reader.row.number,
      household,
      ...contactDetails(reader, 'phone', 'email', region),
      relation: null,
      doNotText: reader.value('doNotText', 'yes or no', readYesNo) ?? false,
    }));
    all.push(...parents);
    for (const member of family) {
      const { reader, student } = member;
      if (student)
        Object.assign(student, { household: household || null, parents: [...student.parents, ...parents] });
      else if (!chosen?.includes(member)) reader.passOver(notAParent(member.name));
      if (student && !chosen)
        reader.problem(
          'household',
          `Several families are called ${quote(reader.text('household'))}, so no parents were linked`,
        );
    }
  }
  return all;
}
