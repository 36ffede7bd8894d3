/** A Russian number as `+79123456789`, however it was typed. Null when it is no such number. */
export function parsePhone(typed: string): string | null {
  const withoutExtension = typed.replace(/[,;(]?\s*(доб|вн|ext|#)[а-яa-z.\s]*\d+\)?\s*$/i, '');
  const bare = withoutExtension.replace(/^\s*тел[а-я.:]*/i, '').replace(/[\s().\p{Pd}−]/gu, '');
  const national = /^(?:\+7|007|7|8)?([3489]\d{9})$/.exec(bare)?.[1];
  return national ? `+7${national}` : null;
}

/** «+7 912 345-67-89», from what `parsePhone` gives. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7\u00a0$1\u00a0$2-$3-$4');
}
