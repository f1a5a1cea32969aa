import { plainText, type Span } from '@/domain/scaling/spans';
import type { Amount } from '@/domain/shopping/purchase';
import type { ListedDish, ShoppingGroup, ShoppingLine } from '@/domain/shopping/shoppingList';
import { t } from '@/i18n';

const sideBySide = (amounts: Amount[]) =>
  amounts.flatMap(({ amount, name }, index): Span[] => [
    { text: amount, kind: 'amount' },
    { text: index < amounts.length - 1 ? ` ${name} + ` : ` ${name}` },
  ]);

/** A line's words, for its row and for sharing. */
export function lineText({ name, amounts, includes, uses }: ShoppingLine) {
  const allUses = uses.join('; ');
  if (amounts.length === 0)
    return { words: [{ text: allUses ? `${name}, ${allUses}` : name }], note: null };
  const notes = [
    includes.length > 0 &&
      t('shopping.includes', {
        amounts: includes.map(({ amount, name }) => `${amount} ${name}`).join(', '),
      }),
    allUses && t('shopping.extra', { uses: allUses }),
  ];
  return { words: sideBySide(amounts), note: notes.filter(Boolean).join('. ') || null };
}

function sharedLine(line: ShoppingLine) {
  const { words, note } = lineText(line);
  return `${line.ticked ? '✓' : '•'} ${plainText(words)}${note ? `. ${note}` : ''}`;
}

const sharedDish = ({ recipe, servings }: ListedDish) =>
  `${recipe.title}, ${t('recipe.servings', { count: servings })}`;

export const sharedList = (dishes: ListedDish[], groups: ShoppingGroup[]) =>
  [
    [t('shopping.title'), ...dishes.map(sharedDish)],
    ...groups.map(({ group, lines }) => [t(`shopping.groups.${group}`), ...lines.map(sharedLine)]),
  ]
    .map((paragraph) => paragraph.join('\n'))
    .join('\n\n');
