import { createStore } from 'zustand';

export type LazyCode<Code> = ReturnType<typeof lazyCode<Code>>;

/** An `import()` that can be tried again. `React.lazy` would keep a failure for good. */
export function lazyCode<Code>(importCode: () => Promise<Code>) {
  const store = createStore<{ code?: Code; hasFailed?: boolean }>(() => ({}));

  function load() {
    if (store.getState().code) return;
    importCode().then(
      (code) => store.setState({ code }),
      () => store.setState({ hasFailed: true }),
    );
  }

  return { store, load };
}
