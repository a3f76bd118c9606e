import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import type { BrowserContext } from '@playwright/test';

import { REPOSITORY_DIRECTORY, WEB_EXPORT_DIRECTORY } from './paths';

const SOURCE_PATHSPECS = [
  'src',
  'dev',
  ':!dev/stack',
  'assets',
  '*.config.js',
  'package-lock.json',
];

const runProgram = promisify(execFile);

/** Exports the dev entry for the browser, unless its sources are unchanged since the last export. */
export async function exportWebApp(): Promise<void> {
  const markerPath = path.join(WEB_EXPORT_DIRECTORY, `.${await hashSources()}`);
  if (existsSync(markerPath)) return;
  const options = ['--platform=web', `--output-dir=${WEB_EXPORT_DIRECTORY}`];
  await runProgram('npx', ['expo', 'export', ...options, 'dev'], { cwd: REPOSITORY_DIRECTORY });
  writeFileSync(markerPath, '');
}

/** Serves the export from disk, so that the app starts offline too, as an installed app does. */
export async function serveWebExport(context: BrowserContext, appUrl: string): Promise<void> {
  await context.route(`${appUrl}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const fileName = path.extname(pathname) ? decodeURIComponent(pathname) : 'index.html';
    const filePath = path.join(WEB_EXPORT_DIRECTORY, fileName);
    return route.fulfill(existsSync(filePath) ? { path: filePath } : { status: 404 });
  });
}

async function hashSources(): Promise<string> {
  const { stdout } = await runProgram(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard', '--', ...SOURCE_PATHSPECS],
    { cwd: REPOSITORY_DIRECTORY },
  );
  const hash = createHash('sha256');
  for (const fileName of stdout.split('\0').filter(Boolean).sort()) {
    const filePath = path.join(REPOSITORY_DIRECTORY, fileName);
    if (existsSync(filePath)) hash.update(fileName).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}
