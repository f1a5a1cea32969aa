import { StyleSheet, View } from 'react-native';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Touchable } from '@/components/common/Touchable';
import { Text } from '@/components/common/Text';
import type { Doneness } from '@/domain/boil/boilTime';
import { clockText } from '@/domain/timers/clockText';
import { fontScaled, layout, spacing, useSurfaces } from '@/theme';

interface Props {
  doneness: Doneness;
  seconds: number;
  picked: boolean;
  onPick: (level: number) => void;
}

export function DonenessCard({ doneness, seconds, picked, onPick }: Props) {
  const surfaces = useSurfaces();
  const { level, name, note, imageKey } = doneness;
  const color = picked ? 'onPrimary' : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={picked}
      aria-label={`${name}, ${clockText(seconds)}, ${note}`}
      onPress={() => onPick(level)}
      style={[
        surfaces.card,
        layout.tightRow,
        layout.compact,
        styles.card,
        picked && surfaces.selected,
      ]}
    >
      <Picture imageKey={imageKey} style={pictureStyles.small} />
      <View style={[layout.fill, layout.wrap, styles.facts]}>
        <View style={styles.text}>
          <Text variant="label" color={color}>
            {name}
          </Text>
          <Text variant="caption" color={color}>
            {note}
          </Text>
        </View>
        <Text variant="figure" color={color}>
          {clockText(seconds)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: spacing.md },
  facts: { alignItems: 'center', rowGap: 0 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(110) },
});
