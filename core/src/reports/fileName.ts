import { type Day, isoDay } from '../calendar/days';
import { foldName } from '../people/names';

/** A name such as `senior-girls-2026-10-14.csv`. It is plain ASCII, so no title can break a path or a header. */
export function exportFileName(title: string, day: Day, extension: string): string {
  const words = foldName(title).match(/[a-z0-9]+/g) ?? ['export'];
  return `${words.join('-').slice(0, 60)}-${isoDay(day)}.${extension}`;
}
