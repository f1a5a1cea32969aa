import { tables } from '@/content/scaleRecipe';
import type { Measures } from '@/domain/scaling/options';
import { rewordFor } from '@/domain/scaling/scaleRecipe';
import type { Note } from '@/domain/search/createSearch';
import type { Reason } from '@/domain/search/names';
import { t } from '@/i18n';

/** "a, b and c" */
const listText = (parts: string[], joint: 'and' | 'or') =>
  parts.length > 1
    ? t(`recipes.${joint}`, { first: parts.slice(0, -1).join(', '), last: parts.at(-1) ?? '' })
    : parts.join();

const foodText = (food: string, measures: Measures) => rewordFor(tables, measures)(food);

function reasonText(reason: Reason, measures: Measures) {
  switch (reason.by) {
    case 'title':
      return '';
    case 'dish':
      return t('recipes.why.dish', { name: reason.name });
    case 'category':
      return t('recipes.why.category', { name: t(`recipes.category.${reason.category}`) });
    case 'trait':
      return t(`recipes.why.${reason.trait}`);
    case 'food':
      return foodText(reason.food, measures) + (reason.otherName ? ` (${reason.otherName})` : '');
    case 'substitute':
      return t('recipes.why.substitute', {
        substitute: reason.substitute,
        food: foodText(reason.food, measures),
      });
  }
}

/** "with feta and red pepper · in Mains". Empty where the title says it all. */
export function whyText(reasons: Reason[], measures: Measures) {
  const textsOf = (some: Reason[]) => [...new Set(some.map((each) => reasonText(each, measures)))];
  const foods = listText(textsOf(reasons.filter(({ by }) => by === 'food')), 'and');
  const others = textsOf(reasons.filter(({ by }) => by !== 'food'));
  return [foods && t('recipes.why.foods', { foods }), ...others].filter(Boolean).join(' · ');
}

// "No milk" may mean an empty fridge or an allergy, so the butter stays and the cook is told.
const keepsDairy = (leftOut: string[]) =>
  leftOut.some((food) => food.endsWith('milk')) && !leftOut.includes('butter');

export function noteText(note: Note, measures: Measures) {
  switch (note.about) {
    case 'typo':
      return t('recipes.typo', { typed: note.typed, searched: note.searched });
    case 'time':
      return t(note.isOver ? 'recipes.timeOver' : 'recipes.timeLimit', { minutes: note.minutes });
    case 'cannotTell':
      return t('recipes.cannotTell', { typed: note.typed });
    case 'leftOut': {
      const foods = foodText(listText(note.foods, 'or'), measures);
      const said = foods ? t('recipes.leftOut', { foods }) : t('recipes.noneLeftOut');
      return [said, keepsDairy(note.foods) && t('recipes.otherDairy'), t('recipes.checkLabels')]
        .filter(Boolean)
        .join(' ');
    }
  }
}
