import { View } from 'react-native';
import { t } from '@/i18n';
import { fontScaled, layout, makeStyles, radius, shadows, spacing } from '@/theme';
import { AlertText } from '../common/AlertText';
import { Backdrop } from '../common/Backdrop';
import { Button, type Props as ButtonProps } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export interface Props {
  message: string;
  icon: IconName;
  isError?: boolean;
  action?: Pick<ButtonProps, 'title' | 'onPress'>;
  onDismiss: () => void;
}

/** Takes every tap on it, so that none reaches what it hides. */
export function Toast({ message, icon, isError, action, onDismiss }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.toast, isError && styles.error]}>
      <Backdrop onPress={onDismiss} />
      <Touchable
        aria-label={t('common.dismiss', { message })}
        onPress={onDismiss}
        style={[layout.tightRow, styles.message]}
      >
        <Icon name={icon} color="onPrimary" />
        <AlertText variant="label" color="onPrimary" style={layout.fill}>
          {message}
        </AlertText>
      </Touchable>
      {action && <Button variant="accent" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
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
  action: { alignSelf: 'center', margin: spacing.xs },
}));
