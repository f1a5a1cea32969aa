import { shoppingDishIds } from '@/application/dishes';
import { useSaved } from '@/application/app';
import { Button } from '@/components/common/Button';
import { t } from '@/i18n';
import { openShopping } from '@/navigation/actions';

export function ShoppingLink() {
  const count = useSaved((state) => shoppingDishIds(state).length);
  if (count === 0) return null;
  return (
    <Button
      variant="outlined"
      icon="basket"
      title={t('shopping.open', { count })}
      onPress={openShopping}
    />
  );
}
