import type { Member, Rule } from '@ymd/core/contract/groups';
import type { Student } from '@ymd/core/contract/roster';
import { FIELDS } from '@ymd/core/groups/fields/table';
import { foldName } from '@ymd/core/people/names';
import type { Option } from '@/components/ui/OptionList';
import { t } from '@/lib/i18n';

const PLAIN = ['name', 'lastName', 'grade'] as const;

/** The ways to sort a group: the usual three, and both ways by each figure that its rules compare. */
export function memberOrders(rules: readonly Rule[]): Option<string>[] {
  const figures = [...new Set(rules.map(({ field }) => field))].filter(
    (field) => field !== 'grade' && FIELDS[field].value.kind === 'number' && !FIELDS[field].asks,
  );
  return [
    ...PLAIN.map((value) => ({ value, label: t(`groups.sort.${value}`) })),
    ...figures.flatMap((field) =>
      (['high', 'low'] as const).map((way) => ({
        value: `${field} ${way}`,
        label: t(`groups.sort.${way}`, { label: FIELDS[field].label }),
      })),
    ),
  ];
}

/** Takes members in name order, which then breaks ties. Those without the figure come last. */
export function sortMembers(
  students: readonly Student[],
  order: string,
  matches: ReadonlyMap<string, Member>,
): readonly Student[] {
  if (order === 'name') return students;
  const [field, way] = order.split(' ');
  const keyOf = ({ id, lastName, grade }: Student): string | number => {
    if (field === 'lastName') return foldName(lastName);
    const figure =
      field === 'grade' ? grade : matches.get(id)?.matched.find((each) => each.field === field)?.actual;
    return figure == null ? Infinity : Number(figure) * (way === 'high' ? -1 : 1);
  };
  return students
    .map((student) => ({ student, key: keyOf(student) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ student }) => student);
}
