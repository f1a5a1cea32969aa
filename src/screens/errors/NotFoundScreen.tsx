import { EmptyState } from '@/components/common/EmptyState';
import { Button } from '@/components/common/Button';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { t } from '@/i18n';
import { openTab } from '@/navigation/actions';

export const NotFoundScreen = () => (
  <Screen title={t('errors.notFound')}>
    <Page>
      <EmptyState
        icon="egg-outline"
        title={t('errors.notFoundTitle')}
        message={t('errors.notFoundMessage')}
      >
        <Button title={t('common.goHome')} onPress={() => openTab('Home')} />
      </EmptyState>
    </Page>
  </Screen>
);
