import { View } from 'react-native';
import { Section } from '@/components/common/Section';
import { Touchable } from '@/components/common/Touchable';
import { Text } from '@/components/common/Text';
import { frames } from '@/content/frames';
import type { Frame } from '@/domain/cookLog';
import { t } from '@/i18n';
import { layout, makeStyles, radius, size, spacing, useSurfaces } from '@/theme';
import { Framed } from './Framed';

interface Props {
  chosen: Frame;
  onChoose: (frame: Frame) => void;
}

export function FramePicker({ chosen, onChoose }: Props) {
  const styles = useStyles();
  const surfaces = useSurfaces();
  return (
    <Section title={t('photo.frames')}>
      <View role="radiogroup" aria-label={t('photo.frames')} style={layout.wrap}>
        {frames.map((frame) => (
          <Touchable
            key={frame.id}
            role="radio"
            aria-checked={frame === chosen}
            onPress={() => onChoose(frame)}
            style={[surfaces.card, styles.option, frame === chosen && surfaces.selected]}
          >
            <Framed frame={frame} style={styles.sample} />
            <Text
              variant="caption"
              color={frame === chosen ? 'onPrimary' : 'text'}
              style={layout.centredText}
            >
              {frame.name}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles((_, fontScaled) => ({
  option: {
    flexGrow: 1,
    flexBasis: fontScaled(60),
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  sample: { width: size.smallThumbnail, borderRadius: radius.small },
}));
