import type { ReactNode } from 'react';
import type { Product } from '@/api/contract/products';
import { Badge, Facts, Notice } from '../ui';
import { mountingFacts } from './wording';

const VERDICTS = {
  confirmed: { tone: 'success', title: 'Подходит', message: 'Совместимость с этим патроном подтверждена.' },
  check: {
    tone: 'warning',
    title: 'Сверьте размеры',
    message: 'По нашим данным подходит, но они не подтверждены. Сравните размеры со своей оснасткой.',
  },
  none: {
    tone: 'danger',
    title: 'Не для этого патрона',
    message: 'Размеры не совпадают или известны не все.',
  },
} as const;

export function FitBadge({ fit }: Pick<Product, 'fit'>): ReactNode {
  return fit && <Badge tone={VERDICTS[fit].tone} label={VERDICTS[fit].title} />;
}

/** How sure the fit is, with the dimensions to compare when it is not. */
export function FitNotice({
  product,
  fit = product.fit,
}: {
  product: Product;
  fit?: Product['fit'];
}): ReactNode {
  return (
    fit && <Notice {...VERDICTS[fit]}>{fit === 'check' && <Facts items={mountingFacts(product)} />}</Notice>
  );
}
