import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { kitchen, useSaved } from '@/application/kitchen';
import { nextText } from '@/application/timers/wording';
import { recipeTitle } from '@/content/recipeIndex';
import { t } from '@/i18n';
import { followLink } from '@/navigation/actions';
import { layout, size, spacing, useFontScale } from '@/theme';
import { SteadySlot } from '../common/SteadySlot';
import { useSteadyKeys } from '../common/useSteadyKeys';
import { useCoveredHeight } from './Page';
import { Toast, type Props as ToastProps } from './Toast';

const ICONS = { info: 'information-circle-outline', reward: 'egg', error: 'alert-circle' } as const;

/** At the usual text size. Older toasts come into view as these go. */
const MOST_SHOWN = 4;
/** A shorter window shows fewer. */
const FULL_HEIGHT = 800;

type Item = ToastProps & { id: string | number };

const useMessages = () =>
  useStore(kitchen.toasts.store).map(({ id, message, tone, undo }): Item => ({
    id,
    message,
    icon: ICONS[tone],
    isError: tone === 'error',
    action: undo && { title: t('common.undo'), onPress: undo },
    onDismiss: () => kitchen.toasts.dismiss(id),
  }));

/** These come from the stored dishes, so they also greet a cook who stopped the alarm on the lock screen. */
const useNextSteps = (exceptId?: string) =>
  Object.entries(useSaved((state) => state.dishes)).flatMap(([id, { upNext }]): Item[] =>
    upNext && id !== exceptId
      ? [
          {
            id,
            message: `${recipeTitle(id)}. ${nextText(upNext)}`,
            icon: 'restaurant',
            action: { title: t('recipe.nextStep'), onPress: () => followLink(id, upNext) },
            onDismiss: () => kitchen.dishes.dismissUpNext(id),
          },
        ]
      : [],
  );

/** The newest goes on top, so that it moves none of the others. */
export function ToastStack({ exceptDish }: { exceptDish?: string }) {
  const most = Math.max(
    1,
    Math.round(
      (MOST_SHOWN * Math.min(1, useWindowDimensions().height / FULL_HEIGHT)) / useFontScale() ** 2,
    ),
  );
  const toasts = [...useNextSteps(exceptDish), ...useMessages()].slice(-most).reverse();
  const bottom = useCoveredHeight() + spacing.sm;

  return (
    <View style={[layout.stack, styles.stack, { bottom }]}>
      {useSteadyKeys(toasts).map((id) => {
        const toast = toasts.find((each) => each.id === id);
        return <SteadySlot key={id}>{toast && <Toast {...toast} />}</SteadySlot>;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.sheet,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
