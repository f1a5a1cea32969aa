import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { app, useSaved } from '@/application/app';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Stepper } from '@/components/common/Stepper';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Touchable } from '@/components/common/Touchable';
import { moveTaste, TASTE_STEP_SEC } from '@/domain/boil/taste';
import { clockText } from '@/domain/timers/clockText';
import { t } from '@/i18n';
import { layout, spacing, useSurfaces } from '@/theme';
import type { AltitudeField } from './useAltitudeField';

const signedText = (seconds: number) => `${seconds < 0 ? '−' : '+'}${clockText(seconds)}`;
const setTaste = (tasteSec: number) => app.boiling.adjust({ tasteSec });

function TasteStepper({ tasteSec }: { tasteSec: number }) {
  const step = { seconds: TASTE_STEP_SEC };
  return (
    <View style={[useSurfaces().card, layout.padded]}>
      <View style={[layout.wrap, styles.spread]}>
        <View style={layout.tightRow}>
          <Stepper
            ringed
            labels={[t('boil.shorter', step), t('boil.longer', step)]}
            canStep={(by) => moveTaste(tasteSec, by) !== tasteSec}
            onStep={(by) => setTaste(moveTaste(tasteSec, by))}
          >
            <Text variant="figure">{signedText(tasteSec)}</Text>
          </Stepper>
        </View>
        <Button
          variant="plain"
          title={t('boil.clearTaste')}
          disabled={tasteSec === 0}
          onPress={() => setTaste(0)}
        />
      </View>
      <Text variant="caption">{t('boil.tasteHint')}</Text>
    </View>
  );
}

/** Taste and altitude, folded away. */
export function Adjustments({ altitude }: { altitude: AltitudeField }) {
  const tasteSec = useSaved(({ boil }) => boil.tasteSec);
  const [open, setOpen] = useState<'taste' | 'altitude' | null>(null);
  const titles = {
    taste: t(tasteSec ? 'boil.tasteIs' : 'boil.taste', { change: signedText(tasteSec) }),
    altitude: t('boil.altitudeIs', { height: altitude.height }),
  };

  return (
    <View>
      <View style={[layout.wrap, styles.spread]}>
        {(['taste', 'altitude'] as const).map((name) => (
          <Touchable
            key={name}
            aria-expanded={open === name}
            onPress={() => setOpen(open === name ? null : name)}
            style={styles.toggle}
          >
            <Text
              variant="caption"
              color={name === 'altitude' && altitude.error ? 'textDanger' : 'textAction'}
              style={layout.shrink}
            >
              {titles[name]}
            </Text>
            <Icon name={open === name ? 'chevron-up' : 'chevron-down'} size={spacing.md} />
          </Touchable>
        ))}
      </View>
      {open && (
        <View style={styles.panel}>
          {open === 'taste' ? (
            <TasteStepper tasteSec={tasteSec} />
          ) : (
            <TextField
              label={altitude.label}
              hint={t('boil.altitudeHint')}
              error={altitude.error}
              inputMode="numeric"
              returnKeyType="done"
              value={altitude.text}
              onChangeText={altitude.change}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { alignItems: 'center', justifyContent: 'space-between', rowGap: 0 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, maxWidth: '100%' },
  panel: { paddingBottom: spacing.md },
});
