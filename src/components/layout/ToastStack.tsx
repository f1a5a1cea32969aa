import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { kitchen } from '@/application/kitchen';
import { t } from '@/i18n';
import { layout, size, spacing, useFontScale } from '@/theme';
import { SteadySlot } from '../common/SteadySlot';
import { useSteadyKeys } from '../common/useSteadyKeys';
import { useCoveredHeight } from './Page';
import { Toast } from './Toast';

const ICONS = { info: 'information-circle-outline', reward: 'egg', error: 'alert-circle' } as const;

/** At the usual text size. Older toasts come into view as these go. */
const MOST_SHOWN = 4;

/** The newest goes on top, so that it moves none of the others. */
export function ToastStack() {
  const most = Math.max(1, Math.round(MOST_SHOWN / useFontScale() ** 2));
  const toasts = useStore(kitchen.toasts.store).slice(-most).reverse();
  const bottom = useCoveredHeight() + spacing.sm;

  return (
    <View style={[layout.stack, styles.stack, { bottom }]}>
      {useSteadyKeys(toasts).map((id) => {
        const toast = toasts.find((each) => each.id === id);
        return (
          <SteadySlot key={id}>
            {toast && (
              <Toast
                message={toast.message}
                icon={ICONS[toast.tone]}
                isError={toast.tone === 'error'}
                action={toast.undo && { title: t('common.undo'), onPress: toast.undo }}
                onDismiss={() => kitchen.toasts.dismiss(toast.id)}
              />
            )}
          </SteadySlot>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
