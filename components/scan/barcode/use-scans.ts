import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Platform, Vibration } from 'react-native';
import { addToCart } from '@/api/client/cart';
import { findByCode } from '@/api/client/codes';
import { isPassing, messageOf } from '@/api/client/transport';
import type { Product } from '@/api/contract/products';
import { toast } from '@/components/ui';
import { addedQty } from '@/utils/cart';
import { createScanFilter } from '@/utils/codes';

const BUZZ_MS = 40;

export interface Count {
  product: Product;
  qty: number;
}

interface Scans {
  /** The latest product first. Each is in the cart already, so leaving the screen loses nothing. */
  counts: Count[];
  /** Codes that the server did not answer for. */
  unanswered: string[];
  /** Takes every frame's sighting, and counts a code that stays in view once. */
  onSighting(code: string, atMs: number): void;
  /** True when the code named a product. */
  take(code: string): Promise<boolean>;
  retry(): void;
  change(product: Product, by: number): void;
}

export function finishScanning(): void {
  router.dismissTo('/cart');
}

export function useScans(isMulti: boolean): Scans {
  const [counts, setCounts] = useState<Count[]>([]);
  const [unanswered, setUnanswered] = useState<string[]>([]);
  const [isNewScan] = useState(createScanFilter);
  const isFinished = useRef(false);

  function change(product: Product, by: number): void {
    addToCart([{ product, qty: by }]);
    setCounts((all) => {
      const counted = all.find((one) => one.product.id === product.id);
      const changed = { product, qty: addedQty(counted?.qty ?? 0, by) };
      const next = counted ? all.map((one) => (one === counted ? changed : one)) : [changed, ...all];
      return next.filter(({ qty }) => qty > 0);
    });
  }

  function accept(product: Product): void {
    // A box with two codes on it is one scan in single mode.
    if (isFinished.current) return;
    change(product, 1);
    if (Platform.OS !== 'web') Vibration.vibrate(BUZZ_MS);
    toast(`В корзине: ${product.sku}`);
    isFinished.current = !isMulti;
    if (!isMulti) finishScanning();
  }

  async function take(code: string): Promise<boolean> {
    try {
      const product = await findByCode(code);
      if (product) accept(product);
      else toast('Не найдено: товара с таким кодом нет');
      return product !== null;
    } catch (error) {
      if (isPassing(error)) setUnanswered((codes) => [...codes, code]);
      else toast(messageOf(error));
      return false;
    }
  }

  return {
    counts,
    unanswered,
    take,
    change,
    onSighting: (code, atMs) => void (isNewScan(code, atMs) && take(code)),
    retry() {
      setUnanswered([]);
      for (const code of unanswered) void take(code);
    },
  };
}
