import { useState } from 'react';
import { app, useSaved } from '@/application/app';
import { MAX_ALTITUDE_METRES } from '@/domain/boil/boilTime';
import { METRES_IN, parseAltitude } from '@/domain/input/altitude';
import { t } from '@/i18n';

export type AltitudeField = ReturnType<typeof useAltitudeField>;

/** The altitude as it is typed. A value that can be read takes effect at once. */
export function useAltitudeField() {
  const metres = useSaved(({ boil }) => boil.altitudeMetres);
  const measures = useSaved(({ settings }) => settings.measures);
  const unit = measures === 'us' ? 'ft' : 'm';
  const [edit, setEdit] = useState<{ text: string; metresBefore: number } | null>(null);
  const inUnit = (value: number) => Math.floor(value / METRES_IN[unit] + 0.01);
  const text = edit?.text ?? (metres ? String(inUnit(metres)) : '');
  const parsed = parseAltitude(text, unit);

  function errorText() {
    if (parsed.ok) return null;
    return parsed.fault === 'tooHigh'
      ? t('boil.tooHigh', { most: `${inUnit(MAX_ALTITUDE_METRES)} ${unit}` })
      : t(`input.${parsed.fault}`, { field: t('boil.altitude'), example: '1600' });
  }

  return {
    text,
    label: t(`boil.altitudeField.${measures}`),
    height: !parsed.ok
      ? t('boil.notRead')
      : metres
        ? `${inUnit(metres)} ${unit}`
        : t('boil.seaLevel'),
    error: errorText(),

    change(typed: string) {
      const metresBefore = edit?.metresBefore ?? metres;
      setEdit({ text: typed, metresBefore });
      const result = parseAltitude(typed, unit);
      // Typing an invalid "16000" passes through a valid "1600", which must not stay saved.
      app.boiling.adjust({ altitudeMetres: result.ok ? result.value : metresBefore });
    },
  };
}
