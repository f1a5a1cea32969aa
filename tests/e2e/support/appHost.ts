import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, type BrowserContext } from '@playwright/test';
import { answerFromFolder, serveOnLoopback } from '../../../scripts/static-server';
import { faultyReplies, type Fault } from '../../doubles/faultyReplies';

async function startHost(folder: string, context: BrowserContext) {
  const answer = answerFromFolder(folder);
  let isOffline = false;
  const host = {
    folder,
    /** The paths of the downloadable pictures asked for, in order. */
    pictureRequests: [] as string[],
    /** Replace to make chosen pictures go wrong. */
    faultFor: (_path: string): Fault | null => null,
    /** Paths that answer 200 with these bytes instead, to be cached for a year. */
    wrongFiles: new Map<string, Buffer>(),
    /** The host goes away too, since a service worker's requests escape the browser's switch. */
    async setOffline(offline: boolean) {
      isOffline = offline;
      await context.setOffline(offline);
    },
  };

  const server = await serveOnLoopback((request, reply) => {
    const path = request.url ?? '';
    if (isOffline) return reply.destroy();
    // As many hosts and CDNs do.
    reply.setHeader('Vary', 'Accept, Origin');
    const wrong = host.wrongFiles.get(path);
    if (wrong) return reply.writeHead(200, { 'Cache-Control': 'max-age=31536000' }).end(wrong);
    if (!path.startsWith('/pictures/')) return answer(request, reply);
    host.pictureRequests.push(path);
    const fault = host.faultFor(path);
    if (fault) faultyReplies[fault](reply, readFileSync(join(folder, path)));
    else answer(request, reply);
  });
  return Object.assign(host, server);
}

/** Gives each test a host of its own, with a copy of the build that it may change. */
export const test = base.extend<{ host: Awaited<ReturnType<typeof startHost>> }>({
  async host({ context }, provide) {
    const folder = mkdtempSync(join(tmpdir(), 'site-'));
    cpSync(process.env.E2E_DIST!, folder, { recursive: true });
    const host = await startHost(folder, context);
    await provide(host);
    await host.close();
    rmSync(folder, { recursive: true });
  },
});
