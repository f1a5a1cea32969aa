import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface StaticServer {
  url: string;
  close(): Promise<void>;
}

export async function serveOnLoopback(answer: RequestListener, port = 0): Promise<StaticServer> {
  const server = createServer(answer);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/**
 * Answers as a static host would, with index.html for unknown paths. `dev` looks files up at each
 * request, so the folder may be rebuilt while it is served.
 */
export const answerFromFolder = (folder: string): RequestListener =>
  sirv(folder, { single: true, dev: true, etag: true });

export const serveFolder = (folder: string, port = 0) =>
  serveOnLoopback(answerFromFolder(folder), port);
