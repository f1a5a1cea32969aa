import { View } from 'react-native';
import { Picture, pictureStyles } from '@/components/common/Picture';
import { Section } from '@/components/common/Section';
import { Touchable } from '@/components/common/Touchable';
import { Text } from '@/components/common/Text';
import { recipeIndex } from '@/content/recipeIndex';
import { CATEGORIES } from '@/domain/recipe';
import { t } from '@/i18n';
import { openTab } from '@/navigation/actions';
import { layout, makeStyles, useSurfaces } from '@/theme';

export function Categories() {
  const styles = useStyles();
  const surfaces = useSurfaces();
  return (
    <Section title={t('home.categories')}>
      <View style={layout.wrap}>
        {CATEGORIES.map((category) => (
          <Touchable
            key={category}
            onPress={() => openTab('Recipes', { category })}
            style={[surfaces.card, layout.tightRow, layout.compact, styles.tile]}
          >
            <Picture imageKey={`category-${category}`} style={pictureStyles.small} />
            <View style={layout.fill}>
              <Text variant="label">{t(`recipes.category.${category}`)}</Text>
              <Text variant="caption">
                {t('recipes.total', {
                  total: recipeIndex.filter((each) => each.category === category).length,
                })}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles((_, fontScaled) => ({
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(152) },
}));
