// Builds the browser version of 1.1.0 from the history, once, for the upgrade test.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const COMMIT = 'a008ded';
const root = resolve(__dirname, '..');

export const LAST_RELEASE = join(root, '.cache/release-1.1.0');

export default function buildLastRelease() {
  if (existsSync(LAST_RELEASE)) return;
  // Outside the project, where neither Metro can find the other's packages.
  const source = mkdtempSync(join(tmpdir(), 'release-'));
  const env = { ...process.env, EXPO_PUBLIC_ASSET_URL: '', EXPO_PUBLIC_STATS_URL: '' };
  const run = (cwd: string, program: string, ...words: string[]) =>
    execFileSync(program, words, { cwd, env, stdio: 'inherit' });
  try {
    run(root, 'git', 'archive', '--output', join(source, 'source.tar'), COMMIT);
    run(source, 'tar', '-xf', 'source.tar');
    run(source, 'npm', 'run', 'build');
    cpSync(join(source, 'dist'), `${LAST_RELEASE}.part`, { recursive: true });
    renameSync(`${LAST_RELEASE}.part`, LAST_RELEASE);
  } finally {
    rmSync(source, { recursive: true });
  }
}
