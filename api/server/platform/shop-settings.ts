import { eq } from 'drizzle-orm';
import type { Broadcast } from './broadcast';
import { recordChange } from './changes';
import type { Db } from './database';
import type { User } from './http';
import { createSharedCache } from './shared-cache';
import { shopSettings } from './tables';

/** A value that managers edit. `initial` holds until one of them saves it. */
export interface ShopSetting<Value> {
  /** May query the database, so call it before a transaction opens, never inside one. */
  get(): Promise<Value>;
  save(value: Value, manager: Pick<User, 'email'>): Promise<Value>;
}

export function createShopSetting<Value extends object>(
  platform: { db: Db; broadcast: Broadcast },
  { key, title, initial }: { key: string; title: string; initial: Value },
): ShopSetting<Value> {
  const cache = createSharedCache(platform, `setting.${key}`, async () => {
    const [stored] = await platform.db.select().from(shopSettings).where(eq(shopSettings.key, key));
    return (stored?.value as Value | undefined) ?? initial;
  });
  return {
    get: cache.get,
    save: (value, manager) =>
      cache.change(async (tx) => {
        await tx
          .insert(shopSettings)
          .values({ key, value })
          .onConflictDoUpdate({ target: shopSettings.key, set: { value } });
        await recordChange(tx, manager, `setting:${key}`, `Изменено: ${title}`);
        return value;
      }),
  };
}
