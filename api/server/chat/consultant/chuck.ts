import { chuckRef } from '@/api/contract/chucks';
import { brandTitle, modelTitle } from '@/utils/chuck-title';
import { blanksOf, type ChuckRef } from '@/utils/fit/chuck';
import {
  FIT_KEYS,
  FIT_TITLES,
  formatFact,
  SERRATION_TITLES,
  type FitFacts,
  type FitKey,
} from '@/utils/fit/mounting';
import type { Register } from '../../fitment';
import type { KnownChuck } from '../../fitment/register';
import type { ChuckModelRow } from '../../fitment/tables';
import type { Answer, Measured, Memory, Request } from './request';

const MAX_CHOICES = 8;
export const NO_MODEL = 'Не знаю модель';

const MEASURING: Record<FitKey, { text: string; choices?: string[] }> = {
  serration: { text: 'Какая зубчатка на подошве кулачка?', choices: Object.values(SERRATION_TITLES) },
  slotMm: { text: 'Какая ширина паза на подошве кулачка, в миллиметрах?' },
  bolt: { text: 'Какая резьба у винтов кулачка, например M12?' },
  spacingMm: { text: 'Сколько миллиметров между центрами отверстий кулачка?' },
  jawCount: { text: 'Сколько кулачков у патрона?', choices: ['2', '3', '4'] },
  diameterMm: { text: 'Какой диаметр патрона, в миллиметрах?' },
};

const describesMounting = ({ serration, slotMm, spacingMm }: Measured): boolean =>
  Boolean(serration ?? slotMm ?? spacingMm);

/** A person may give the body's size, 210, for the trade size, 200. */
function withTradeSize(measured: Measured, models: ChuckModelRow[]): Measured {
  const typed = measured.diameterMm;
  const sized =
    models.find(({ diameterMm }) => diameterMm === typed) ??
    models.find(({ bodyDiameterMm }) => bodyDiameterMm === typed);
  return sized ? { ...measured, diameterMm: sized.diameterMm } : measured;
}

/** What is known of the chuck after this message. Anything that hints at another chuck drops the old one. */
function remember(request: Request, memory: Memory, { models }: Register): Memory {
  const [namedId] = request.modelIds;
  const [brand] = request.brands;
  const model = models.find(({ id }) => id === (namedId ?? memory.modelId));
  const measured = withTradeSize(request.measured, model ? [model, ...models] : models);
  const knownDiameter = model?.diameterMm ?? memory.measured?.diameterMm;
  const isOtherSize = Boolean(measured.diameterMm && knownDiameter && measured.diameterMm !== knownDiameter);
  const isOtherBrand = Boolean(brand && brand !== (model?.brand ?? memory.brand ?? brand));
  const mayChange = request.topic === 'model_unknown' ? memory.asked !== 'model' : request.mayChangeChuck;
  const isAnew = namedId ? namedId !== memory.modelId : mayChange || isOtherSize || isOtherBrand;
  const kept = isAnew ? {} : memory;
  return {
    wish: memory.wish,
    modelId: namedId ?? (isAnew ? undefined : model?.id),
    brand: brand ?? kept.brand,
    measured: { ...kept.measured, ...measured },
  };
}

function askForModel(known: Memory, request: Request, before: Memory, { models }: Register): Answer {
  const { brand, measured } = known;
  const memory: Memory = { ...known, asked: 'model' };
  const guessed = models.filter(({ id }) => request.guessIds.includes(id));
  if (guessed.length > 0 && guessed.length <= MAX_CHOICES)
    return { text: 'Уточните модель патрона: это одна из этих?', choices: guessed.map(modelTitle), memory };
  if (guessed.length === 0 && request.codes.some((code) => /\d/.test(code))) {
    const text = `Не нашёл «${request.codes.join(' ').toUpperCase()}» ни среди патронов, ни среди артикулов. Передаю вопрос менеджеру.`;
    return { text, needsManager: true, memory };
  }

  const agrees = (one: ChuckModelRow): boolean =>
    (!brand || one.brand === brand) && (!measured?.diameterMm || one.diameterMm === measured.diameterMm);
  const likely = models.filter(
    (one) => agrees(one) && (brand ? measured?.diameterMm : one.id === before.modelId),
  );
  const why = measured?.diameterMm ? 'У патронов одного диаметра крепление бывает разным. ' : '';
  return {
    text: `${why}Какая модель патрона${brand ? ` ${brandTitle(brand)}` : ''}? Напишите её или пришлите фото маркировки.`,
    choices: [...likely.slice(0, MAX_CHOICES).map(modelTitle), NO_MODEL],
    memory,
  };
}

/** A question when the buyer's own words disagree with the model that they named. */
function askAboutMismatch(
  chuck: KnownChuck,
  model: ChuckModelRow,
  known: Memory,
  { brands }: Request,
): Answer | undefined {
  const measured = known.measured ?? {};
  const key = FIT_KEYS.find((one) => measured[one] !== undefined && measured[one] !== chuck[one]);
  const isOtherBrand = brands.length > 0 && !brands.includes(model.brand);
  if (!key && !isOtherBrand) return undefined;
  const mismatch = key
    ? `У ${chuck.title} по справочнику «${FIT_TITLES[key].toLowerCase()}» — ${formatFact(chuck, key)}, а вы указали ${formatFact(measured as FitFacts, key)}.`
    : `В справочнике ${model.model} — это патрон ${brandTitle(model.brand)}.`;
  return {
    text: `${mismatch} Какая модель у вас? Проверьте маркировку или пришлите её фото.`,
    choices: [chuck.title, NO_MODEL],
    memory: { wish: known.wish, asked: 'model' },
  };
}

export interface SettledChuck {
  chuck: KnownChuck;
  ref: ChuckRef;
  memory: Memory;
}

/** The one chuck that the conversation is about, or the question that leads to it. */
export function settleChuck(request: Request, before: Memory, register: Register): SettledChuck | Answer {
  const named = register.models.filter(({ id }) => request.modelIds.includes(id));
  if (named.length > 1) {
    const text = 'Подбираю для одного патрона за раз. С какой модели начнём?';
    return {
      text,
      choices: named.slice(0, MAX_CHOICES).map(modelTitle),
      memory: { wish: before.wish, asked: 'model' },
    };
  }

  const memory = remember(request, before, register);
  const model = register.models.find(({ id }) => id === memory.modelId);
  const measured = memory.measured ?? {};
  const isMeasuring = request.topic === 'model_unknown' || describesMounting(measured);
  if (!model && (!isMeasuring || request.guessIds.length > 0))
    return askForModel(memory, request, before, register);

  const { data: ref } = chuckRef.safeParse({ ...measured, chuckModelId: model?.id });
  if (!ref)
    return {
      text: 'Таких размеров у патронов не бывает. Проверьте число и напишите ещё раз.',
      memory: before,
    };
  const chuck = register.resolve(ref) ?? register.unknown;
  return (model && askAboutMismatch(chuck, model, memory, request)) ?? { chuck, ref, memory };
}

/** Asks for the first size that neither the register nor the buyer has given. */
export function askForBlank({ chuck, ref, memory }: SettledChuck, isFirst: boolean): Answer | undefined {
  const [blank] = blanksOf(chuck);
  if (!blank) return undefined;
  const { text, choices } = MEASURING[blank];
  const opening = chuck.modelId
    ? `В справочнике есть не все размеры ${chuck.title}, поэтому нужен штангенциркуль и снятый кулачок.`
    : 'Подберём по замерам: нужен штангенциркуль и снятый кулачок.';
  return {
    text: isFirst ? `${opening} ${text}` : text,
    choices,
    chuck: ref,
    memory: { ...memory, asked: blank },
  };
}
