import { app } from '@/application/app';
import { Icon } from '@/components/common/Icon';
import { Section } from '@/components/common/Section';
import { Touchable } from '@/components/common/Touchable';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { MeasuresSwitch } from '@/components/recipes/MeasuresSwitch';
import { t } from '@/i18n';
import { navigation, showStarted } from '@/navigation/actions';
import { BackupRow, ResetRow } from './DataRows';
import { Row } from './Row';
import { StatisticsSwitch } from './StatisticsSwitch';
import { NotificationStatus, PictureStatus } from './StatusRows';

export function SettingsScreen() {
  return (
    <Screen title={t('settings.title')}>
      <Page>
        <Section title={t('recipe.measures')}>
          <MeasuresSwitch />
        </Section>
        <Section title={t('settings.device')}>
          <NotificationStatus />
          <Touchable onPress={() => showStarted(app.timers.tryAlarm())}>
            <Row icon="alarm" title={t('settings.tryAlarm')} detail={t('settings.tryAlarmAbout')} />
          </Touchable>
          <PictureStatus />
        </Section>
        <Section title={t('settings.data')}>
          <BackupRow job="save" />
          <BackupRow job="restore" />
          <StatisticsSwitch />
          <Touchable onPress={() => navigation.navigate('Privacy')}>
            <Row icon="shield-checkmark-outline" title={t('privacy.title')}>
              <Icon name="chevron-forward" />
            </Row>
          </Touchable>
          <ResetRow />
        </Section>
      </Page>
    </Screen>
  );
}
