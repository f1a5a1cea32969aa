import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface StaticServer {
  url: string;
  close(): Promise<void>;
}

/** Serves a folder on loopback as a static host would, with index.html for unknown paths. */
export async function serveFolder(folder: string, port = 0): Promise<StaticServer> {
  // `dev` looks files up at each request, so the folder may be rebuilt while it is served.
  const server = createServer(sirv(folder, { single: true, dev: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
