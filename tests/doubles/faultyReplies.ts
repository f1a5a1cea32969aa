import type { ServerResponse } from 'node:http';

const firstHalf = (reply: ServerResponse, file: Buffer, then?: () => void) =>
  reply
    .writeHead(200, { 'Content-Length': file.length })
    .write(file.subarray(0, file.length / 2), then);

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
  'a stall': (reply, file) => firstHalf(reply, file),
} satisfies Record<string, (reply: ServerResponse, file: Buffer) => unknown>;

export type Fault = keyof typeof faultyReplies;
