import { useState } from 'react';
import { servingsOf } from '@/application/dishes';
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

export function EggsAtHand({ recipe }: { recipe: Recipe }) {
  const [before] = useState(() => servingsOf(kitchen.saved.getState(), recipe));
  const [typed, setTyped] = useState('');
  const { servings, error } = interpret(recipe, typed);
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
        setTyped(text);
        kitchen.dishes.setServings(recipe.id, interpret(recipe, text).servings ?? before);
      }}
    />
  );
}
