import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmTitle: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Asks before something that cannot be undone. */
export const ConfirmSheet = ({ message, confirmTitle, onConfirm, ...sheet }: Props) => (
  <Sheet {...sheet}>
    <Text color="secondary" style={styles.message}>
      {message}
    </Text>
    <Button
      look="danger"
      title={confirmTitle}
      onPress={() => {
        sheet.onDismiss();
        onConfirm();
      }}
    />
  </Sheet>
);

const styles = StyleSheet.create({ message: { paddingBottom: spacing.sm } });
