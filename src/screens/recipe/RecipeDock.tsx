import { StyleSheet, useWindowDimensions } from 'react-native';
import { app } from '@/application/app';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Dock } from '@/components/layout/Dock';
import { useBarText } from '@/components/layout/largeText';
import { useIsCramped } from '@/components/layout/useIsCramped';
import { onRoute } from '@/domain/route';
import { t } from '@/i18n';
import { openLogEntry } from '@/navigation/actions';
import { layout, radius, size, useFontScale } from '@/theme';
import type { ScrollTracker } from './scrollTracker';
import { SoonestTimers } from './SoonestTimers';
import type { ShownDish } from './useDish';

interface Props {
  dish: ShownDish;
  showsTimers: boolean;
  scroll: ScrollTracker;
}

export function RecipeDock({ dish: { recipe, route, place }, showsTimers, scroll }: Props) {
  const isCramped = useIsCramped();
  const { twoLines } = useBarText();
  // On a short screen the timers stand beside the buttons, if there is width for it.
  const fitsOneRow = useWindowDimensions().width / useFontScale() >= size.oneRowDock && isCramped;
  const timers = showsTimers && (
    <SoonestTimers most={isCramped ? 1 : 2} style={fitsOneRow && layout.fill} />
  );
  const [previous, next] = [onRoute(route, place, -1), onRoute(route, place, 1)];
  const madeThis = { title: t('recipe.madeThis'), onPress: () => openLogEntry(recipe.id) };

  function goToNextStep() {
    app.cooking.nextStep(recipe.id);
    // A step that repeats by itself stays the current one, and may have been scrolled away.
    if (place && next?.step === place.step) scroll.showStep(place.step);
  }

  const nextButton = next && {
    title: !place
      ? t('recipe.startCooking')
      : t(next.round > place.round ? 'recipe.nextRound' : 'recipe.nextStep', { ...next }),
    repeatable: !!place,
    onPress: goToNextStep,
  };

  return (
    <Dock details={!fitsOneRow && timers}>
      {fitsOneRow && timers}
      {place ? (
        <IconButton
          ringed
          icon="arrow-back"
          label={t('recipe.previousStep')}
          disabled={!previous}
          onPress={() => previous && app.cooking.goTo(recipe.id, previous)}
          style={styles.previous}
        />
      ) : (
        <Button inBar variant="plain" {...madeThis} />
      )}
      {/* Start cooking is another button, so that a double tap on it does not skip step 1. */}
      <Button
        key={place ? 'next' : 'start'}
        inBar
        lines={2}
        {...(nextButton ?? madeThis)}
        style={[layout.fill, { height: twoLines }]}
      />
    </Dock>
  );
}

const styles = StyleSheet.create({
  previous: { width: size.button, borderRadius: radius.control },
});
