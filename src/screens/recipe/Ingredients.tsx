import { StyleSheet, Text as Inline, View } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { Checkbox } from '@/components/common/Checkbox';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { tables } from '@/content/scaleRecipe';
import type { IngredientLine } from '@/domain/scaling/ingredientLine';
import { listLine } from '@/domain/scaling/listLine';
import { isIngredientTicked } from '@/domain/scaling/ticks';
import { t } from '@/i18n';
import { fonts, layout, spacing, useSurfaces } from '@/theme';
import { IngredientOptions } from './IngredientOptions';
import { LeftoverLink } from './LeftoverLink';
import { eggNote } from './recipeWords';
import type { ScrollTracker } from './scrollTracker';
import { ShareButtons } from './ShareButtons';
import type { ShownDish } from './useDish';

interface Props {
  dish: ShownDish;
  scroll: ScrollTracker;
}

function IngredientRow({
  recipe,
  line,
  note,
}: Pick<ShownDish, 'recipe'> & { line: IngredientLine; note: string | null }) {
  const tickedFor = useSaved(({ dishes }) => dishes[recipe.id]?.ticked[line.key]);
  const measures = useSaved(({ settings }) => settings.measures);
  const ticked = isIngredientTicked(tables, recipe, line, { tickedFor, measures });
  return (
    <Checkbox
      round
      checked={ticked}
      onChange={(checked) => kitchen.dishes.setTicked(recipe.id, line.key, checked)}
    >
      <View style={styles.text}>
        <Text color={ticked ? 'textSecondary' : 'text'} style={ticked && styles.ticked}>
          <Inline style={styles.amount}>{line.amount}</Inline>
          {listLine(line).slice(line.amount.length)}
        </Text>
        {note && <Text variant="caption">{note}</Text>}
      </View>
    </Checkbox>
  );
}

/** What to have at hand: the ingredients, then the tools. */
export function Ingredients({ dish: { recipe, scaled, servings }, scroll }: Props) {
  const surfaces = useSurfaces();
  return (
    <View style={layout.stack}>
      <Section title={t('recipe.ingredients')}>
        <IngredientOptions recipe={recipe} servings={servings} scroll={scroll} />
        <View style={[surfaces.card, styles.list]}>
          {scaled.ingredients.map((line) => (
            <IngredientRow
              key={line.key}
              recipe={recipe}
              line={line}
              note={eggNote(line, scaled.measures)}
            />
          ))}
        </View>
        <Text variant="caption">{t(`recipe.assumes.${scaled.measures}`)}</Text>
        <View>
          {scaled.leftover && <LeftoverLink {...scaled.leftover} />}
          <ShareButtons recipe={recipe} />
        </View>
      </Section>
      <Section title={t('recipe.tools')}>
        <Text style={[surfaces.card, layout.padded]}>{scaled.tools.join('\n')}</Text>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1, paddingVertical: spacing.xs },
  amount: { fontFamily: fonts.bold },
  ticked: { textDecorationLine: 'line-through' },
});
