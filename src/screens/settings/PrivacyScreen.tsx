import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { t } from '@/i18n';

const SECTIONS = ['device', 'photos', 'backups', 'pictures', 'statistics', 'turningOff'] as const;

export const PrivacyScreen = () => (
  <Screen title={t('privacy.title')}>
    {/* With nothing to tap, the page itself takes the keyboard's focus so that it can scroll. */}
    <Page tabIndex={0}>
      {SECTIONS.map((section) => (
        <Section key={section} title={t(`privacy.sections.${section}.title`)}>
          <Text>{t(`privacy.sections.${section}.text`)}</Text>
        </Section>
      ))}
    </Page>
  </Screen>
);
