import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { BoilTime, Doneness } from '@/domain/boil/boilTime';
import { clockText } from '@/domain/timers/clockText';
import { t } from '@/i18n';
import { layout, makeStyles, spacing, useSurfaces } from '@/theme';

interface Props {
  doneness: Doneness;
  /** Null while the egg's weight is not known. */
  time: BoilTime | null;
  inPot: boolean;
  /** It stays in the pot when another level is picked. */
  added: boolean;
  onPress: () => void;
}

export function DonenessCard({ doneness, time, inPot, added, onPress }: Props) {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const { name, note, imageKey } = doneness;
  const limit =
    time?.clamped &&
    t(`boil.clamped.${time.seconds < time.unclampedSeconds ? 'longest' : 'shortest'}`);
  const color = inPot ? 'onPrimary' : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={inPot}
      aria-label={[name, time && clockText(time.seconds), note, limit, added && t('boil.inPot')]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[surfaces.card, layout.tightRow, styles.card, inPot && surfaces.selected]}
    >
      <Picture imageKey={imageKey} style={pictureStyles.small} />
      <View style={[layout.fill, layout.wrap, styles.facts]}>
        <View style={styles.text}>
          <View style={layout.tightRow}>
            <Text variant="label" color={color} style={layout.shrink}>
              {name}
            </Text>
            {added && <Icon name="checkmark-circle" color="onPrimary" size={spacing.md} />}
          </View>
          <Text variant="caption" color={color}>
            {note}
          </Text>
          {limit && (
            <Text variant="caption" color={color ?? 'textDanger'}>
              {limit}
            </Text>
          )}
        </View>
        <Text variant="figure" color={color}>
          {time ? clockText(time.seconds) : '–'}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((_, fontScaled) => ({
  card: { padding: spacing.xxs, paddingLeft: spacing.xs, paddingRight: spacing.md },
  facts: { alignItems: 'center', rowGap: 0, paddingVertical: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(110) },
}));
