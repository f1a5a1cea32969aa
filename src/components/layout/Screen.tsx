import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { layout } from '@/theme';
import { RingingBar } from '../timers/RingingBar';
import { Header, type Props as HeaderProps } from './Header';
import { CoveredBy } from './Page';
import { StayAwake } from './StayAwake';
import { StorageNotice } from './StorageNotice';
import { DocumentTitle } from './DocumentTitle';
import { ToastStack } from './ToastStack';

interface Props extends HeaderProps {
  /** Stands above the alarms, so that their coming and going never moves it. */
  bar?: ReactNode;
  dock?: ReactNode;
  staysAwake?: boolean;
  /** A timer that the screen lets the cook stop by itself, or `true` for all of them. */
  showsTimer?: string | true;
  /** A dish whose next step the screen offers by itself. */
  showsDish?: string;
  children: ReactNode;
}

/** Screens stay mounted under others, but only the one in view should ring or speak. */
const WhileFocused = ({ children }: { children: ReactNode }) => (useIsFocused() ? children : null);

export function Screen({
  bar,
  dock,
  staysAwake,
  showsTimer,
  showsDish,
  children,
  ...header
}: Props) {
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={layout.fill}>
      <Header {...header} />
      {bar}
      <WhileFocused>
        <DocumentTitle title={header.title} />
        {staysAwake && <StayAwake />}
        {showsTimer !== true && <RingingBar exceptId={showsTimer} />}
        <StorageNotice />
      </WhileFocused>
      <CoveredBy value={header.tab ? 'tabBar' : dock ? 'dock' : 'nothing'}>
        <View style={styles.content}>
          {children}
          <WhileFocused>
            <ToastStack exceptDish={showsDish} />
          </WhileFocused>
        </View>
      </CoveredBy>
      {dock}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // A tall toast must never reach up over an alarm's Stop.
  content: { flex: 1, overflow: 'hidden' },
});
