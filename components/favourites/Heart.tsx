import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { setFavourite, useFavourites } from '@/api/client/favourites';
import { useSession } from '@/api/client/session';
import { messageOf } from '@/api/client/transport';
import type { Product } from '@/api/contract/products';
import { IconButton, toast } from '../ui';
import { offerAlerts } from './offer-alerts';

export function Heart({
  product: { id, sku },
  onChrome,
}: {
  product: Product;
  onChrome?: boolean;
}): ReactNode {
  const isKept = useFavourites().data?.items.some(({ product }) => product.id === id) ?? false;
  function toggle(): void {
    if (useSession.getState().account)
      setFavourite(id, !isKept)
        .then(() => (isKept ? undefined : offerAlerts()))
        .catch((error: unknown) => toast(messageOf(error)));
    else toast('Избранное хранится в аккаунте', { label: 'Войти', onPress: () => router.push('/sign-in') });
  }
  const plainColor = onChrome ? 'onChrome' : 'muted';
  return (
    <IconButton
      icon="heart"
      label={`${isKept ? 'Убрать из избранного' : 'В избранное'}: ${sku}`}
      filled={isKept}
      color={isKept ? 'accent' : plainColor}
      onPress={toggle}
    />
  );
}
