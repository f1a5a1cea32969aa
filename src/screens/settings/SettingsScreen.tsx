import { useState } from 'react';
import { kitchen } from '@/application/kitchen';
import { Icon } from '@/components/common/Icon';
import { Section } from '@/components/common/Section';
import { Touchable } from '@/components/common/Touchable';
import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { MeasuresSwitch } from '@/components/recipes/MeasuresSwitch';
import { t } from '@/i18n';
import { navigation, showStarted } from '@/navigation/actions';
import { Row } from './Row';
import { StatisticsSwitch } from './StatisticsSwitch';
import { NotificationStatus, PictureStatus } from './StatusRows';

async function reset() {
  if (await kitchen.log.resetProgress()) kitchen.toasts.show(t('settings.resetDone'));
  else kitchen.toasts.show(t('settings.resetFailed'), 'error');
}

export function SettingsScreen() {
  const [isAsking, setAsking] = useState(false);
  return (
    <Screen title={t('settings.title')}>
      <Page>
        <Section title={t('recipe.measures')}>
          <MeasuresSwitch />
        </Section>
        <Section title={t('settings.device')}>
          <NotificationStatus />
          <Touchable onPress={() => showStarted(kitchen.timers.tryAlarm())}>
            <Row icon="alarm" title={t('settings.tryAlarm')} detail={t('settings.tryAlarmAbout')} />
          </Touchable>
          <PictureStatus />
        </Section>
        <Section title={t('settings.data')}>
          <StatisticsSwitch />
          <Touchable onPress={() => navigation.navigate('Privacy')}>
            <Row icon="shield-checkmark-outline" title={t('privacy.title')}>
              <Icon name="chevron-forward" />
            </Row>
          </Touchable>
          <Touchable onPress={() => setAsking(true)}>
            <Row icon="trash-outline" title={t('settings.reset')} />
          </Touchable>
        </Section>
      </Page>
      {isAsking && (
        <ConfirmDialog
          title={t('settings.resetTitle')}
          message={t('settings.resetMessage')}
          confirmTitle={t('settings.resetConfirm')}
          onConfirm={reset}
          onDismiss={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
