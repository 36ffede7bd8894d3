import type { ReactNode } from 'react';
import type { Product } from '@/api/contract/products';
import { Badge } from '@/components/ui';

const FITS = {
  confirmed: { tone: 'success', words: 'подходит' },
  check: { tone: 'warning', words: 'сверьте размеры' },
  none: { tone: 'danger', words: 'не подходит или не проверено' },
} as const;

/** The chuck that a line was added for, and how sure its fit is. */
export function LineFit({
  fit,
  chuckTitle,
}: {
  fit: Product['fit'] | null;
  chuckTitle: string | null;
}): ReactNode {
  return fit && chuckTitle ? (
    <Badge tone={FITS[fit].tone} label={`${chuckTitle}: ${FITS[fit].words}`} />
  ) : null;
}
