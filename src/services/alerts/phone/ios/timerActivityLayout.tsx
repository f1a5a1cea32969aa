import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { Countdown } from '../../types';

export interface TimerActivityProps extends Countdown {
  caption: string;
  doneText: string;
  doneCaption: string;
  colors: Record<'card' | 'text' | 'textSecondary' | 'primary' | 'onPrimary' | 'accent', string>;
}

/**
 * Babel turns this function into a string that the widget's own runtime evaluates. It can use only
 * its arguments and the imports above, under their own names.
 */
export const timerActivityLayout = (
  props: TimerActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout => {
  'widget';
  const { colors } = props;
  const done = !props.pausedTimeLeft && environment.isStale;
  const stillText = done ? props.doneText : props.pausedTimeLeft;
  const interval = { lower: new Date(props.startedAt), upper: new Date(props.endsAt) };
  const symbol = done ? 'bell.fill' : props.pausedTimeLeft ? 'pause.fill' : 'timer';

  const icon = (size: number, color: string) => (
    <Image systemName={symbol} size={size} color={color} />
  );

  const remaining = (size: number, color: string) => {
    const modifiers = [
      font({ size, weight: 'bold', design: 'rounded' }),
      monospacedDigit(),
      foregroundStyle(color),
      lineLimit(1),
      minimumScaleFactor(0.5),
      multilineTextAlignment('trailing'),
      // Ticking text takes all the width that it is offered.
      frame({ width: size * 3.2, alignment: 'trailing' }),
    ];
    return stillText ? (
      <Text modifiers={modifiers}>{stillText}</Text>
    ) : (
      <Text timerInterval={interval} countsDown modifiers={modifiers} />
    );
  };

  const heading = (labelColor: string, captionColor: string) => (
    <VStack alignment="leading" spacing={2}>
      <Text
        modifiers={[
          font({ size: 17, weight: 'semibold' }),
          foregroundStyle(labelColor),
          lineLimit(2),
        ]}
      >
        {props.label}
      </Text>
      <Text modifiers={[font({ size: 13, weight: 'medium' }), foregroundStyle(captionColor)]}>
        {done ? props.doneCaption : props.caption}
      </Text>
    </VStack>
  );

  const progress = (color: string) =>
    stillText ? null : (
      <ProgressView timerInterval={interval} countsDown modifiers={[tint(color), labelsHidden()]} />
    );

  return {
    banner: (
      <VStack
        spacing={8}
        modifiers={[
          padding({ all: 16 }),
          activityBackgroundTint(done ? colors.accent : colors.card),
        ]}
      >
        <HStack spacing={12}>
          {icon(26, colors.primary)}
          {heading(colors.text, done ? colors.text : colors.textSecondary)}
          <Spacer />
          {remaining(40, colors.text)}
        </HStack>
        {progress(colors.primary)}
      </VStack>
    ),
    // The Dynamic Island is always black.
    compactLeading: icon(16, colors.accent),
    compactTrailing: remaining(15, colors.accent),
    minimal: icon(16, colors.accent),
    expandedLeading: icon(28, colors.accent),
    expandedTrailing: remaining(32, colors.accent),
    expandedBottom: (
      <VStack alignment="leading" spacing={8} modifiers={[padding({ horizontal: 8 })]}>
        <HStack>
          {heading(colors.onPrimary, colors.onPrimary)}
          <Spacer />
        </HStack>
        {progress(colors.accent)}
      </VStack>
    ),
  };
};
