import { StyleSheet, useWindowDimensions } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Dock } from '@/components/layout/Dock';
import { useBarText } from '@/components/layout/largeText';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { stopAfter } from '@/domain/route';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';
import { openLogEntry } from '@/navigation/actions';
import { layout, radius, size, useFontScale } from '@/theme';
import type { ScrollTracker } from './scrollTracker';
import { SoonestTimers } from './SoonestTimers';
import type { Cooking } from './useCooking';

interface Props {
  cooking: Cooking;
  steps: ScaledStep[];
  showsTimers: boolean;
  scroll: ScrollTracker;
}

export function RecipeDock({
  cooking: { recipeId, route, place },
  steps,
  showsTimers,
  scroll,
}: Props) {
  const isCramped = useIsCramped();
  const { twoLines } = useBarText();
  // On a short screen the timers stand beside the buttons, if there is width for it.
  const fitsOneRow = useWindowDimensions().width / useFontScale() >= size.oneRowDock && isCramped;
  const timers = showsTimers && (
    <SoonestTimers most={isCramped ? 1 : 2} style={fitsOneRow && layout.fill} />
  );
  const [previous, next] = [stopAfter(route, place, -1), stopAfter(route, place)];
  const main = { inBar: true, lines: 2, style: [layout.fill, { height: twoLines }] };
  const madeThis = { title: t('recipe.madeThis'), onPress: () => openLogEntry(recipeId) };

  function goOn() {
    kitchen.cooking.nextStep(recipeId);
    // A step that repeats by itself stays the current one, and may have been scrolled away.
    if (place && next?.step === place.step) scroll.showStep(place.step);
  }

  // Each has its own key, so that a double tap never counts on the button that takes its place.
  const mainButton = !place ? (
    <Button key="start" {...main} title={t('recipe.startCooking')} onPress={goOn} />
  ) : next ? (
    <Button
      key="next"
      {...main}
      repeatable
      title={
        next.round > place.round
          ? t('recipe.nextRound', { round: next.round })
          : t('recipe.nextStep', { action: steps[next.step - 1]?.action ?? '' })
      }
      onPress={goOn}
    />
  ) : (
    <Button key="made" {...main} {...madeThis} />
  );

  return (
    <Dock details={!fitsOneRow && timers}>
      {fitsOneRow && timers}
      {place ? (
        <IconButton
          ringed
          icon="arrow-back"
          label={t('recipe.previousStep')}
          disabled={!previous}
          onPress={() => previous && kitchen.cooking.goTo(recipeId, previous)}
          style={styles.previous}
        />
      ) : (
        <Button inBar variant="plain" {...madeThis} />
      )}
      {mainButton}
    </Dock>
  );
}

const styles = StyleSheet.create({
  previous: { width: size.button, borderRadius: radius.control },
});
