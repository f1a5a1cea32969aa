import type { ServerResponse } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';

const firstHalf = (reply: ServerResponse, file: Buffer, then?: () => void) =>
  reply
    .writeHead(200, { 'Content-Length': file.length })
    .write(file.subarray(0, file.length / 2), then);

const HUGE_BYTES = 100_000_000;

/** Sends 100 MB at about 20 MB a second, until the other end hangs up. */
async function flood(reply: ServerResponse) {
  const chunk = Buffer.alloc(100_000);
  for (let sent = 0; sent < HUGE_BYTES; sent += chunk.length) {
    if (reply.destroyed) return;
    reply.write(chunk);
    await pause(5);
  }
  reply.end();
}

/** The ways in which a real host gets a file wrong. */
export const faultyReplies = {
  'a 404': (reply) => reply.writeHead(404).end('Not found'),
  'a 500': (reply) => reply.writeHead(500).end('Broken'),
  'a Wi-Fi login page': (reply) =>
    reply
      .writeHead(200, { 'Content-Type': 'text/html', 'Cache-Control': 'max-age=3600' })
      .end('<h1>Sign in to the café Wi-Fi</h1>'),
  'a reply cut off halfway': (reply, file) => firstHalf(reply, file, () => reply.destroy()),
  'half a file sent as a whole': (reply, file) => reply.end(file.subarray(0, file.length / 2)),
  '100 MB': (reply) => flood(reply.writeHead(200, { 'Content-Length': HUGE_BYTES })),
  '100 MB of no stated length': (reply) => flood(reply),
  'a 404 of 100 MB': (reply) => flood(reply.writeHead(404)),
  '2 MB at once': (reply) => reply.writeHead(200).end(Buffer.alloc(2_000_000)),
  'a stall': (reply, file) => firstHalf(reply, file),
} satisfies Record<string, (reply: ServerResponse, file: Buffer) => unknown>;

export type Fault = keyof typeof faultyReplies;
