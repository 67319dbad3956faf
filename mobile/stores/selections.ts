import { create } from 'zustand';

/** The students behind a number, or any other list of names that can be texted, reported or saved. */
export interface NameList {
  title: string;
  studentIds: readonly string[];
  /** Guests and erased students: counted in the number, but with no name to show. */
  unnamed?: number;
  /** Set when the list is a whole group, which then stands in for it. */
  groupId?: string;
  /** A line under a student's name, by their id: why they are on the list, say. */
  notes?: ReadonlyMap<string, string>;
  /** For one side of a yes-or-no figure: both sides, this one included, to switch between. */
  sides?: readonly Side[];
}

export interface Side extends Pick<NameList, 'title' | 'studentIds'> {
  label: string;
}

/** More than anyone could go back through. */
const LISTS_KEPT = 50;

/** Thousands of ids do not fit a URL, so a route carries a key to one of these. */
const useSelections = create<{ lists: [key: string, list: NameList][] }>(() => ({ lists: [] }));

let listsHeld = 0;

/** The time is part of the key, so that a link from before a reload can never open someone else's list. */
export function holdList(list: NameList): string {
  const key = `${Date.now().toString(36)}-${++listsHeld}`;
  useSelections.setState(({ lists }) => ({ lists: [...lists.slice(1 - LISTS_KEPT), [key, list]] }));
  return key;
}

/** The list that a route's `list` parameter names. Lists are not stored, so after a restart it is undefined. */
export function useHeldList(key: string | undefined): NameList | undefined {
  return useSelections(({ lists }) => lists.find(([held]) => held === key)?.[1]);
}
