import { app, useSaved } from '@/application/app';
import { addToShoppingList } from '@/application/shopping';
import { Button } from '@/components/common/Button';
import { t } from '@/i18n';
import { openShopping } from '@/navigation/actions';

/** Once the dish is on the list, the same button leads there. */
export function AddToShoppingList({ recipeId }: { recipeId: string }) {
  const isListed = useSaved(({ dishes }) => dishes[recipeId]?.onShoppingList);
  return (
    <Button
      variant="outlined"
      icon={isListed ? 'checkmark-circle' : 'basket'}
      title={t(isListed ? 'shopping.added' : 'shopping.add')}
      onPress={isListed ? openShopping : () => addToShoppingList(app, recipeId)}
    />
  );
}
