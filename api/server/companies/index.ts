import { DONE } from '@/api/contract/common';
import { companyRoutes } from '@/api/contract/companies';
import { ApiError } from '@/api/contract/errors';
import type { Platform } from '../platform/platform';
import { deleteProfile, listProfiles, requireProfile, saveProfile } from './profiles';
import { suggestCompany } from './suggestions';

export interface Companies {
  /** The buyer's own profile, or a 404. */
  requireProfile: typeof requireProfile;
}

// DaData's free quota is 10,000 requests a day for the whole shop.
const SUGGESTIONS_PER_USER = { name: 'company-suggestions', max: 120, perMinutes: 60 };

export async function registerCompanies({ http, db, dadata, limits, clock }: Platform): Promise<Companies> {
  http.handle(companyRoutes.suggestCompany, async ({ user, query }) => {
    if (!dadata) throw new ApiError('unavailable', 'Подсказки по ИНН не подключены. Заполните поля вручную');
    await limits.take(SUGGESTIONS_PER_USER, user.id);
    return suggestCompany(dadata, query.inn);
  });
  http.handle(companyRoutes.listProfiles, async ({ user, query }) => ({
    items: (await listProfiles(db, user.id)).slice(0, query.limit),
  }));
  http.handle(companyRoutes.createProfile, ({ user, body }) =>
    db.transaction((tx) => saveProfile(tx, { userId: user.id, now: clock.now() }, body)),
  );
  http.handle(companyRoutes.updateProfile, ({ user, params, body }) =>
    db.transaction((tx) => saveProfile(tx, { userId: user.id, id: params.id, now: clock.now() }, body)),
  );
  http.handle(companyRoutes.deleteProfile, async ({ user, params }) => {
    await deleteProfile(db, user.id, params.id);
    return DONE;
  });
  return { requireProfile };
}
