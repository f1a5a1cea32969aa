import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { answerFromFolder, serveOnLoopback } from '../../../scripts/static-server';

/** Unpaced, each test would spend its first seconds storing every picture in the book. */
const PICTURE_LATENCY_MS = 400;

/** Set E2E_DIST to test a build that exists already. */
export default async function buildAndServe() {
  if (!process.env.E2E_DIST) {
    process.env.E2E_DIST = resolve('.cache/e2e');
    // A path, so that statistics go to whichever local server a test opens the app from.
    const env = { ...process.env, EXPO_PUBLIC_STATS_URL: '/statistics', EXPO_PUBLIC_ASSET_URL: '' };
    const command = ['--import', 'tsx', 'scripts/build-web.ts', process.env.E2E_DIST];
    execFileSync(process.execPath, command, { env, stdio: 'inherit' });
  }
  const answer = answerFromFolder(process.env.E2E_DIST);
  const server = await serveOnLoopback((request, reply) => {
    if (request.url?.startsWith('/pictures/'))
      setTimeout(answer, PICTURE_LATENCY_MS, request, reply);
    else answer(request, reply);
  });
  process.env.E2E_URL = server.url;
  return server.close;
}
