import { keyOf } from '@/utils/chuck-names-spelling';
import { holdsWord } from './likeness';

/** Long words may have a letter wrong. Short ones are matched exactly. */
function namesOneOf(longWords: string[], shortWords: RegExp): (text: string) => boolean {
  const keys = longWords.map(keyOf);
  return (text) => {
    const line = keyOf(text);
    return shortWords.test(text) || keys.some((key) => holdsWord(line, key));
  };
}

const namesMachinePart = namesOneOf(['CYLINDER'], /\b(MOTOR|LATHE(?! ?CHUCK))\b|[56]0 ?HZ\b/);

/** These may bear a chuck's own model, or a code just like one. */
const namesLoosePart = namesOneOf(
  ['BEARING', 'BORING', 'FORMING', 'SOFTJAW', 'HARDJAW', 'TOPJAW'],
  /\b(RING|T-?NUTS?)\b|^(JAWS? )?FOR /,
);

/** A warning's heading, or a word that only a sentence has. The recogniser often runs words together. */
const PROSE = /DANGE|WARNIN|CAUTIO|NOTICE|CHECK|BEFORE|WHILE|DO ?NOT|\b(THE|AND)\b/;

export const namesOtherThing = (text: string): boolean => namesMachinePart(text) || namesLoosePart(text);

/** Whether a block of lines is a sticker or a caption, which speaks of cylinders and lathes without being on one. */
export function readsAsNotice(lines: string[]): boolean {
  return lines.some((line) => PROSE.test(line)) && !lines.some(namesLoosePart);
}
