import type { ReactNode } from 'react';
import type { CartLineView } from '@/api/contract/cart';
import { Checkbox, Facts, Notice, Stack, Text } from '@/components/ui';
import { chuckKey } from '@/utils/fit/chuck';
import { FIT_TITLES, formatFact } from '@/utils/fit/mounting';

interface Props {
  lines: CartLineView[];
  isCompared: boolean;
  onChange(isCompared: boolean): void;
}

const COMPARED = ['serration', 'slotMm', 'bolt', 'spacingMm'] as const;

function LineDimensions({ line: { product, chuckTitle } }: { line: CartLineView }): ReactNode {
  const facts = {
    serration: null,
    slotMm: null,
    spacingMm: null,
    bolt: product.thread,
    ...product.mounting,
    jawCount: null,
    diameterMm: null,
  };
  return (
    <Stack gap="xs">
      <Text variant="smallStrong">
        {product.sku} для: {chuckTitle}
      </Text>
      <Facts
        items={COMPARED.filter((key) => facts[key] !== null).map((key) => ({
          label: FIT_TITLES[key],
          value: formatFact(facts, key),
        }))}
      />
    </Stack>
  );
}

/** The dimensions of every line whose fit is not confirmed. Either the buyer compares them, or a manager does. */
export function FitCheck({ lines, isCompared, onChange }: Props): ReactNode {
  const unsure = lines.filter(({ product }) => product.fit === 'check');
  return (
    <>
      {lines.some(({ product }) => product.fit === 'none') && (
        <Notice
          tone="danger"
          message="В заказе есть товар, который не подходит к указанному патрону. Счёт выставим после проверки менеджером."
        />
      )}
      {unsure.length > 0 && (
        <Notice tone="warning" title="Сверьте размеры с патроном">
          {unsure.map((line) => (
            <LineDimensions key={line.productId + chuckKey(line.chuck)} line={line} />
          ))}
          <Checkbox
            label="Размеры сверены"
            description="Без этой отметки счёт выставим после проверки менеджером"
            checked={isCompared}
            onChange={onChange}
          />
        </Notice>
      )}
    </>
  );
}
