import { useState } from 'react';
import { kitchen } from '@/application/kitchen';
import { TextField } from '@/components/common/TextField';
import { parseNumber } from '@/domain/input/number';
import type { Recipe } from '@/domain/recipe';
import { eggsNeeded, servingsForEggs } from '@/domain/scaling/eggsNeeded';
import { t } from '@/i18n';

function interpret(recipe: Recipe, typed: string): { servings?: number; error?: string } {
  if (typed.trim() === '') return {};
  const eggs = parseNumber(typed, { unit: /eggs?$/i, thousands: true });
  if (!eggs.ok)
    return { error: t(`input.${eggs.fault}`, { field: t('recipe.eggsAtHand'), example: '6' }) };
  if (!Number.isInteger(eggs.value)) return { error: t('recipe.eggsNotWhole') };
  const servings = servingsForEggs(recipe, eggs.value);
  if (servings) return { servings };
  return { error: t('recipe.eggsTooFew', { count: Math.ceil(eggsNeeded(recipe, 1)) }) };
}

export function EggsAtHand({ recipe, servings: chosen }: { recipe: Recipe; servings: number }) {
  // `before` is what an empty or refused field goes back to.
  const [{ typed, before }, setField] = useState({ typed: '', before: chosen });
  const { servings, error } = interpret(recipe, typed);
  // The stepper has moved, and the field gives way to it.
  if ((servings ?? before) !== chosen) setField({ typed: '', before: chosen });

  return (
    <TextField
      autoFocus
      label={t('recipe.eggsAtHand')}
      hint={servings ? t('recipe.eggsEnough', { count: servings }) : t('recipe.eggsHint')}
      error={error}
      inputMode="numeric"
      returnKeyType="done"
      value={typed}
      onChangeText={(text) => {
        setField({ typed: text, before });
        kitchen.dishes.setServings(recipe.id, interpret(recipe, text).servings ?? before);
      }}
    />
  );
}
