import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { servingsOf } from '@/application/dishes';
import { useSaved } from '@/application/kitchen';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import type { Recipe } from '@/domain/recipe';
import { t } from '@/i18n';
import { layout } from '@/theme';
import { AmountText } from './AmountText';
import { Block } from './Block';
import type { PageProps } from './place';
import { StepCard } from './StepCard';
import { useScaled } from './useScaled';

const Tools = ({ recipe }: { recipe: Recipe }) => (
  <Text style={[layout.card, layout.padded]}>
    {useScaled(recipe, ({ tools }) => tools.join('\n'))}
  </Text>
);

/** Redraws with the texts, and then puts the page back where the cook was reading. */
function PlaceKeeper({ recipe, place }: PageProps) {
  const choice = useSaved((state) => `${servingsOf(state, recipe)} ${state.settings.viewMode}`);
  useLayoutEffect(() => place.restore(), [place, choice]);
  return null;
}

/** Everything under the ingredients. */
export const Method = ({ recipe, place }: PageProps) => (
  <>
    <Block place={place} name="tools">
      <Section title={t('recipe.tools')}>
        <Tools recipe={recipe} />
      </Section>
    </Block>
    <Section title={t('recipe.steps')}>
      {recipe.steps.map((step) => (
        <Block key={step.order} place={place} name={`step-${step.order}`}>
          <StepCard recipe={recipe} step={step} />
        </Block>
      ))}
    </Section>
    <Block place={place} name="tip">
      <Section title={t('recipe.tip')}>
        <View style={[layout.card, layout.padded]}>
          <AmountText recipe={recipe} select={({ finishTip }) => finishTip} />
        </View>
      </Section>
    </Block>
    <PlaceKeeper recipe={recipe} place={place} />
  </>
);
