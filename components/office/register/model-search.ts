import { useMemo } from 'react';
import type { OfficeModel } from '@/api/contract/office-catalog';
import { indexChuckNames } from '@/utils/chuck-names';

export function useModelSearch(models: OfficeModel[] | undefined, typed: string): OfficeModel[] {
  const names = useMemo(() => indexChuckNames(models ?? []), [models]);
  return typed.trim() ? names.search(typed) : (models ?? []);
}
