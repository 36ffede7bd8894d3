import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useCartNotices } from '@/api/client/cart';
import { Button, Notice, toast } from '@/components/ui';
import { openCart } from './add-with-toast';

/** Edits that the server refused or overruled. They stay until the buyer has read them. */
export function CartNotices(): ReactNode {
  const { notices, dismiss } = useCartNotices();
  if (notices.length === 0) return null;
  return (
    <Notice tone="warning" title="Не все изменения сохранились" message={notices.join('\n')}>
      <Button variant="secondary" label="Понятно" onPress={dismiss} />
    </Notice>
  );
}

/** Points to a new notice from any other screen. */
export function CartNoticeWatch(): ReactNode {
  const count = useCartNotices().notices.length;
  const isInCart = usePathname() === '/cart';
  const announce = useEffectEvent(() => {
    if (!isInCart) toast('Изменение корзины не сохранилось', { label: 'Открыть', onPress: openCart });
  });
  useEffect(() => {
    if (count > 0) announce();
  }, [count]);
  return null;
}
