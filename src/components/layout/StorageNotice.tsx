import { ScrollView, StyleSheet } from 'react-native';
import { app, useSaved, useSession } from '@/application/app';
import { faultText, reportText } from '@/application/saved/notices';
import { t } from '@/i18n';
import { layout, spacing } from '@/theme';
import { Notice } from '../common/Notice';

export function StorageNotice() {
  const losses = useSaved((state) => state.losses);
  const fault = useSession(faultText);
  const report = useSession((session) => reportText(session, losses));
  if (!fault && !report) return null;
  return (
    // It takes the keyboard's focus so that it can be scrolled, as it may have nothing to tap.
    <ScrollView
      persistentScrollbar
      tabIndex={0}
      style={styles.bounded}
      contentContainerStyle={[layout.stack, styles.inset]}
    >
      {fault && <Notice urgent message={fault} />}
      {report !== '' && (
        <Notice
          urgent
          message={report}
          action={{ title: t('common.gotIt'), onPress: app.dismissStorageReport }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bounded: { flexGrow: 0, maxHeight: '25%' },
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
