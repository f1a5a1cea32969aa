// Usage: tsx scripts/build-web.ts [folder]
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { writeServiceWorker } from './service-worker';

const root = resolve(__dirname, '..');

/** Metro's cache ignores the settings that it inlines, so each set of them gets its own. */
function metroCacheFolder() {
  const variables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const envFiles = readdirSync(root)
    .filter((name) => name.startsWith('.env'))
    .map((name) => [name, readFileSync(join(root, name), 'utf8')]);
  const settings = JSON.stringify([variables.sort(), envFiles]);
  const hash = createHash('sha256').update(settings).digest('hex').slice(0, 12);
  const folder = join(tmpdir(), `egg-recipe-cooking-${hash}`);
  mkdirSync(folder, { recursive: true });
  return folder;
}

async function buildWeb(folder: string) {
  const cache = metroCacheFolder();
  execFileSync(
    process.execPath,
    ['scripts/expo.mjs', 'export', '--platform', 'web', '--output-dir', folder],
    { cwd: root, stdio: 'inherit', env: { ...process.env, TMPDIR: cache, TEMP: cache } },
  );
  const { count, size } = await writeServiceWorker(folder);
  console.log(`Kept for offline use: ${count} files, ${Math.round(size / 1024)} KB`);
}

void buildWeb(resolve(process.argv[2] ?? 'dist'));
