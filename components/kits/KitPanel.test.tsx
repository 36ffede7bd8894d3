import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCart } from '@/api/client/cart';
import { useKit } from '@/api/client/products';
import type { Kit, Product } from '@/api/contract/products';
import { askManager } from '../chat/ask-manager';
import { addWithToast } from '../cart/add-with-toast';
import { KitPanel } from './KitPanel';

jest.mock('expo-router', () => ({}));
jest.mock('@/api/client/cart');
jest.mock('@/api/client/products');
jest.mock('../chat/ask-manager');
jest.mock('../cart/add-with-toast');

const part = (name: string, type: Product['type'], stockQty = 5) =>
  ({ id: name, sku: name, name, type, stockQty, priceKopecks: 100_00, piecesPerSet: 3 }) as Product;
const line = (product: Product, isOptional = false) => ({ product, qty: 2, why: '', isOptional });

const chuck = { slotMm: 14 };
const [jaw, nut, screw] = [part('Кулачки', 'soft'), part('Сухари', 'tnut'), part('Винты', 'screw')];

async function show(kit: Kit, lines: object[] = []) {
  jest.mocked(useCart).mockReturnValue({ data: { lines } } as ReturnType<typeof useCart>);
  jest.mocked(useKit).mockReturnValue({ data: kit } as ReturnType<typeof useKit>);
  await render(<KitPanel chuck={chuck} jaw={jaw} />);
}

describe('the kit', () => {
  it('adds what is ticked, for its chuck, and leaves the optional ring out', async () => {
    await show({
      lines: [line(nut), line(screw), line(part('Кольцо', 'boring_fixture'), true)],
      missing: [],
    });
    await fireEvent.press(screen.getByRole('checkbox', { name: /Сухари/ }));
    expect(screen.getByText('300 ₽')).toBeTruthy();

    await fireEvent.press(screen.getByRole('button', { name: 'Комплект в корзину' }));
    expect(addWithToast).toHaveBeenCalledWith([
      { product: jaw, qty: 1, chuck },
      { product: screw, qty: 2, chuck },
    ]);
  });

  it('adds only fasteners, for every set, when the jaws are in the cart', async () => {
    await show({ lines: [line(nut)], missing: [] }, [{ productId: jaw.id, chuck, qty: 2 }]);
    await fireEvent.press(screen.getByRole('button', { name: 'Комплект в корзину' }));
    expect(addWithToast).toHaveBeenLastCalledWith([{ product: nut, qty: 4, chuck }]);
  });

  it('says what has run out and what is missing, and leads to a manager', async () => {
    await show({
      lines: [line(part('Сухари', 'tnut', 0))],
      missing: [{ type: 'screw', reason: 'Нет нужной длины' }],
    });
    expect(screen.getByText('Нет в наличии')).toBeTruthy();
    expect(screen.getByText('Винты: Нет нужной длины.')).toBeTruthy();

    await fireEvent.press(screen.getByRole('button', { name: 'Спросить менеджера' }));
    expect(askManager).toHaveBeenCalledWith(expect.stringContaining(jaw.sku));
  });
});
