import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Tap } from '@/components/common/Tap';
import { Text } from '@/components/common/Text';
import type { Doneness } from '@/domain/boil/boilTime';
import { clockText } from '@/domain/timers/clockText';
import { layout, spacing, withText } from '@/theme';

interface Props {
  doneness: Doneness;
  seconds: number;
  picked: boolean;
  onPick: (level: number) => void;
}

export const DonenessCard = memo(function DonenessCard({
  doneness,
  seconds,
  picked,
  onPick,
}: Props) {
  const { level, name, note, imageKey } = doneness;
  const color = picked ? 'onPrimary' : undefined;
  return (
    <Tap
      role="radio"
      aria-checked={picked}
      aria-label={`${name}, ${clockText(seconds)}, ${note}`}
      onPress={() => onPick(level)}
      style={[layout.card, layout.tightRow, layout.snug, styles.card, picked && layout.chosen]}
    >
      <Picture imageKey={imageKey} style={pictureStyles.small} />
      <View style={[layout.fill, layout.wrap, styles.facts]}>
        <View style={styles.words}>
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
    </Tap>
  );
});

const styles = StyleSheet.create({
  card: { paddingRight: spacing.md },
  facts: { alignItems: 'center', rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: withText(110) },
});
