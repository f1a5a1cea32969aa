import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { layout } from '@/theme';
import { RingingBar } from '../timers/RingingBar';
import { MOST_ALARM_ROWS, useAlarmRows } from '../timers/useAlarmRows';
import { DocumentTitle } from './DocumentTitle';
import { Header, type Props as HeaderProps } from './Header';
import { CoveredBy, useCoveredHeight } from './Page';
import { StayAwake } from './StayAwake';
import { StorageNotice } from './StorageNotice';
import { Toast } from './Toast';

interface Props extends HeaderProps {
  /** Stands under the header, and does not scroll. */
  bar?: ReactNode;
  dock?: ReactNode;
  staysAwake?: boolean;
  /**
   * The id of a timer that has its own Stop on this screen, or `true` for all. The ringing bar
   * leaves it out.
   */
  showsTimer?: string | true;
  children: ReactNode;
}

/** Screens stay mounted under others, but only the one in view should ring or speak. */
const WhileFocused = ({ children }: { children: ReactNode }) => (useIsFocused() ? children : null);

/** The ringing bar takes its room from the foot of the page, so nothing on the page moves for it. */
function Content({ exceptId, children }: { exceptId?: string; children: ReactNode }) {
  // A covered screen keeps no rows, so a cook who comes back finds none that were stopped elsewhere.
  const rows = useAlarmRows(useIsFocused() ? MOST_ALARM_ROWS : 0, exceptId);
  const covered = useCoveredHeight();
  return (
    <>
      <View style={styles.content}>
        {children}
        <WhileFocused>
          <Toast alarmsBelow={rows.length} />
        </WhileFocused>
      </View>
      <WhileFocused>
        <RingingBar
          rows={rows}
          exceptId={exceptId}
          style={rows.length > 0 && { marginTop: -covered, paddingBottom: covered }}
        />
      </WhileFocused>
    </>
  );
}

export function Screen({ bar, dock, staysAwake, showsTimer, children, ...header }: Props) {
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={layout.fill}>
      <Header {...header} />
      {bar}
      <WhileFocused>
        <DocumentTitle title={header.title} />
        {staysAwake && <StayAwake />}
        <StorageNotice />
      </WhileFocused>
      <CoveredBy value={header.tab ? 'tabBar' : dock ? 'dock' : 'nothing'}>
        {showsTimer === true ? children : <Content exceptId={showsTimer}>{children}</Content>}
      </CoveredBy>
      {dock}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, overflow: 'hidden' } });
