import { ApiError } from '@/api/contract/errors';
import type { SavedChuck } from '@/api/contract/tooling';
import { modelTitle } from '@/utils/chuck-title';
import type { ChuckRef } from '@/utils/fit/chuck';
import { formatMm } from '@/utils/format';
import type { Register } from '../fitment';
import type { SavedChuckRow } from './tables';

type Names = Pick<SavedChuck, 'brand' | 'model' | 'diameterMm'>;

export function namesOf(row: SavedChuckRow, register: Register): Names & { title: string } {
  const listed = register.models.find(({ id }) => id === row.chuck.chuckModelId);
  const { brand, model, diameterMm } = listed ?? row;
  return {
    brand,
    model,
    diameterMm: diameterMm ?? row.chuck.diameterMm ?? null,
    title: modelTitle({ brand, model }) || register.unknown.title,
  };
}

function modelNamed(
  { brand, model }: Names,
  { models, names }: Register,
): Register['models'][number] | undefined {
  const asWritten = models.find((one) => one.brand === brand && one.model === model);
  if (asWritten) return asWritten;
  // Another maker's chuck of the same number is not known to have the same mounting.
  const isOwnBrand = (one: { brand: string }): boolean => !brand || names.brandsIn(brand).includes(one.brand);
  const [only, other] = names.find(`${brand} ${model}`).filter(isOwnBrand);
  return other ? undefined : only;
}

/** The chuck that typed names stand for. Its measurements stay for as long as it is the same model. */
export function identify(typed: Names, before: ChuckRef, register: Register): ChuckRef {
  const listed = modelNamed(typed, register);
  if (listed && ![null, listed.diameterMm, listed.bodyDiameterMm].includes(typed.diameterMm)) {
    const message = `У ${modelTitle(listed)} диаметр ${formatMm(listed.diameterMm)}. Проверьте модель и диаметр`;
    throw new ApiError('invalid_input', message, { fields: { diameterMm: message } });
  }
  const measured = before.chuckModelId && before.chuckModelId !== listed?.id ? {} : before;
  return { ...measured, chuckModelId: listed?.id };
}
