import { buildApp } from '../app';
import { openDatabase } from '../db/open';
import { linkForEmail } from '../services/links';
import type { Settings } from '../settings';

/** Prints a sign-in link, for someone who is locked out. The server may be running meanwhile. */
export async function link(settings: Settings, email: string): Promise<void> {
  const database = await openDatabase(settings);
  try {
    const publicUrl = settings.publicUrl ?? `http://${settings.host}:${settings.port}`;
    const { server } = await buildApp({ database, settings: { ...settings, publicUrl } });
    console.log(await linkForEmail(server, email));
  } finally {
    await database.close();
  }
}
