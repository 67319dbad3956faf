import type { Server } from './context';

export interface Letter {
  to: string;
  subject: string;
  /** Plain text only, so that nothing a person typed can become markup. */
  text: string;
}

/** An admin waits for this, so a mail server that hangs must give up before their phone does. */
const PATIENCE_MS = 5000;

/** Answers whether the mail server took the letter. It never rejects: an admin can always share the link by hand. */
export async function sendMail(server: Server, letter: Letter): Promise<boolean> {
  const { smtpUrl, mailFrom } = server.settings;
  if (!smtpUrl) return false;
  try {
    const { createTransport } = await import('nodemailer');
    await createTransport({
      url: smtpUrl,
      dnsTimeout: PATIENCE_MS,
      connectionTimeout: PATIENCE_MS,
      greetingTimeout: PATIENCE_MS,
      socketTimeout: 2 * PATIENCE_MS,
    }).sendMail({
      ...letter,
      from: mailFrom ?? `Youth Ministry <no-reply@${new URL(server.origin()).hostname}>`,
    });
    return true;
  } catch (error) {
    server.logFailure(error, 'sending mail');
    return false;
  }
}
