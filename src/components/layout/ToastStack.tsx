import { View } from 'react-native';
import { useStore } from 'zustand';
import { kitchen } from '@/application/kitchen';
import { t } from '@/i18n';
import { fontScaled, layout, makeStyles, radius, shadows, size, spacing } from '@/theme';
import { AlertText } from '../common/AlertText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

const ICONS = { info: 'information-circle-outline', reward: 'egg', error: 'alert-circle' } as const;

/** Taps pass through a toast to what is under it, except on its Undo. */
export function ToastStack({ bottom }: { bottom: number }) {
  const styles = useStyles();
  const toasts = useStore(kitchen.toasts.store);
  if (toasts.length === 0) return null;
  return (
    <View style={[layout.stack, styles.stack, { bottom }]}>
      {toasts.map(({ id, message, tone, undo }) => (
        <View key={id} style={[layout.wrap, styles.toast, tone === 'error' && styles.error]}>
          <View style={[layout.tightRow, styles.message]}>
            <Icon name={ICONS[tone]} color="onPrimary" />
            <AlertText variant="label" color="onPrimary" style={layout.fill}>
              {message}
            </AlertText>
          </View>
          {undo && (
            <Button variant="accent" title={t('common.undo')} onPress={undo} style={styles.undo} />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stack: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
  toast: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    padding: spacing.xs,
    backgroundColor: colors.toast,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.danger },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: fontScaled(150),
    padding: spacing.sm,
    pointerEvents: 'none',
  },
  undo: { minHeight: size.target },
}));
