import { createStore } from 'zustand';

/** Metro's `import()` fetches a chunk through this global. */
const metro = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<void> };
const loadChunk = metro.__loadBundleAsync;
let failures = 0;

/**
 * Expo forgets a request that failed, but remembers as loaded one that a host answered with its
 * index.html. A new address gets past that, and past the browser's cache.
 */
function fetchAfresh() {
  const query = `attempt=${++failures}`;
  metro.__loadBundleAsync = (path) => loadChunk(`${path}${path.includes('?') ? '&' : '?'}${query}`);
}

export type LazyCode<Code> = ReturnType<typeof lazyCode<Code>>;

/** An `import()` that can be tried again. `React.lazy` would keep a failure for good. */
export function lazyCode<Code>(importCode: () => Promise<Code>) {
  const store = createStore<{ code?: Code; status?: 'loading' | 'loaded' | 'failed' }>(() => ({}));

  function load() {
    const { status } = store.getState();
    if (status === 'loading' || status === 'loaded') return;
    store.setState({ status: 'loading' });
    importCode().then(
      (code) => store.setState({ code, status: 'loaded' }),
      (error) => {
        console.warn('A screen could not be loaded:', error);
        fetchAfresh();
        store.setState({ status: 'failed' });
      },
    );
  }

  return { store, load };
}
