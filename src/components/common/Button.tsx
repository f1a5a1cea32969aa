import { layout, makeStyles, radius, size, spacing, type TextColor } from '@/theme';
import { BarText } from './BarText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TEXT_COLORS = {
  filled: 'onPrimary',
  filledOnAccent: 'onPrimary',
  danger: 'onPrimary',
  accent: 'onAccent',
  outlined: 'textAction',
  outlinedOnAccent: 'onAccent',
  plain: 'textAction',
  plainOnAccent: 'onAccent',
} satisfies Record<string, TextColor>;

export interface Props extends TouchableProps {
  title: string;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  large?: boolean;
  /** Shares a wrapping row with other buttons, taking this many shares of the spare width. */
  grow?: number;
  /** For a button of fixed height: the most lines that its title takes. */
  lines?: number;
  /** For a bar, where large text must leave it its row. */
  inBar?: boolean;
  /** Keeps its text at one size, as the top bar does. */
  inHeader?: boolean;
}

export function Button({
  title,
  variant = 'filled',
  icon,
  large,
  grow,
  lines,
  inBar,
  inHeader,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const Title = inBar && !inHeader ? BarText : Text;
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        styles[variant],
        large && styles.large,
        !!lines && styles.tight,
        !!grow && { flexGrow: grow },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Title
        variant={inHeader ? 'barLabel' : large ? 'largeLabel' : 'label'}
        numberOfLines={lines}
        color={color}
        style={[layout.shrink, layout.centredText]}
      >
        {title}
      </Title>
    </Touchable>
  );
}

const plain = { minHeight: size.target, paddingHorizontal: spacing.sm, gap: spacing.xs };

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  tight: { paddingHorizontal: spacing.sm },
  large: { minHeight: size.largeButton },
  filled: { backgroundColor: colors.primary },
  filledOnAccent: { backgroundColor: colors.buttonOnAccent },
  danger: { backgroundColor: colors.danger },
  accent: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  outlinedOnAccent: { borderWidth: 1, borderColor: colors.buttonOnAccent },
  plain,
  plainOnAccent: plain,
}));
