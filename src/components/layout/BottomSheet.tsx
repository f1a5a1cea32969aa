import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { layout, makeStyles, radius, size, spacing } from '@/theme';
import { Backdrop } from '../common/Backdrop';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useReducedMotion } from '../common/useReducedMotion';
import { RingingBar } from '../timers/RingingBar';
import { useAlarmRows } from '../timers/useAlarmRows';
import { SwipeDown } from './SwipeDown';

interface Props {
  title: string;
  dismissTitle?: string;
  onDismiss: () => void;
  children: ReactNode;
}

export function BottomSheet({ title, dismissTitle, onDismiss, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const alarms = useAlarmRows();
  const screen = use(NavigationContext);
  // A tap on an alert can open another screen, which the sheet would go on covering.
  useEffect(() => screen?.addListener('blur', onDismiss), [screen, onDismiss]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + spacing.lg }]}
      >
        <Backdrop onPress={onDismiss} />
        <View style={styles.sheet}>
          <RingingBar rows={alarms} onLeave={onDismiss} />
          <SwipeDown onSwipe={onDismiss}>
            <View collapsable={false} style={styles.top}>
              <Text variant="title" role="heading" aria-level={2}>
                {title}
              </Text>
            </View>
          </SwipeDown>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              layout.stack,
              styles.body,
              { paddingBottom: bottom + spacing.md },
            ]}
          >
            {children}
            <Button
              variant="outlined"
              title={dismissTitle ?? t('common.cancel')}
              onPress={onDismiss}
            />
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.sheet,
    overflow: 'hidden',
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
  },
  top: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
