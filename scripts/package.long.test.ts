import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { signIn, signUp } from '@ymd/backend/testing/client';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { launchOptions, PHONE } from '../e2e/support/browser';

const ROOT = join(import.meta.dirname, '..');
const INSTALL_MS = 40 * 60_000;
const scratch = mkdtempSync(join(tmpdir(), 'youth-ministry-package-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

const run = async (program: string, args: string[], cwd: string) =>
  (await promisify(execFile)(program, args, { cwd, maxBuffer: Infinity })).stdout.trim();
const npm = (args: string[], cwd: string) => run(process.execPath, [process.env.npm_execpath!, ...args], cwd);

async function tarball() {
  await npm(['pack', '--pack-destination', scratch], ROOT);
  return join(
    scratch,
    readdirSync(scratch).find((name) => name.endsWith('.tgz'))!,
  );
}

/** The last commit, without any change made since. */
const gitUrl = async () => `git+${pathToFileURL(ROOT)}#${await run('git', ['rev-parse', 'HEAD'], ROOT)}`;

it('refuses a global install from git, which npm would leave broken', { timeout: INSTALL_MS }, async () => {
  await expect(npm(['install', '--global', '--prefix', scratch, await gitUrl()], scratch)).rejects.toThrow(
    'Run `npm pack URL`',
  );
});

describe.each([
  ['a tarball', tarball],
  ['a git URL', gitUrl],
])('installed from %s', { timeout: 180_000 }, (name, source) => {
  const folder = join(scratch, name);
  const command = join(folder, 'node_modules/.bin/youth-ministry-db');

  beforeAll(async () => {
    mkdirSync(folder);
    writeFileSync(join(folder, 'package.json'), '{}');
    await npm(['install', await source()], folder);
  }, INSTALL_MS);

  /** Gives what the command printed, up to its line that matches `last`. */
  async function start(args: string[], last: RegExp) {
    const server = spawn(command, args, {
      cwd: folder,
      env: { PATH: process.env.PATH, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(server, 'exit');
    onTestFinished(async () => void (server.kill(), await exited));
    let printed = '';
    for await (const line of createInterface(server.stdout)) {
      printed += `${line}\n`;
      if (last.test(line)) break;
    }
    return { printed, url: /http:\S+/.exec(printed)![0] };
  }

  it('brings none of the phone’s toolchain', async () => {
    const installed = JSON.parse(await npm(['query', '*'], folder)).map((found: any) => found.name);
    expect(installed).toContain('better-sqlite3');
    expect(installed.filter((name: string) => /\b(expo|react|metro|typescript|tsx)\b/.test(name))).toEqual(
      [],
    );
  });

  it('serves the API, with its workers and native libraries, and backs up', async () => {
    const admin = await signUp((await start(['serve'], /http:/)).url);
    const rows = [
      ['First name', 'Last name'],
      ['Inés', 'Muñoz'],
    ];
    await admin.call('imports.roster', { file: { name: 'a.xlsx', bytes: await writeXlsx(rows).toBuffer() } });
    const [student] = (await admin.call('students.list')).items;
    expect(student.lastName).toBe('Muñoz');

    const picture = sharp({ create: { width: 9, height: 9, channels: 3, background: 'teal' } });
    const file = { name: 'a.png', bytes: await picture.png().toBuffer() };
    expect((await admin.send('photos.upload', { params: { id: student.id }, file })).status).toBe(200);
    expect((await admin.send('ministry.export')).status).toBe(200);
    expect((await admin.raw<any>('GET', '/openapi.json')).body.paths).toHaveProperty('/students');

    expect(await run(command, ['backup', 'copy.sqlite'], folder)).toBe('Backed up to copy.sqlite');
    expect(await run(command, ['link', admin.staff.email], folder)).toMatch(/^http:.*#/);
  });

  it('serves the demo, which signs in from a browser', async () => {
    const { url, printed } = await start(['demo'], /^Password/);
    const [, email, password] = /Email: +(.*)\nPassword: (.*)/.exec(printed)!;
    const { items } = await (await signIn(url, email, password)).call('students.list');
    expect(items.filter(({ active }) => active)).toHaveLength(180);

    const browser = await chromium.launch(launchOptions());
    onTestFinished(() => browser.close());
    const page = await browser.newPage(PHONE);
    await page.goto(url);
    await page.getByLabel('Email', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await page.getByRole('tab', { name: 'Stats' }).click();
    const weeks = page.getByRole('button', { name: /^Week of .*Attendance \d/ });
    await expect.poll(() => weeks.count(), { timeout: 30_000 }).toBe(1);
  });
});
