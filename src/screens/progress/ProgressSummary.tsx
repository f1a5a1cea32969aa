import { View } from 'react-native';
import { useSaved } from '@/application/app';
import { HeroCard } from '@/components/common/HeroCard';
import { Text } from '@/components/common/Text';
import { recipeIndex } from '@/content/recipeIndex';
import { EGGS_PER_LEVEL, levelOf } from '@/domain/progress/progress';
import { EGGS_FOR } from '@/domain/progress/rewards';
import { t } from '@/i18n';
import { layout, makeStyles, radius, spacing } from '@/theme';

export function ProgressSummary() {
  const styles = useStyles();
  const eggs = useSaved(({ progress }) => progress.eggs);
  const read = useSaved(
    ({ progress }) => recipeIndex.filter(({ id }) => progress.recipes[id]?.read).length,
  );
  const level = levelOf(eggs);
  const inLevel = eggs % EGGS_PER_LEVEL;
  return (
    <>
      <HeroCard style={layout.padded}>
        <View style={[layout.wrap, styles.ends]}>
          <Text variant="display" color="onPrimary" style={layout.shrink}>
            {t('progress.eggs', { count: eggs })}
          </Text>
          <Text variant="title" color="onPrimary">
            {t('progress.level', { level })}
          </Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(inLevel / EGGS_PER_LEVEL) * 100}%` }]} />
        </View>
        <View style={[layout.wrap, styles.ends]}>
          <Text variant="caption" color="onPrimary" style={layout.shrink}>
            {t('progress.recipesRead', { read, total: recipeIndex.length })}
          </Text>
          <Text variant="caption" color="onPrimary" style={layout.shrink}>
            {t('progress.toNextLevel', { eggs: EGGS_PER_LEVEL - inLevel, level: level + 1 })}
          </Text>
        </View>
      </HeroCard>
      <Text variant="caption" style={layout.centredText}>
        {t('progress.howToEarn', EGGS_FOR)}
      </Text>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  ends: { alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0 },
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.trackOnHero,
  },
  bar: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
}));
