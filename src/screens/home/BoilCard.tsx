import { StyleSheet, View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { potEggs } from '@/application/timers/plans';
import { eggText } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { HeroCard } from '@/components/common/HeroCard';
import { Icon } from '@/components/common/Icon';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Touchable } from '@/components/common/Touchable';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { openBoil, showStarted } from '@/navigation/actions';
import { fontScaled, layout, spacing } from '@/theme';

const JAMMY_YOLK = 'yolk-3';

export function BoilCard() {
  const last = useSaved(({ lastBoil }) => lastBoil);
  const lastEggs = last ? potEggs(last) : [];
  const eggs = lastEggs.map(eggText).join(', ');
  return (
    <HeroCard>
      <View onStartShouldSetResponder={() => true} onResponderRelease={openBoil}>
        <Picture imageKey="hero" style={styles.picture} />
      </View>
      <View style={[layout.wrap, styles.foot]}>
        <Touchable onPress={openBoil} style={[layout.tightRow, styles.open]}>
          <Picture imageKey={lastEggs[0]?.imageKey ?? JAMMY_YOLK} style={pictureStyles.small} />
          <View style={layout.fill}>
            <Text variant="title" color="onPrimary">
              {t('boil.title')}
            </Text>
            <Text variant="caption" color="onPrimary">
              {last ? t('home.lastTime', { eggs }) : t('home.boilHint')}
            </Text>
          </View>
          {!last && <Icon name="chevron-forward" color="onPrimary" />}
        </Touchable>
        {last && (
          <Button
            variant="accent"
            grow={1}
            title={t('home.again')}
            aria-label={t('home.againWith', { eggs })}
            onPress={() => showStarted(kitchen.timers.startPot(last))}
          />
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 2.2 },
  foot: { alignItems: 'center', padding: spacing.md },
  open: { flexGrow: 99, flexShrink: 1, flexBasis: fontScaled(190) },
});
