import { View } from 'react-native';
import { app, useSaved } from '@/application/app';
import { potEggs } from '@/application/timers/plans';
import { choiceText, eggText } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { HeroCard } from '@/components/common/HeroCard';
import { Icon } from '@/components/common/Icon';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { BoiledPot } from '@/domain/boil/boiledPot';
import { potKey, type Pot } from '@/domain/boil/pot';
import { t } from '@/i18n';
import { openBoil, showStarted } from '@/navigation/actions';
import { layout, makeStyles, size, spacing } from '@/theme';
import { AfterPot } from './AfterPot';

const JAMMY_YOLK = 'yolk-3';
/** `AfterPot` replaces the picture at this height, so that nothing moves when an egg is stopped. */
const PICTURE_HEIGHT = 148;

function RecentPot({ pot }: { pot: Pot }) {
  const styles = useStyles();
  const boil = useSaved((state) => state.boil);
  const measures = useSaved(({ settings }) => settings.measures);
  const eggs = potEggs(pot, boil).map(eggText).join(', ');
  const conditions = choiceText(pot, measures);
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
        variant="accent"
        title={t('common.again')}
        aria-label={t('common.againWith', { what: `${eggs}. ${conditions}` })}
        onPress={() => showStarted(app.timers.startPot(pot))}
        style={styles.again}
      />
    </View>
  );
}

export function BoilCard({ finished }: { finished?: BoiledPot }) {
  const styles = useStyles();
  const pots = useSaved((state) => state.recentPots);
  return (
    <HeroCard>
      {finished && <AfterPot key={finished.id} pot={finished} style={styles.afterPot} />}
      <Touchable onPress={openBoil}>
        {!finished && <Picture imageKey="hero" style={styles.picture} />}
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
      {pots.map((pot) => (
        <RecentPot key={potKey(pot)} pot={pot} />
      ))}
    </HeroCard>
  );
}

const useStyles = makeStyles((colors, fontScaled) => ({
  picture: { width: '100%', height: PICTURE_HEIGHT },
  afterPot: { minHeight: PICTURE_HEIGHT, backgroundColor: colors.card },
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
}));
