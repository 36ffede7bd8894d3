import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProduct } from '@/api/client/products';
import { isJaw } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import { Button } from '../ui';

export function MountingSheetLink({ jawId, chuck }: { jawId: string; chuck: ChuckRef }): ReactNode {
  return (
    <Button
      variant="link"
      icon="document"
      label="Монтажный лист"
      onPress={() => router.push({ pathname: '/mounting-sheet', params: { jawId, ...chuck } })}
    />
  );
}

/** The same link under a line of an order, when that line is a set of jaws. */
export function OrderLineSheetLink({ productId, chuck }: { productId: string; chuck: ChuckRef }): ReactNode {
  const product = useProduct(productId, chuck).data;
  return (
    product &&
    isJaw(product) &&
    product.fit !== 'none' && <MountingSheetLink jawId={productId} chuck={chuck} />
  );
}
