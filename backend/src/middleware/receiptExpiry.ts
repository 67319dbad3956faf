import { DAY_MS } from '@ymd/core/calendar/days';
import type { Route } from '@ymd/core/contract/route';
import { routes } from '@ymd/core/contract/routes';
import { stampOf } from '../db/merge';
import type { Body } from '../services/context';

const MARK_RECEIPT_MS = 30 * DAY_MS;

/**
 * When a write's receipt may go. A phone's queue never expires, so for most writes that is never. Marks are the bulk
 * of all writes, and one that kept its own stamp cannot beat anything later, however late it is repeated.
 */
export function receiptExpiry(route: Route, body: unknown, now: number): number | null {
  const harmlessToRepeat =
    route === routes['attendance.mark'] &&
    (body as Body<'attendance.mark'>).marks.every(({ updatedAt }) => stampOf(updatedAt, now).stamped);
  return harmlessToRepeat ? now + MARK_RECEIPT_MS : null;
}
