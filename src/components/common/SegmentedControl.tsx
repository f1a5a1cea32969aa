import { View, type StyleProp, type ViewStyle } from 'react-native';
import { layout, makeStyles, radius, spacing } from '@/theme';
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
  detail?: (value: Value) => string;
  /** Shown in place of a title that would not fit. */
  short?: (value: Value) => string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>(props: Props<Value>) {
  const styles = useStyles();
  const { label, values, value, onChange, title, detail, short = title, style } = props;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      <SlidingThumb
        index={values.indexOf(value)}
        style={[styles.lane, { width: `${100 / values.length}%` }]}
      />
      {values.map((option) => {
        const color = option === value ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            aria-label={detail ? `${title(option)}, ${detail(option)}` : title(option)}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <Text variant="label" color={color}>
              {short(option)}
            </Text>
            {detail && (
              <Text variant="caption" color={color} style={layout.centredText}>
                {detail(option)}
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
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
}));
