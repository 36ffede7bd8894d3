import { router } from 'expo-router';
import { addToCart, type Addition } from '@/api/client/cart';
import { messageOf } from '@/api/client/transport';
import { toast } from '@/components/ui';

export function openCart(): void {
  router.navigate('/cart');
}

/** Adds lines and says how it went. */
export function addWithToast(additions: Addition[]): void {
  addToCart(additions).then(
    () => toast('Добавлено в корзину', { label: 'Открыть', onPress: openCart }),
    (error: unknown) => toast(messageOf(error)),
  );
}
