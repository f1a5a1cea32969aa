import { StyleSheet, Text as Inline } from 'react-native';
import { Text } from '@/components/common/Text';
import type { Recipe } from '@/domain/recipe';
import type { ScaledRecipe } from '@/domain/scaling/scaleRecipe';
import type { Span } from '@/domain/scaling/template';
import { colors, fonts } from '@/theme';
import { useScaled } from './useScaled';

interface Props {
  recipe: Recipe;
  select: (scaled: ScaledRecipe) => Span[] | undefined;
}

export const AmountText = ({ recipe, select }: Props) => (
  <Text>
    {useScaled(recipe, select)?.map(({ text, ingredientKey }, index) =>
      ingredientKey ? (
        <Inline key={index} style={styles.amount}>
          {text}
        </Inline>
      ) : (
        text
      ),
    )}
  </Text>
);

const styles = StyleSheet.create({
  amount: { fontFamily: fonts.bold, backgroundColor: colors.yolkTint },
});
