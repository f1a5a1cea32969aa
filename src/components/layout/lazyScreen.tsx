import { useEffect, useState, type ComponentType } from 'react';
import { t } from '@/i18n';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import type { Props as HeaderProps } from './Header';
import { Page } from './Page';
import { Screen } from './Screen';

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

/**
 * A screen whose code loads when it is first shown. Until then it has its header, and alarms can be
 * stopped on it. `React.lazy` would keep a failure for good.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  header: (props: Props) => HeaderProps,
) {
  const cache: { code?: { default: ComponentType<Props> } } = {};
  const loadOnce = async () => (cache.code ??= await load());

  return function LazyScreen(props: Props) {
    const [code, setCode] = useState(cache.code);
    const [hasFailed, setFailed] = useState(false);

    useEffect(() => {
      if (code || hasFailed) return;
      loadOnce().then(setCode, (error) => {
        console.warn('A screen could not be loaded:', error);
        fetchAfresh();
        setFailed(true);
      });
    }, [code, hasFailed]);

    if (code) return <code.default {...props} />;
    return (
      <Screen {...header(props)}>
        {hasFailed && (
          <Page>
            <EmptyState
              icon="cloud-download-outline"
              title={t('errors.loadTitle')}
              message={t('errors.loadMessage')}
            >
              <Button title={t('errors.tryAgain')} onPress={() => setFailed(false)} />
            </EmptyState>
          </Page>
        )}
      </Screen>
    );
  };
}
