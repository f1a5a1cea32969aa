import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { TextField } from '@/components/common/TextField';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { Text } from '@/components/common/Text';
import { MAX_ALTITUDE_METRES } from '@/domain/boil/boilTime';
import { METRES_IN, parseAltitude, type AltitudeUnit } from '@/domain/input/altitude';
import { t } from '@/i18n';
import { layout, spacing } from '@/theme';

const inUnit = (metres: number, unit: AltitudeUnit) => Math.floor(metres / METRES_IN[unit] + 0.01);

function AltitudeField({ metres, unit }: { metres: number; unit: AltitudeUnit }) {
  const [before] = useState(metres);
  const [typed, setTyped] = useState(metres ? String(inUnit(metres, unit)) : '');
  const parsed = parseAltitude(typed, unit);

  function type(text: string) {
    setTyped(text);
    const result = parseAltitude(text, unit);
    // On the way to a refused "16000" came a valid "1600", which must not stay in force.
    kitchen.setBoilConditions({ altitudeMetres: result.ok ? result.value : before });
  }

  function errorText() {
    if (parsed.ok) return null;
    return parsed.fault === 'tooHigh'
      ? t('boil.tooHigh', { most: `${inUnit(MAX_ALTITUDE_METRES, unit)} ${unit}` })
      : t(`input.${parsed.fault}`, { field: t('boil.altitude'), example: '1600' });
  }

  return (
    <TextField
      label={t(`boil.altitudeField.${unit}`)}
      hint={t('boil.altitudeHint')}
      error={errorText()}
      inputMode="numeric"
      returnKeyType="done"
      value={typed}
      onChangeText={type}
    />
  );
}

export function Altitude() {
  const metres = useSaved(({ boil }) => boil.altitudeMetres);
  const unit = useSaved(({ settings }) => (settings.measures === 'us' ? 'ft' : 'm'));
  const [isOpen, setOpen] = useState(false);
  const height = metres ? `${inUnit(metres, unit)} ${unit}` : t('boil.seaLevel');
  return (
    <View style={!isOpen && styles.folded}>
      <View style={[layout.wrap, styles.line]}>
        <Text variant="caption" style={styles.note}>
          {t('boil.usSizes')}
        </Text>
        <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.toggle}>
          <Text variant="caption" color="textAction" style={layout.shrink}>
            {t('boil.altitudeIs', { height })}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={spacing.md} />
        </Touchable>
      </View>
      {isOpen && <AltitudeField metres={metres} unit={unit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  folded: { marginBottom: -spacing.md },
  line: { alignItems: 'center', justifyContent: 'space-between', gap: 0, marginTop: -spacing.sm },
  note: { paddingVertical: spacing.sm },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, maxWidth: '100%' },
});
