import { View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { potEggs } from '@/application/timers/plans';
import { eggText } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { HeroCard } from '@/components/common/HeroCard';
import { Icon } from '@/components/common/Icon';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TasteQuestion } from '@/components/timers/TasteQuestion';
import { potKey, type Pot } from '@/domain/boil/pot';
import { t } from '@/i18n';
import { openBoil, showStarted } from '@/navigation/actions';
import { fontScaled, layout, makeStyles, size, spacing } from '@/theme';

const JAMMY_YOLK = 'yolk-3';

function RecentPot({ pot, isLatest }: { pot: Pot; isLatest: boolean }) {
  const styles = useStyles();
  const boil = useSaved((state) => state.boil);
  const eggs = potEggs(pot, boil).map(eggText).join(', ');
  const conditions = t(`boil.conditions.${pot.start}`, { size: pot.size });
  return (
    <View style={[layout.wrap, styles.pot]}>
      <View style={styles.potText}>
        <Text variant="label" color="onPrimary">
          {eggs}
        </Text>
        <Text variant="caption" color="onPrimary">
          {conditions}
        </Text>
      </View>
      <Button
        variant={isLatest ? 'accent' : 'onHero'}
        title={t('common.again')}
        aria-label={t('common.againWith', { what: `${eggs}. ${conditions}` })}
        onPress={() => showStarted(kitchen.timers.startPot(pot))}
        style={styles.again}
      />
    </View>
  );
}

export function BoilCard() {
  const styles = useStyles();
  const pots = useSaved((state) => state.recentPots);
  return (
    <HeroCard>
      <Touchable onPress={openBoil}>
        <Picture imageKey="hero" style={[styles.picture, pots.length > 1 && styles.shallow]} />
        <View style={[layout.tightRow, styles.title]}>
          <Picture imageKey={JAMMY_YOLK} style={pictureStyles.small} />
          <View style={layout.fill}>
            <Text variant="title" color="onPrimary">
              {t('boil.title')}
            </Text>
            {pots.length === 0 && (
              <Text variant="caption" color="onPrimary">
                {t('home.boilHint')}
              </Text>
            )}
          </View>
          <Icon name="chevron-forward" color="onPrimary" />
        </View>
      </Touchable>
      {pots.map((pot, index) => (
        <RecentPot key={potKey(pot)} pot={pot} isLatest={index === 0} />
      ))}
      <TasteQuestion style={styles.question} />
    </HeroCard>
  );
}

const useStyles = makeStyles((colors) => ({
  picture: { width: '100%', aspectRatio: 2.2, maxHeight: size.hugeButton * 3 },
  shallow: { aspectRatio: 3.6 },
  title: { paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
  pot: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.trackOnHero,
  },
  potText: { flexGrow: 99, flexShrink: 1, flexBasis: fontScaled(140) },
  again: { flexGrow: 1, minHeight: size.target },
  question: { backgroundColor: colors.card },
}));
