import { createHash } from 'node:crypto';
import { pictureFileName } from '@/domain/pictures/catalogue';
import { serveOnLoopback } from '../../../scripts/static-server';
import { faultyReplies, type Fault } from '../../doubles/faultyReplies';

/** A real HTTP server on loopback that holds one picture. */
export async function pictureServer(key: string) {
  const bytes = Buffer.alloc(40_000, key);
  const picture = { key, hash: createHash('sha256').update(bytes).digest('hex').slice(0, 12) };
  const fileName = pictureFileName(picture);
  const state = {
    fault: null as Fault | null,
    requests: [] as string[],
    unfinished: 0,
    cutShort: 0,
  };

  const server = await serveOnLoopback(({ url = '' }, reply) => {
    state.requests.push(url);
    state.unfinished += 1;
    reply.on('close', () => {
      state.unfinished -= 1;
      if (!reply.writableEnded) state.cutShort += 1;
    });
    const fault = url.endsWith(`/pictures/${fileName}`) ? state.fault : 'a 404';
    if (fault) faultyReplies[fault](reply, bytes);
    else reply.end(bytes);
  });

  return Object.assign(state, server, { picture, fileName, bytes });
}
