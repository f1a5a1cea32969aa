import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { layout, spacing } from '@/theme';
import { RingingBar } from '../timers/RingingBar';
import { Header, type Props as HeaderProps } from './Header';
import { InView } from './inView';
import { CoveredBy, useCoveredHeight } from './Page';
import { StayAwake } from './StayAwake';
import { StorageNotice } from './StorageNotice';
import { TabTitle } from './TabTitle';
import { ToastStack } from './ToastStack';

interface Props extends HeaderProps {
  dock?: ReactNode;
  staysAwake?: boolean;
  /** A timer that the screen lets the cook stop by itself, or `true` for all of them. */
  showsTimer?: string | true;
  children: ReactNode;
}

const Frame = Platform.OS === 'web' ? View : KeyboardAvoidingView;

function Stage({ children }: { children: ReactNode }) {
  const inView = useIsFocused();
  return (
    <Frame role="main" behavior="padding" style={[layout.fill, !inView && styles.unseen]}>
      <InView value={inView}>{children}</InView>
    </Frame>
  );
}

const WhileInView = ({ children }: { children: ReactNode }) => (use(InView) ? children : null);

const Toasts = () => <ToastStack bottom={useCoveredHeight() + spacing.sm} />;

export function Screen({ dock, staysAwake, showsTimer, children, ...header }: Props) {
  return (
    <Stage>
      <Header {...header} />
      <WhileInView>
        <TabTitle title={header.title} />
        {staysAwake && <StayAwake />}
        {showsTimer !== true && <RingingBar exceptId={showsTimer} />}
        <StorageNotice />
      </WhileInView>
      <CoveredBy value={header.tabIcon ? 'tabBar' : dock ? 'dock' : 'nothing'}>
        <View style={layout.fill}>
          {children}
          <WhileInView>
            <Toasts />
          </WhileInView>
        </View>
      </CoveredBy>
      {dock}
    </Stage>
  );
}

const styles = StyleSheet.create({
  // A browser only stacks the tabs, so the keyboard would reach those underneath.
  unseen: Platform.OS === 'web' ? ({ visibility: 'hidden' } as ViewStyle) : {},
});
