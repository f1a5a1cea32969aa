import { View, type StyleProp, type ViewStyle } from 'react-native';
import { layout, makeStyles, radius, spacing } from '@/theme';
import { useHasLargeText } from '../layout/largeText';
import { SlidingThumb } from './SlidingThumb';
import { Touchable } from './Touchable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  title: (value: Value) => string;
  /** Small print under the title. */
  detail?: (value: Value) => string | false;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>(props: Props<Value>) {
  const styles = useStyles();
  const { label, values, value, onChange, title, detail, style } = props;
  // Past two options, large text leaves no room for one row.
  const wraps = useHasLargeText() && values.length > 2;
  const width = `${100 / values.length}%` as const;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, wraps && styles.wrapping, style]}
    >
      {!wraps && <SlidingThumb index={values.indexOf(value)} style={[styles.lane, { width }]} />}
      {values.map((option) => {
        const color = option === value ? 'onPrimary' : 'textSecondary';
        const small = detail?.(option);
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            aria-label={small ? `${title(option)}, ${small}` : title(option)}
            onPress={() => onChange(option)}
            style={[
              styles.option,
              wraps ? [styles.cell, option === value && styles.chosen] : layout.fill,
            ]}
          >
            <Text variant="label" color={color} style={layout.centredText}>
              {title(option)}
            </Text>
            {!!small && (
              <Text variant="caption" color={color} style={layout.centredText}>
                {small}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexDirection: 'row', backgroundColor: colors.track, borderRadius: radius.control },
  wrapping: { flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexBasis: '50%' },
  chosen: { backgroundColor: colors.primary },
  lane: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.primary,
    borderColor: colors.track,
    borderWidth: 3,
    borderRadius: radius.control,
  },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
}));
