import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { app, useSaved } from '@/application/app';
import { listedDishes, shoppingListOf } from '@/application/shopping';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Section } from '@/components/common/Section';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TickList, TickRow } from '@/components/recipes/TickList';
import { recipes } from '@/content/cookbook';
import { t } from '@/i18n';
import { openTab } from '@/navigation/actions';
import { spacing } from '@/theme';
import { DishRow } from './DishRow';
import { lineText, sharedList } from './shoppingText';

export function ShoppingScreen() {
  const dishes = useSaved((state) => state.dishes);
  const settings = useSaved((state) => state.settings);
  const { height } = useWindowDimensions();
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  useFocusEffect(useCallback(() => () => setRemovedIds([]), []));

  const isListed = ({ id }: { id: string }) => !!dishes[id]?.onShoppingList;
  const shown = recipes.filter((recipe) => isListed(recipe) || removedIds.includes(recipe.id));
  const groups = shoppingListOf({ dishes, settings });

  function remove(id: string) {
    setRemovedIds((ids) => [...ids, id]);
    app.dishes.setOnShoppingList(id, false);
  }

  const share = groups.length > 0 && (
    <IconButton
      ringed
      icon="share-outline"
      label={t('shopping.share')}
      onPress={() => app.share(sharedList(listedDishes(dishes), groups))}
    />
  );

  return (
    <Screen title={t('shopping.title')} action={share}>
      <Page>
        {shown.length === 0 ? (
          <EmptyState
            icon="basket"
            title={t('shopping.emptyTitle')}
            message={t('shopping.emptyMessage')}
          >
            <Button title={t('shopping.browse')} onPress={() => openTab('Recipes')} />
          </EmptyState>
        ) : (
          <Section title={t('shopping.dishes')}>
            {shown.map((recipe) => (
              <DishRow
                key={recipe.id}
                recipe={recipe}
                isListed={isListed(recipe)}
                onRemove={() => remove(recipe.id)}
              />
            ))}
          </Section>
        )}
        {/* A scrolled page that lost a dish's lines would otherwise slide down under the thumb. */}
        <View style={[styles.groups, !shown.every(isListed) && { minHeight: height }]}>
          {groups.map(({ group, lines }) => (
            <Section key={group} title={t(`shopping.groups.${group}`)}>
              <TickList>
                {lines.map((line) => (
                  <TickRow
                    key={line.foodId}
                    {...lineText(line)}
                    ticked={line.ticked}
                    onChange={(ticked) => app.dishes.setBought([line.foodId], ticked)}
                  />
                ))}
              </TickList>
            </Section>
          ))}
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ groups: { gap: spacing.md } });
