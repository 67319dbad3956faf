import { memo } from '@ymd/core/memo';
import { foldName, type Named } from '@ymd/core/people/names';

const spellings = memo(({ firstName, preferredName, lastName }: Named): string[] =>
  [firstName, preferredName].flatMap((first) => (first ? foldName(`${first} ${lastName}`) : [])),
);

/** Those who share a person's name, whatever its case or accents. A preferred name counts as a first name. */
export function namesakes<Person extends Named>(person: Named, others: readonly Person[]): Person[] {
  const own = spellings(person);
  return others.filter((other) => spellings(other).some((name) => own.includes(name)));
}
