import { foldName, type Named } from '../people/names';
import { append } from './pairing';

const SUFFIX = /,? (jr|sr|ii|iii|iv)\.?$/i;
const TITLE = /^(mr|mrs|ms|miss|dr|rev|pastor)\.? (?=\S+ \S)/i;
const NICKNAME = / ["“(]([^"”)]+)["”)](?= )/;
/** Words that begin a last name, as in "Ana de la Cruz". */
const PARTICLE = /^(van|von|de|del|della|di|da|dos|du|la|le|st\.?|mc|mac|al|el|bin|ter)$/i;

/** Reads "First Last", "Last, First" and 'Katherine "Kate" Alder'. A single name comes back with no last name. */
export function splitName(text: string): Named {
  const preferredName = NICKNAME.exec(text)?.[1] ?? null;
  const suffix = SUFFIX.exec(text)?.[0].replace(',', '') ?? '';
  const name = text.replace(NICKNAME, '').replace(SUFFIX, '').replace(TITLE, '');
  const comma = name.lastIndexOf(',');
  if (comma >= 0) {
    const lastName = name.slice(0, comma).replace(',', '').trim();
    return {
      firstName: name.slice(comma + 1).trim(),
      lastName: lastName && lastName + suffix,
      preferredName,
    };
  }
  const words = name.split(' ');
  if (words.length === 1) return { firstName: name, lastName: '', preferredName };
  const particle = words.findIndex((word, at) => at > 0 && PARTICLE.test(word));
  const cut = particle > 0 ? particle : words.length - 1;
  return {
    firstName: words.slice(0, cut).join(' '),
    lastName: words.slice(cut).join(' ') + suffix,
    preferredName,
  };
}

/** The whole name is compared, so it does not matter where "Mary Ann Lee" was split. */
export function nameKey({ firstName, lastName }: Named): string {
  return foldName(`${firstName} ${lastName}`.normalize('NFKC')).replace(/[-‐–]/g, ' ').replaceAll('.', '');
}

/** A person's name as written, then as they are called. */
export function nameKeys(person: Named): string[] {
  const { preferredName, lastName } = person;
  return [
    ...new Set([
      nameKey(person),
      ...(preferredName ? [nameKey({ firstName: preferredName, lastName })] : []),
    ]),
  ];
}

export function fullName({ firstName, lastName }: Named): string {
  return `${firstName} ${lastName}`.trim();
}

export function indexByName<Person extends Named>(people: readonly Person[]): Map<string, Person[]> {
  const index = new Map<string, Person[]>();
  for (const person of people) for (const key of nameKeys(person)) append(index, key, person);
  return index;
}
