import { StyleSheet, View } from 'react-native';
import { kitchen, useSession } from '@/application/kitchen';
import { t } from '@/i18n';
import { layout, spacing } from '@/theme';
import { Notice } from '../common/Notice';

const dismiss = () => kitchen.session.setState({ setAside: false });

export function StorageNotice() {
  const fault = useSession((session) => session.storageFault);
  const setAside = useSession((session) => session.setAside);
  if (!fault && !setAside) return null;
  return (
    <View style={[layout.stack, styles.inset]}>
      {fault && <Notice urgent message={t(`storage.${fault}`)} />}
      {setAside && (
        <Notice
          urgent
          message={t('storage.setAside')}
          action={{ title: t('common.gotIt'), onPress: dismiss }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
