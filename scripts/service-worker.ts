import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import ts from 'typescript';
import { generateSW, type ManifestTransform } from 'workbox-build';

const HASHED_FOLDERS = ['_expo/static/', 'assets/'];
const WORKER_EVENTS = join(__dirname, '../src/services/offline/workerEvents.ts');

/**
 * A host in mid-deploy answers 200 with index.html, or with the last release's file. With a checksum
 * the browser refuses that reply, so the install fails and is tried again at the next visit.
 */
const withChecksums =
  (folder: string): ManifestTransform =>
  async (entries) => ({
    manifest: await Promise.all(
      entries.map(async (entry) => {
        const hash = createHash('sha256').update(await readFile(join(folder, entry.url)));
        return { ...entry, integrity: `sha256-${hash.digest('base64')}` };
      }),
    ),
  });

/** Adds sw.js to an exported browser build, and says how much it keeps offline. */
export async function writeServiceWorker(folder: string) {
  const worker = join(folder, 'sw.js');
  const { count, size, warnings } = await generateSW({
    swDest: worker,
    globDirectory: folder,
    globPatterns: ['**/*'],
    // This replaces Workbox's default, which would skip Expo's assets/node_modules.
    globIgnores: ['pictures/**', 'icons/**', 'metadata.json'],
    // Hashed files keep their revision too. Without one Workbox trusts the HTTP cache, where a wrong
    // reply may stay for a year.
    manifestTransforms: [withChecksums(folder)],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: 'index.html',
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // Workbox only warns when it leaves a file out.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  const events = ts.transpile(await readFile(WORKER_EVENTS, 'utf8'), {
    target: ts.ScriptTarget.ES2020,
    removeComments: true,
  });
  const folders = `const HASHED_FOLDERS = ${JSON.stringify(HASHED_FOLDERS)};`;
  await writeFile(worker, [folders, events, await readFile(worker, 'utf8')].join('\n'));
  return { count, size };
}
