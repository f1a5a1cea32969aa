import { layout, makeStyles, radius, size } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  ringed?: boolean;
}

export function IconButton({ icon, label, ringed, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[layout.centred, ringed && styles.ring, style]}>
      <Icon name={icon} size={ringed ? size.icon : size.largeIcon} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  ring: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.round },
}));
