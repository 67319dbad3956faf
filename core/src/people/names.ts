export interface Named {
  firstName: string;
  lastName: string;
  preferredName?: string | null;
}

/** What a person is called: the preferred name, else the first. */
export function calledName(person: Named): string {
  return person.preferredName ?? person.firstName;
}

export function displayName(person: Named): string {
  return `${calledName(person)} ${person.lastName}`;
}

/** Text without case, accents or stray spaces, for matching and ordering names. */
export function foldName(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

const sortKeys = new WeakMap<Named, string>();

function sortKey(person: Named): string {
  let key = sortKeys.get(person);
  if (key === undefined) sortKeys.set(person, (key = foldName(displayName(person))));
  return key;
}

/** The order of every list of people: by the name that the list shows. */
export function byName(a: Named, b: Named): number {
  const left = sortKey(a);
  const right = sortKey(b);
  return left < right ? -1 : left > right ? 1 : 0;
}
