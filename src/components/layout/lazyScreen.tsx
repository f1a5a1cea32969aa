import { useFocusEffect } from '@react-navigation/native';
import { createElement, type ComponentType } from 'react';
import { useStore } from 'zustand';
import { t } from '@/i18n';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import type { Props as HeaderProps } from './Header';
import type { LazyCode } from './lazyCode';
import { Page } from './Page';
import { Screen } from './Screen';

/**
 * A screen whose code loads when it comes into view, unless it is there already. Until then it has
 * its header, and alarms can be stopped on it.
 */
export function lazyScreen<Code, Props extends object>(
  { store, load }: LazyCode<Code>,
  pick: (code: Code) => ComponentType<Props>,
  header: (props: Props) => HeaderProps,
) {
  // Only a browser fails. Metro remembers a wrong reply until the page is reloaded, but offline a
  // reload would lose the page, and its alarms with it.
  const tryAgain = () => (navigator.onLine ? location.reload() : load());

  return function LazyScreen(props: Props) {
    const { code, hasFailed } = useStore(store);
    useFocusEffect(load);

    if (code) return createElement(pick(code), props);
    return (
      <Screen {...header(props)}>
        {hasFailed && (
          <Page>
            <EmptyState
              icon="cloud-download-outline"
              title={t('errors.loadTitle')}
              message={t('errors.loadMessage')}
            >
              <Button title={t('errors.tryAgain')} onPress={tryAgain} />
            </EmptyState>
          </Page>
        )}
      </Screen>
    );
  };
}
