import { resolve } from 'node:path';
import { isLoopback } from '@ymd/core/contract/loopback';
import { z } from 'zod';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** Without a trailing slash. */
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** As Fastify takes it: false, true, or the proxies’ addresses. */
  trustProxy: boolean | string;
  /** `first` lets one ministry sign up, then closes. */
  signup: 'open' | 'closed' | 'first';
}

const PORT_RANGE = 'must be a number from 0 to 65535';
const environment = z.object({
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65535, PORT_RANGE).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://youth.example.org' })
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  SIGNUP: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['open', 'closed'], 'must be open or closed'))
    .optional(),
});

/** Reads the settings from environment variables. An empty one counts as unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const parsed = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (!parsed.success)
    throw new Error(
      parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'),
    );
  const env = parsed.data;
  if (env.SMTP_URL && !env.PUBLIC_URL)
    throw new Error('SMTP_URL needs PUBLIC_URL, the address that mailed links point to');
  const exposed =
    !isLoopback(env.HOST) ||
    env.TRUST_PROXY !== false ||
    (env.PUBLIC_URL !== undefined && !isLoopback(new URL(env.PUBLIC_URL).hostname));
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    trustProxy: env.TRUST_PROXY,
    signup: env.SIGNUP ?? (exposed ? 'first' : 'open'),
  };
}
