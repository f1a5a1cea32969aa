import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { useIsTextHuge } from '@/components/layout/largeText';
import { donenessLevels } from '@/content/doneness';
import { boilTime, LAST_SOFT_LEVEL } from '@/domain/boil/boilTime';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';
import { Adjustments } from './Adjustments';
import { BoilDock } from './BoilDock';
import { BoilTips } from './BoilTips';
import { Checklist } from './Checklist';
import { DonenessCard } from './DonenessCard';
import { EggChoices } from './EggChoices';
import { PotSum } from './PotSum';
import { useAltitudeField } from './useAltitudeField';
import { usePot } from './usePot';

export function BoilScreen({ route }: ScreenProps<'Boil'>) {
  const choice = usePot();
  const altitude = useAltitudeField();
  const isTextHuge = useIsTextHuge();
  const { levels } = choice.pot;
  const disabledReason =
    choice.sizeField.disabledReason ?? (altitude.error && t('boil.correctAltitude'));

  return (
    <Screen
      staysAwake
      title={t('boil.title')}
      dock={
        <BoilDock
          choice={choice}
          forDish={route.params?.forDish}
          disabledReason={disabledReason}
          isTextHuge={isTextHuge}
        />
      }
    >
      <Page>
        <View>
          <EggChoices choice={choice} />
          <Adjustments altitude={altitude} />
          <View role="radiogroup" aria-label={t('boil.doneness')} style={styles.levels}>
            {donenessLevels.map((doneness) => (
              <Fragment key={doneness.level}>
                <DonenessCard
                  doneness={doneness}
                  time={
                    choice.sizeField.disabledReason
                      ? null
                      : boilTime(doneness.baseSeconds, choice.conditions)
                  }
                  inPot={levels.includes(doneness.level)}
                  added={choice.added.includes(doneness.level)}
                  onPress={() => choice.pick(doneness.level)}
                />
                {doneness.level === LAST_SOFT_LEVEL && (
                  <Text variant="caption" style={styles.note}>
                    {t('boil.softYolk')}
                  </Text>
                )}
              </Fragment>
            ))}
            <Text variant="caption" style={styles.note}>
              {t('boil.intoBoilingWater')}
            </Text>
          </View>
          {isTextHuge && choice.picked && (
            <View style={styles.sum}>
              <PotSum choice={choice} />
            </View>
          )}
          {choice.picked && <Checklist />}
        </View>
        <BoilTips />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  levels: { gap: spacing.xs },
  sum: { paddingVertical: spacing.ms },
  note: { paddingVertical: spacing.xxs },
});
