import { useState } from 'react';
import { app } from '@/application/app';
import { TextField } from '@/components/common/TextField';
import { parseNumber } from '@/domain/input/number';
import type { Recipe } from '@/domain/recipe';
import { eggsNeeded, servingsForEggs } from '@/domain/scaling/eggsNeeded';
import { t } from '@/i18n';

interface Answer {
  servings?: number;
  hint?: string;
  error?: string;
}

function interpret(recipe: Recipe, typed: string): Answer {
  if (typed.trim() === '') return { hint: t('recipe.eggsHint') };
  const eggs = parseNumber(typed, { unit: /eggs?$/i, thousands: true });
  if (!eggs.ok)
    return { error: t(`input.${eggs.fault}`, { field: t('recipe.eggCount'), example: '6' }) };
  if (!Number.isInteger(eggs.value)) return { error: t('recipe.eggsNotWhole') };
  const servings = servingsForEggs(recipe, eggs.value);
  const used = eggsNeeded(recipe, servings ?? 1);
  if (!servings) return { error: t('recipe.eggsTooFew', { count: used }) };
  const left = eggs.value - used || t('recipe.noEggs');
  return { servings, hint: t('recipe.eggsEnough', { count: servings, used, left }) };
}

export function EggsAtHand({ recipe, servings: chosen }: { recipe: Recipe; servings: number }) {
  // `before` is what an empty or refused field goes back to.
  const [{ typed, before }, setField] = useState({ typed: '', before: chosen });
  const { servings, hint, error } = interpret(recipe, typed);
  // The servings were changed elsewhere, so the field is cleared.
  if ((servings ?? before) !== chosen) setField({ typed: '', before: chosen });

  return (
    <TextField
      autoFocus
      label={t('recipe.eggsAtHand')}
      hint={hint}
      error={error}
      inputMode="numeric"
      returnKeyType="done"
      value={typed}
      onChangeText={(text) => {
        setField({ typed: text, before });
        app.dishes.setServings(recipe.id, interpret(recipe, text).servings ?? before);
      }}
    />
  );
}
