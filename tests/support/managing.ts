import { randomUUID } from 'node:crypto';
import { officeOrderRoutes } from '@/api/contract/office-orders';
import { pointsRoutes } from '@/api/contract/points';
import type { TestShop, TestUser } from './shop';

/** A manager's usual commands on an order. */
export function commandsOf(manager: TestUser) {
  return {
    move: ({ id }, status) => manager.call(officeOrderRoutes.moveOrder, { params: { id }, body: { status } }),
    pay: ({ id, totalKopecks }, amountKopecks = totalKopecks) =>
      manager.call(officeOrderRoutes.recordPayment, {
        params: { id },
        body: { id: randomUUID(), amountKopecks },
      }),
  };
}

export const balanceOf = async (buyer: TestUser) => (await buyer.call(pointsRoutes.getPoints)).balance;

/** As cashback at the newcomer's rate, without raising the tier. */
export function givePoints(shop: TestShop, buyer: TestUser, points: number) {
  return shop.db.transaction((tx) =>
    shop.points.earn(tx, { userId: buyer.id, orderId: randomUUID(), goodsKopecks: points * 100_00 }),
  );
}
