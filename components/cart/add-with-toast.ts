import { router } from 'expo-router';
import { addToCart, type Addition } from '@/api/client/cart';
import { toast } from '@/components/ui';

export function openCart(): void {
  router.navigate('/cart');
}

export function addWithToast(additions: Addition[]): void {
  addToCart(additions);
  toast('Добавлено в корзину', { label: 'Открыть', onPress: openCart });
}
