import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ });

/**
 * A typed or linked address in the one form that is stored and shown, or null. A user name is refused,
 * since `https://church.org@elsewhere` reads like a server that it is not.
 */
export function readServerAddress(text: string): string | null {
  const typed = text.trim();
  const full = typed.includes('://') ? typed : `https://${typed}`;
  if (/[\s@\\]/.test(full) || !address.safeParse(full).success) return null;
  // People paste what their browser shows, which is a page of the server.
  return new URL(full).origin;
}
