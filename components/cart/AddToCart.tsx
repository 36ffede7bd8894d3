import type { ReactNode } from 'react';
import { setLineQty, useCart, type Addition } from '@/api/client/cart';
import type { CartLineView } from '@/api/contract/cart';
import { Button, Stepper } from '@/components/ui';
import { findLine, MAX_LINE_QTY } from '@/utils/cart';
import { addWithToast } from './add-with-toast';

export function LineStepper({ line, min }: { line: CartLineView; min: number }): ReactNode {
  const label = `Количество, ${line.product.sku}`;
  return (
    <Stepper
      label={label}
      min={min}
      max={MAX_LINE_QTY}
      value={line.qty}
      onChange={(qty) => setLineQty(line, qty)}
    />
  );
}

/** A button that becomes the line's stepper once the product is in the cart. */
export function AddToCart({ product, chuck }: Omit<Addition, 'qty'>): ReactNode {
  const line = findLine(useCart().data?.lines ?? [], { productId: product.id, chuck });
  if (line) return <LineStepper line={line} min={0} />;
  return (
    <Button
      variant="secondary"
      icon="cart"
      label="В корзину"
      spokenLabel={`В корзину: ${product.name}`}
      disabled={product.stockQty === 0}
      onPress={() => addWithToast([{ product, qty: 1, chuck }])}
    />
  );
}
