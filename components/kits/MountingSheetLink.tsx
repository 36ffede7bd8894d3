import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProduct } from '@/api/client/products';
import { isJaw } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import { Button } from '../ui';

interface Props {
  jawId: string;
  chuck: ChuckRef;
  /** As `orderedFor` gives it. */
  ordered?: string;
}

export function MountingSheetLink({ chuck, ...parts }: Props): ReactNode {
  return (
    <Button
      variant="link"
      icon="document"
      label="Монтажный лист"
      onPress={() => router.push({ pathname: '/mounting-sheet', params: { ...parts, ...chuck } })}
    />
  );
}

/** The same link under a line of an order, when that line is a set of jaws. */
export function OrderLineSheetLink(props: Props): ReactNode {
  const product = useProduct(props.jawId, props.chuck).data;
  return product && isJaw(product) && product.fit !== 'none' && <MountingSheetLink {...props} />;
}
