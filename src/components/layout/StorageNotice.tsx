import { StyleSheet, View } from 'react-native';
import { kitchen, useSaved, useSession } from '@/application/kitchen';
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
    <View style={[layout.stack, styles.inset]}>
      {fault && <Notice urgent message={fault} />}
      {report !== '' && (
        <Notice
          urgent
          message={report}
          action={{ title: t('common.gotIt'), onPress: kitchen.dismissStorageReport }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
