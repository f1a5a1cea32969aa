import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { MeasuresSwitch } from '@/components/recipes/MeasuresSwitch';
import type { Recipe } from '@/domain/recipe';
import { t } from '@/i18n';
import { layout, makeStyles, size } from '@/theme';
import { EggsAtHand } from './EggsAtHand';
import type { ScrollTracker } from './scrollTracker';

interface Props {
  recipe: Recipe;
  servings: number;
  scroll: ScrollTracker;
}

export function IngredientOptions({ recipe, servings, scroll }: Props) {
  const styles = useStyles();
  const [countsEggs, setCountsEggs] = useState(false);
  return (
    <>
      <View style={layout.wrap}>
        <Button
          variant="outlined"
          icon="egg-outline"
          title={t('recipe.iHaveEggs')}
          aria-expanded={countsEggs}
          onPress={() => {
            // At the top of the page the field is clear of the keyboard.
            if (!countsEggs) scroll.scrollTo('ingredients');
            setCountsEggs(!countsEggs);
          }}
          style={styles.eggs}
        />
        <MeasuresSwitch style={styles.measures} />
      </View>
      {countsEggs && <EggsAtHand recipe={recipe} servings={servings} />}
    </>
  );
}

const useStyles = makeStyles((_, fontScaled) => ({
  eggs: { flexGrow: 1, minHeight: size.target },
  measures: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(150) },
}));
