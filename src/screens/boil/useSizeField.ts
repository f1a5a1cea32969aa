import { useState } from 'react';
import { EGG_GRADES, MAX_GRAMS, MIN_GRAMS, USUAL_EGG, type EggSize } from '@/domain/boil/boilTime';
import { parseWeight } from '@/domain/input/weight';
import { t } from '@/i18n';

export const SIZE_OPTIONS = [...EGG_GRADES, 'weight'] as const;

const RANGE = { least: MIN_GRAMS, most: MAX_GRAMS };

/** A grade, or a weight as it is typed. */
export function useSizeField(initial: EggSize) {
  const isWeight = typeof initial === 'number';
  const [option, setOption] = useState<(typeof SIZE_OPTIONS)[number]>(
    isWeight ? 'weight' : initial,
  );
  const [grams, setGrams] = useState(isWeight ? String(initial) : '');
  const parsed = parseWeight(grams);

  function errorText() {
    // A single digit is a half-typed weight, not an error.
    if (parsed.ok || /^\s*\d?\s*$/.test(grams)) return null;
    return parsed.fault === 'tooLight' || parsed.fault === 'tooHeavy'
      ? t(`boil.${parsed.fault}`, RANGE)
      : t(`input.${parsed.fault}`, { field: t('boil.weight'), example: '72' });
  }

  return {
    option,
    setOption,
    grams,
    setGrams,
    size: option !== 'weight' ? option : parsed.ok ? parsed.value : USUAL_EGG.size,
    error: errorText(),
    /** The message that says why Start is disabled. */
    disabledReason: option === 'weight' && !parsed.ok ? t('boil.needsWeight', RANGE) : null,
  };
}
