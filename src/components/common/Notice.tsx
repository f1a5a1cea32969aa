import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, spacing, withText } from '@/theme';
import { Announced } from './Announced';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  icon?: IconName;
  /** Something has gone wrong, and a screen reader should say so at once. */
  urgent?: boolean;
  action?: { title: string; onPress: () => void };
}

export function Notice({ message, urgent, action, ...props }: Props) {
  const { icon = urgent ? 'alert-circle' : 'information-circle-outline' } = props;
  const Message = urgent ? Announced : Text;
  return (
    <View style={[layout.wrap, styles.notice]}>
      <View style={[layout.tightRow, styles.message]}>
        <Icon name={icon} color={urgent ? 'danger' : 'primary'} />
        <Message variant="caption" color="text" style={layout.fill}>
          {message}
        </Message>
      </View>
      {action && <Button look="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: spacing.ms,
    backgroundColor: colors.yolkTint,
    borderRadius: radius.control,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: withText(180), paddingVertical: spacing.sm },
});
