import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { app } from '@/application/app';
import { findDoneness } from '@/content/doneness';
import type { BoiledPot } from '@/domain/boil/boiledPot';
import { VERDICTS, type Verdict } from '@/domain/boil/taste';
import { t } from '@/i18n';
import { layout, size, spacing } from '@/theme';
import { AlertText } from '../common/AlertText';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useHasLargeText } from '../layout/largeText';

interface Props extends Pick<ViewProps, 'style'> {
  pot: BoiledPot;
  /** Shown for a pot that has no egg to ask about. */
  fallback?: ReactNode;
}

/** The answer takes the question's place and keeps its height, so that nothing comes under the thumb. */
export function TasteQuestion({ pot, fallback, style }: Props) {
  const [answer, setAnswer] = useState<string>();
  const [height, setHeight] = useState(0);
  const isStacked = useHasLargeText();
  const name = pot.toRate && findDoneness(pot.toRate.level)?.name;
  if (answer) {
    return (
      <View style={[layout.centred, style, { minHeight: height }]}>
        <AlertText variant="label">{answer}</AlertText>
      </View>
    );
  }
  if (!name) return fallback;
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.question, style]}
    >
      <Text variant="label">{t('boil.howWasIt', { name })}</Text>
      <View style={[styles.answers, !isStacked && styles.inRow]}>
        {(Object.keys(VERDICTS) as Verdict[]).map((verdict) => (
          <Button
            key={verdict}
            variant="outlined"
            grow={1}
            title={t(`boil.verdicts.${verdict}`)}
            onPress={() => setAnswer(app.boiling.rate(pot.id, verdict))}
            style={styles.answer}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.xs },
  answers: { gap: spacing.xs },
  inRow: { flexDirection: 'row' },
  answer: { flexShrink: 1, minHeight: size.target, paddingHorizontal: spacing.xs },
});
