import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { BottomSheet } from './BottomSheet';

interface Props {
  title: string;
  message: string;
  confirmTitle: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Asks before something that cannot be undone. */
export const ConfirmDialog = ({ message, confirmTitle, onConfirm, ...sheet }: Props) => (
  <BottomSheet {...sheet}>
    <Text color="textSecondary" style={styles.message}>
      {message}
    </Text>
    <Button
      variant="danger"
      title={confirmTitle}
      onPress={() => {
        sheet.onDismiss();
        onConfirm();
      }}
    />
  </BottomSheet>
);

const styles = StyleSheet.create({ message: { paddingBottom: spacing.sm } });
