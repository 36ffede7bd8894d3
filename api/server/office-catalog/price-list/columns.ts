import { PRODUCT_FIELDS } from '@/api/contract/catalog-fields';
import { PRODUCT_KEYS, type ProductKey } from '../values';
import { FileFault } from './grid';
import type { Column, Header } from './header';

export type Columns = Map<ProductKey, Column>;

const NOT_OUR_PRICE: [RegExp, string][] = [
  [/без\s*ндс|не\s*включает/i, 'это цена без НДС, а в каталоге цены с НДС'],
  [/закуп|себестоим/i, 'это закупочная цена, а нужна цена продажи'],
  [/usd|eur|cny|[$€¥]|долл|евро|юан|у\.\s?е\.|тыс|коп/i, 'это цена не в рублях'],
];

/** The one column for each field. Two columns for one field are the manager's to choose between. */
export function chooseColumns({ at, columns }: Header): Columns {
  const chosen: Columns = new Map();
  for (const key of PRODUCT_KEYS) {
    const named = columns.filter(({ meaning }) => meaning === key);
    const exact = named.filter(({ isStandIn }) => !isStandIn);
    const [column, another] = exact.length > 0 ? exact : named;
    // Names are read from the full list alone, whose own heading is exact.
    if (key === 'name' && !columns.some(({ meaning }) => meaning === 'type')) continue;
    if (column && another) {
      const both = `«${column.title}» и «${another.title}»`;
      throw new FileFault(
        `Для поля «${PRODUCT_FIELDS[key].title}» есть два столбца: ${both}. Оставьте один`,
        at + 1,
      );
    }
    if (column) chosen.set(key, column);
  }
  const price = chosen.get('priceKopecks')?.title ?? '';
  const [, cause] = NOT_OUR_PRICE.find(([spelling]) => spelling.test(price)) ?? [];
  if (cause) throw new FileFault(`Столбец «${price}»: ${cause}`, at + 1);
  return chosen;
}
