import { SURE_CONFIDENCE } from '@/api/contract/plates';

export interface Label {
  expect: string;
  brand: string;
  model: string;
  marking: string;
}

export interface Named {
  brand: string | null;
  model: string | null;
  confidence: number;
}

/** Counts right and wrong answers, in all and for each layout and technique of marking. */
export function tallyAnswers(labels: Label[], answers: Named[]) {
  const results = labels.map((label, at) => {
    const { brand, model, confidence } = answers[at]!;
    const isSure = confidence >= SURE_CONFIDENCE;
    const isRight = isSure && label.expect === 'match' && brand === label.brand && model === label.model;
    return { ...label, isSure, isRight };
  });
  const listed = results.filter(({ expect }) => expect === 'match');
  const score = (some: typeof results) => ({
    right: some.filter(({ isRight }) => isRight).length,
    of: some.length,
  });
  const kinds = [...new Set(listed.flatMap(({ marking }) => marking.split('-')))].sort();
  return {
    ...score(listed),
    sureAndWrong: results.filter(({ isSure, isRight }) => isSure && !isRight).length,
    byKind: kinds.map((kind) => ({ kind, ...score(listed.filter(({ marking }) => marking.includes(kind))) })),
  };
}
