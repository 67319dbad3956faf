import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Where a test's database lives, as the settings that name it. */
export interface TestDatabase {
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function onCluster(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on the cluster at TEST_POSTGRES_URL, which `npm run test:postgres` sets, or else a SQLite folder. */
export async function createTestDatabase(
  cluster: string | null = process.env.TEST_POSTGRES_URL ?? null,
): Promise<TestDatabase> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'youth-ministry-'));
  const removeFolder = (): void => rmSync(DATA_DIR, { recursive: true, force: true });
  if (!cluster) return { env: { DATA_DIR }, remove: async () => removeFolder() };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onCluster(cluster, `create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: new URL(name, cluster).href },
    remove: async () => {
      removeFolder();
      await onCluster(cluster, `drop database ${name} with (force)`);
    },
  };
}
