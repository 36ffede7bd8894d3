import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { addToCart } from '@/api/client/cart';
import { forgetReorder, useLastReorder } from '@/api/client/tooling';
import { Button, Notice } from '@/components/ui';
import { formatCount } from '@/utils/format';

/** Says what "Reorder" has just added, and takes it all back at one tap. */
export function ReorderNotice(): ReactNode {
  const last = useLastReorder();
  useFocusEffect(useCallback(() => forgetReorder, []));
  if (!last) return null;
  const { title, undo, soldOutCount } = last;
  const added = formatCount(undo.length, ['комплект', 'комплекта', 'комплектов']);
  const soldOut = soldOutCount > 0 ? ` Нет в наличии и не добавлено: ${soldOutCount}.` : '';
  return (
    <Notice
      tone="success"
      title={`Добавили ${added} для ${title}`}
      message={`По одному каждого вида.${soldOut}`}
    >
      <Button
        variant="secondary"
        label="Отменить"
        onPress={() => {
          addToCart(undo);
          forgetReorder();
        }}
      />
    </Notice>
  );
}
