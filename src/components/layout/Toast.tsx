import { View } from 'react-native';
import { useStore } from 'zustand';
import { app } from '@/application/app';
import { t } from '@/i18n';
import { layout, makeStyles, radius, shadows, size, spacing } from '@/theme';
import { AlertText } from '../common/AlertText';
import { Backdrop } from '../common/Backdrop';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { MoveGuard } from '../common/MoveGuard';
import { Touchable } from '../common/Touchable';
import { useCoveredHeight } from './Page';

const ICONS = { info: 'information-circle-outline', reward: 'egg', error: 'alert-circle' } as const;

/** The current toast. It catches every tap on it, so that none reaches the controls beneath. */
export function Toast({ alarmsBelow }: { alarmsBelow: number }) {
  const styles = useStyles();
  const toast = useStore(app.toasts.store);
  const bottom = useCoveredHeight() + spacing.sm;
  const { dismiss } = app.toasts;
  return (
    <MoveGuard
      movesWith={toast && `${alarmsBelow} ${toast.message}`}
      style={[styles.place, { bottom }]}
    >
      {toast && (
        <View style={[styles.toast, toast.tone === 'error' && styles.error]}>
          <Backdrop onPress={dismiss} />
          <Touchable
            aria-label={t('common.dismiss', { message: toast.message })}
            onPress={dismiss}
            style={[layout.tightRow, styles.message]}
          >
            <Icon name={ICONS[toast.tone]} color="onPrimary" />
            <AlertText variant="label" color="onPrimary" style={layout.fill}>
              {toast.message}
            </AlertText>
          </Touchable>
          {toast.undo && (
            <Button
              variant="accent"
              title={t('common.undo')}
              onPress={toast.undo}
              style={styles.undo}
            />
          )}
        </View>
      )}
    </MoveGuard>
  );
}

const useStyles = makeStyles((colors, fontScaled) => ({
  place: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.sheet,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    backgroundColor: colors.toast,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
    pointerEvents: 'auto',
  },
  error: { backgroundColor: colors.danger },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(150), padding: spacing.ms },
  undo: { alignSelf: 'center', margin: spacing.xs },
}));
