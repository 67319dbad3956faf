import { useState } from 'react';

/** FlashList draws twice this many points beyond the screen. */
const AT_REST = 50;
const SCROLLED = 250;

/**
 * A FlashList's `drawDistance`, and what to call as it scrolls. Rows beyond the screen only serve scrolling,
 * and would double the cost of opening a list and of each letter of a search, so they wait for the first scroll.
 */
export function useDrawDistance(): [number, () => void] {
  const [distance, setDistance] = useState(AT_REST);
  return [distance, () => setDistance(SCROLLED)];
}
