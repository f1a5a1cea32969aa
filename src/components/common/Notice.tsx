import { View } from 'react-native';
import { layout, makeStyles, radius, spacing } from '@/theme';
import { AlertText } from './AlertText';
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
  const styles = useStyles();
  const { icon = urgent ? 'alert-circle' : 'information-circle-outline' } = props;
  const Message = urgent ? AlertText : Text;
  return (
    <View style={[layout.wrap, styles.notice]}>
      <View style={[layout.tightRow, styles.message]}>
        <Icon name={icon} color={urgent ? 'textDanger' : 'textAction'} />
        <Message variant="caption" color="text" style={layout.fill}>
          {message}
        </Message>
      </View>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const useStyles = makeStyles((colors, fontScaled) => ({
  notice: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: spacing.ms,
    backgroundColor: colors.accentTint,
    borderRadius: radius.control,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(180), paddingVertical: spacing.sm },
}));
