/** Stands in for one cache of the browser's Cache API. */
export function memoryCaches(origin: string) {
  const entries = new Map<string, Blob>();
  const quota = { isFull: false };
  const urlOf = (request: RequestInfo | URL) => new URL(String(request), origin).href;

  const cache: Pick<Cache, 'put' | 'match' | 'keys' | 'delete'> = {
    async put(request, reply) {
      if (quota.isFull) throw new DOMException('Quota exceeded.', 'QuotaExceededError');
      entries.set(urlOf(request), await reply.blob());
    },
    async match(request) {
      const kept = entries.get(urlOf(request));
      return kept && new Response(kept);
    },
    keys: async () => [...entries.keys()].map((url) => new Request(url)),
    delete: async (request) => entries.delete(urlOf(request)),
  };

  return { quota, open: async () => cache };
}
