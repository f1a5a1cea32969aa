import { useState } from 'react';
import { View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { Section } from '@/components/common/Section';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { donenessLevels } from '@/content/doneness';
import { boilTime } from '@/domain/boil/boilTime';
import { t } from '@/i18n';
import { layout } from '@/theme';
import { BoilDock } from './BoilDock';
import { BoilTips } from './BoilTips';
import { DonenessCard } from './DonenessCard';
import { EggChoices } from './EggChoices';

export function BoilScreen() {
  const conditions = useSaved(({ boil }) => boil);
  const [picked, pick] = useState(() => kitchen.saved.getState().lastBoil?.levels[0] ?? null);

  return (
    <Screen staysAwake title={t('boil.title')} dock={<BoilDock picked={picked} onPick={pick} />}>
      <Page>
        <EggChoices />
        <Section title={t('boil.doneness')}>
          <View role="radiogroup" aria-label={t('boil.doneness')} style={layout.stack}>
            {donenessLevels.map((doneness) => (
              <DonenessCard
                key={doneness.level}
                doneness={doneness}
                seconds={boilTime(doneness.baseSeconds, conditions).seconds}
                picked={doneness.level === picked}
                onPick={pick}
              />
            ))}
          </View>
        </Section>
        <BoilTips />
      </Page>
    </Screen>
  );
}
