export function append<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

export interface Candidate<FromFile, Known> {
  fromFile: FromFile;
  known: Known;
  /** Higher is more alike. */
  score: number;
}

/** Pairs things in a file with things in the ministry, one to one, the most alike first. */
export function pairUp<Pair extends Candidate<unknown, unknown>>(
  candidates: Pair[],
): Map<Pair['fromFile'], Pair> {
  const pairs = new Map<Pair['fromFile'], Pair>();
  const taken = new Set<unknown>();
  for (const pair of candidates.sort((a, b) => b.score - a.score)) {
    if (pairs.has(pair.fromFile) || taken.has(pair.known)) continue;
    pairs.set(pair.fromFile, pair);
    taken.add(pair.known);
  }
  return pairs;
}
