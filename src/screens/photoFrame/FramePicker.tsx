import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/common/Section';
import { Tap } from '@/components/common/Tap';
import { Text } from '@/components/common/Text';
import { frames } from '@/content/frames';
import type { Frame } from '@/domain/cookLog';
import { t } from '@/i18n';
import { layout, radius, size, spacing, withText } from '@/theme';
import { Framed } from './Framed';

interface Props {
  chosen: Frame;
  onChoose: (frame: Frame) => void;
}

export const FramePicker = ({ chosen, onChoose }: Props) => (
  <Section title={t('photo.frames')}>
    <View role="radiogroup" aria-label={t('photo.frames')} style={layout.wrap}>
      {frames.map((frame) => (
        <Tap
          key={frame.id}
          role="radio"
          aria-checked={frame === chosen}
          onPress={() => onChoose(frame)}
          style={[layout.card, styles.option, frame === chosen && layout.chosen]}
        >
          <Framed frame={frame} style={styles.sample} />
          <Text
            variant="caption"
            color={frame === chosen ? 'onPrimary' : 'text'}
            style={layout.centredText}
          >
            {frame.name}
          </Text>
        </Tap>
      ))}
    </View>
  </Section>
);

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: withText(60),
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  sample: { width: size.smallThumbnail, borderRadius: radius.small },
});
