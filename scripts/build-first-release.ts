// Builds the browser version of 1.0.0 from the history, once, for the upgrade test.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const COMMIT = 'd7863d8';
const root = resolve(__dirname, '..');

export const FIRST_RELEASE = join(root, '.cache/release-1.0.0');

export default function buildFirstRelease() {
  if (existsSync(FIRST_RELEASE)) return;
  // Outside the project, where neither Metro can find the other's packages.
  const source = mkdtempSync(join(tmpdir(), 'release-'));
  const env = { ...process.env, EXPO_PUBLIC_ASSET_URL: '', EXPO_PUBLIC_STATS_URL: '' };
  const run = (cwd: string, program: string, ...words: string[]) =>
    execFileSync(program, words, { cwd, env, stdio: 'inherit' });
  try {
    run(root, 'git', 'archive', '--output', join(source, 'source.tar'), COMMIT);
    run(source, 'tar', '-xf', 'source.tar');
    run(source, 'npm', 'run', 'build');
    cpSync(join(source, 'dist'), `${FIRST_RELEASE}.part`, { recursive: true });
    renameSync(`${FIRST_RELEASE}.part`, FIRST_RELEASE);
  } finally {
    rmSync(source, { recursive: true });
  }
}
