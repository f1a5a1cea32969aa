import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pictureFileName } from '@/domain/pictures/catalogue';
import { faultyReplies, type Fault } from '../../doubles/faultyReplies';

/** A real HTTP server on loopback that holds one picture. */
export async function pictureServer(key: string) {
  const bytes = Buffer.alloc(40_000, key);
  const picture = { key, hash: createHash('sha256').update(bytes).digest('hex').slice(0, 12) };
  const fileName = pictureFileName(picture);
  const state = { fault: null as Fault | null, requests: [] as string[], unfinished: 0 };

  const server = createServer(({ url = '' }, reply) => {
    state.requests.push(url);
    state.unfinished += 1;
    reply.on('close', () => (state.unfinished -= 1));
    const fault = url.endsWith(`/pictures/${fileName}`) ? state.fault : 'a 404';
    if (fault) faultyReplies[fault](reply, bytes);
    else reply.end(bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return Object.assign(state, {
    host,
    url: `http://${host}`,
    picture,
    fileName,
    bytes,
    close: () => server.close().closeAllConnections(),
  });
}
