import { useMemo, type ReactNode } from 'react';
import { drawProduct, type Drawable } from '@/utils/drawings/product';
import { DrawingView } from './DrawingView';

const THUMBNAIL_SIDE = 72;

export function ProductDrawing({
  product,
  thumbnail,
}: {
  product: Drawable;
  thumbnail?: boolean;
}): ReactNode {
  const drawing = useMemo(() => drawProduct(product, thumbnail ? 'thumbnail' : 'full'), [product, thumbnail]);
  return thumbnail ? (
    <DrawingView drawing={drawing} side={THUMBNAIL_SIDE} />
  ) : (
    <DrawingView drawing={drawing} label="Чертёж, размеры в миллиметрах" />
  );
}
