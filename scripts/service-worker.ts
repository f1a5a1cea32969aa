import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { getManifest, type ManifestTransform } from 'workbox-build';

const WORKER = join(__dirname, '../src/services/offline/serviceWorker.ts');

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
  const { manifestEntries, count, size, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // This replaces Workbox's default, which would skip Expo's assets/node_modules.
    // Chromium fetches that one icon at every launch.
    globIgnores: ['pictures/**', 'icons/!(icon-192.png)', 'metadata.json', 'sw.js'],
    manifestTransforms: [withChecksums(folder)],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  });
  // Workbox only warns when it leaves a file out.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  await build({
    entryPoints: [WORKER],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { FILES: JSON.stringify(manifestEntries) },
  });
  return { count, size };
}
