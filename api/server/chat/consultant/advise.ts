import { isJaw, type ProductType } from '@/api/contract/products';
import { formatDiameter } from '@/utils/format';
import type { ProductRow } from '../../catalog/tables';
import type { Shelf } from '../../fitment';
import { askForBlank, settleChuck, type SettledChuck } from './chuck';
import { ANYTHING, findArticles, findFitting, findScrews, pickCards } from './goods';
import type { Answer, Memory, Request, Wish } from './request';

const ANY_JAWS: Wish = { ...ANYTHING, parts: [] };
const TO_MANAGER = 'Передаю вопрос менеджеру.';

/** Each is also a message that `understand` reads back as its type. */
const TITLES: Record<ProductType, string> = {
  soft: 'Сырые кулачки',
  hardened: 'Калёные кулачки',
  aluminium: 'Алюминиевые кулачки',
  aluminium_sector: 'Секторные алюминиевые',
  steel_sector: 'Секторные стальные',
  tnut: 'Сухари',
  screw: 'Винты',
  boring_fixture: 'Кольцо для расточки',
};

const SMALL_TALK: Partial<Record<Request['topic'], Omit<Answer, 'memory'>>> = {
  greeting: {
    text: 'Здравствуйте! Я подбираю кулачки, сухари, винты и кольца для расточки. Напишите модель патрона или пришлите фото маркировки: обычно она на его торце.',
  },
  thanks: { text: 'Пожалуйста! Пишите, если понадобится что-то ещё.' },
  for_manager: { text: `С этим поможет человек. ${TO_MANAGER}`, needsManager: true },
  unclear: { text: `Я не понял вопрос. ${TO_MANAGER}`, needsManager: true },
};

const idsOf = (rows: ProductRow[]): string[] => rows.map(({ id }) => id);

function nameOf({ chuck: { modelId, title, diameterMm } }: SettledChuck): string {
  return `${modelId ? title : 'патрона по вашим замерам'}${diameterMm ? ` (${formatDiameter(diameterMm)})` : ''}`;
}

function cautionsOf(cards: ProductRow[], { chuck }: SettledChuck, shelf: Shelf): string[] {
  const isUnconfirmed = cards.map(shelf.forChuck(chuck).judge).includes('check');
  return [
    isUnconfirmed && 'Данные этого патрона не подтверждены: перед заказом сверьте размеры.',
    cards.some(({ type }) => type === 'screw') &&
      'Длина винта зависит от кулачка: нужный указан в комплекте на странице кулачков.',
  ].filter((caution) => caution !== false);
}

function offer(settled: SettledChuck, before: Memory, shelf: Shelf): Answer {
  const { chuck, ref, memory } = settled;
  const wish = memory.wish ?? ANY_JAWS;
  if (chuck.hasOnePieceJaws) {
    const text = `У ${chuck.title} цельные кулачки: накладные на него не ставятся. ${TO_MANAGER}`;
    return { text, needsManager: true, memory };
  }
  const found = findFitting(shelf, chuck, wish);
  if (found.length === 0) {
    const text = `Для ${nameOf(settled)} такого сейчас нет, а похожее ставить нельзя. ${TO_MANAGER}`;
    return (
      askForBlank(settled, !before.asked || before.asked === 'model') ?? { text, needsManager: true, memory }
    );
  }

  const cards = pickCards(found);
  const lacking = [
    ...(wish.wantsJaws && wish.jawTypes.length < 3 ? wish.jawTypes : []),
    ...wish.parts,
  ].filter((type) => !found.some((row) => row.type === type));
  const notes = [
    `Вот что подходит для ${nameOf(settled)}.`,
    cards.length < found.length && `Показываю ${cards.length} из ${found.length}.`,
    lacking.length > 0 && `Не нашлось: ${lacking.map((type) => TITLES[type].toLowerCase()).join(', ')}.`,
    ...cautionsOf(cards, settled, shelf),
  ];
  const isBroad = wish.wantsJaws && wish.jawTypes.length === 0;
  const otherTypes = findFitting(shelf, chuck, ANYTHING).filter((row) =>
    isJaw(row) ? isBroad : !wish.parts.some((type) => type === row.type),
  );
  return {
    text: notes.filter(Boolean).join(' '),
    productIds: idsOf(cards),
    chuck: ref,
    choices: [...new Set(otherTypes.map(({ type }) => TITLES[type]))],
    memory,
  };
}

/** An article is shown for the chuck at hand only if it fits that chuck. */
function offerArticles(rows: ProductRow[], settled: SettledChuck, shelf: Shelf): Answer {
  const { chuck, ref, memory } = settled;
  const fitting = idsOf(rows.filter(shelf.forChuck(chuck).judge));
  const unfit = rows.filter(({ id }) => !fitting.includes(id));
  const text =
    unfit.length > 0
      ? `${unfit.map(({ sku }) => sku).join(', ')} — не для ${nameOf(settled)}: размеры не совпадают или известны не все.`
      : [`Подходит для ${nameOf(settled)}.`, ...cautionsOf(rows, settled, shelf)].join(' ');

  return {
    text,
    productIds: fitting,
    chuck: ref,
    choices: unfit.length > 0 ? ['Какие кулачки подходят?'] : [],
    memory,
  };
}

/** Decides the reply. Whoever understood the message, the products come from here alone. */
export function advise(asked: Request, earlier: Memory, shelf: Shelf): Answer {
  const smallTalk = SMALL_TALK[asked.topic];
  if (smallTalk) return { ...smallTalk, memory: smallTalk.needsManager ? {} : earlier };

  const articles = findArticles(shelf, asked.codes);
  const isOnlyArticles = articles.length > 0 && articles.length === asked.codes.length;
  const request = isOnlyArticles ? { ...asked, codes: [], guessIds: [] } : asked;
  const before = { ...earlier, wish: request.wish ?? earlier.wish };
  const settled = settleChuck(request, before, shelf.register);
  if ('ref' in settled)
    return isOnlyArticles ? offerArticles(articles, settled, shelf) : offer(settled, before, shelf);

  // An article, or a screw by its thread and length, can be found with no chuck at all.
  const { bolt, ...otherSizes } = request.measured;
  const length = request.wish?.screwLengthMm;
  const hintsAtChuck = [request.modelIds, request.brands, request.codes, Object.keys(otherSizes)].some(
    (said) => said.length > 0,
  );
  const screws = bolt && length && !earlier.modelId ? findScrews(shelf, bolt, length) : [];
  const exact = isOnlyArticles ? articles : screws;
  if (hintsAtChuck || exact.length === 0) return settled;
  const text = 'Нашёл в каталоге. Совместимость я не проверял: для этого напишите модель патрона.';
  return { text, productIds: idsOf(exact), memory: { wish: before.wish } };
}
