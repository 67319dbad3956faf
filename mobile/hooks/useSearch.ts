import { foldName } from '@ymd/core/people/names';
import Fuse from 'fuse.js';
import { useMemo } from 'react';

const plain = (text: string): string => foldName(text).replaceAll("'", '');

/**
 * Text that holds every typed word wins, with names that start with the first word on top. Only when
 * nothing does is the spelling forgiven, since a fuzzy pass is slow and buries a correctly typed name.
 */
function createSearch<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): (query: string) => Item[] {
  let texts: string[] | undefined;
  let fuse: Fuse<string> | undefined;
  return (query) => {
    texts ??= items.map((item) => ` ${plain(textOf(item))}`);
    const words = plain(query).split(' ');
    const starts: Item[] = [];
    const contains: Item[] = [];
    texts.forEach((text, index) => {
      if (!words.every((word) => text.includes(word))) return;
      (text.includes(` ${words[0]}`) ? starts : contains).push(items[index] as Item);
    });
    if (starts.length + contains.length > 0) return [...starts, ...contains];

    fuse ??= new Fuse(texts, { threshold: 0.3, ignoreLocation: true });
    return fuse.search(words.join(' ')).map(({ refIndex }) => items[refIndex] as Item);
  };
}

/** The items that match what was typed. Define `textOf` outside the component, so that the index is kept. */
export function useSearch<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
): readonly Item[] {
  const search = useMemo(() => createSearch(items, textOf), [items, textOf]);
  const typed = query.trim();
  return useMemo(() => (typed === '' ? items : search(typed)), [items, search, typed]);
}
