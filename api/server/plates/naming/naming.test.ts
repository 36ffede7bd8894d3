import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readShippedRegister } from '../../fitment/register';
import { answer } from './answer';
import { createLexicon } from './lexicon';
import { judge } from './scoring';
import { sightingsOf } from './sightings';

const register = await readShippedRegister();
const lexicon = createLexicon(register);

function nameFrom(texts) {
  const sightings = texts.flatMap((text) =>
    sightingsOf({ clarity: 1, guesses: [{ text, share: 1 }] }, lexicon),
  );
  return answer({ sightings, text: texts }, judge(sightings, lexicon), lexicon);
}

/** The answer when three cuts of each line agree. Lines are parted by `|`. */
const name = (marking) => nameFrom(marking.split('|').flatMap((line) => [line, line, line]));

test.each([
  ['KITAGAWA|MOPELB-208A6|S/N 210455', 'Kitagawa B-208'],
  ['TF3B-08|23817|FMAX 34 KN', 'Tonfou TF3B-8'],
  ['TONFOU|TF2B|08|1|2', 'Tonfou TF2B-08'],
  ['AUTO|STRONG|SC-7|315', 'AutoStrong SC-7'],
  ['AUTO STRONG|SC-07', 'AutoStrong SC-7'],
  ['HOWA|H01MAG', 'Howa H01MA6'],
  ['CEN-208|190233', 'AutoStrong N-208'],
  ['R TA NC PLUS 2|215-66|MAX 5000 MIN-1', 'Schunk ROTA NC plus 2 215-66'],
  ['TANCF|PLUS2|ID 0854120 215-66', 'Schunk ROTA NCF plus 2 215-66'],
  ['SCHUNK|RCTA-SPLUS 2.0|200-52', 'Schunk ROTA-S plus 2.0 200-52'],
  ['ROTA NCO 0856020|0210|MAX 95 KN', 'Schunk ROTA NCO 210'],
  ['TONFOU|TF38 18', 'Tonfou TF3B-18'],
  ['HOWA|H3KTL2', 'Howa H3KT12'],
  ['KITAGAWA|8-Z08AB', 'Kitagawa B-208'],
  ['CCCP|7100-0009N|FOCT 2675-80', 'GOST 7100-0009'],
])('«%s» is %s', (marking, chuck) => {
  const { brand, model, confidence } = name(marking);
  expect(`${brand} ${model}`).toBe(chuck);
  expect(confidence).toBeGreaterThanOrEqual(0.6);
});

test.each([
  ['a name that two brands share', 'SC-7|MAX 3500 RPM'],
  ['the same, in a spelling that only one of them lists', 'SC-07|MAX 3500 RPM'],
  ["another brand's name", 'SAMCHULLY|B-208'],
  ['two models', 'KITAGAWA|B-208|B-210'],
  ['a longer, unlisted name', 'BISON|2405-200 53K'],
  ['a name that is cut short', 'BISON|2405-200-'],
  ['a series with an unlisted size', 'SCHUNK|ROTA NCO 260|210'],
  ['a size that is a rating', 'SCHUNK|ROTA NCO|MAX 210 KN'],
  ['an older series', 'SCHUNK|ROTA NC PLUS|215-66|2'],
  ['a serial number', 'KITAGAWA|S/N 10|MAX 4000 RPM'],
  ['a bare short code', 'N-10'],
  ['a bearing', 'N 208|MADE IN JAPAN'],
  ['a number that looks like a name', 'KITAGAWA|8208|MAX 4000 RPM'],
  ['a letter that may be either of two digits', 'KITAGAWA|B-20B'],
  ['a boring ring', 'BORING RING|B-208'],
  ['a cylinder', 'KITAGAWA|ROTARY CYLINDER|B-208'],
])('%s is not sure', (_what, marking) => {
  expect(name(marking).chuckModelId).toBeNull();
});

test('cuts that disagree on a digit give both models to choose from', () => {
  const { chuckModelId, candidates } = nameFrom(['CCCP', ...Array(4).fill('7100-0017'), '7100-0011']);
  expect(chuckModelId).toBeNull();
  expect(candidates.slice(0, 2).map(({ model }) => model)).toEqual(['7100-0017', '7100-0011']);
});

test('misreadings that scatter leave a name sure, and those that agree do not', () => {
  const amid = (misread) => nameFrom(['ROHM', ...Array(8).fill('KFD 160'), ...misread]).chuckModelId;
  expect(amid(['KFD 166', 'KFD 180', 'KFD 760'])).not.toBeNull();
  expect(amid(['KFD 166', 'KFD 166', 'KFD 166'])).toBeNull();
});

test('a stray dash in one cut does not make a chuck of a bearing’s code', () => {
  expect(nameFrom([...Array(5).fill('N 212'), 'N-212']).chuckModelId).toBeNull();
});

test('an unlisted GOST code comes back as read', () => {
  expect(name('7200-0203|1984')).toMatchObject({ brand: 'GOST', model: '7200-0203', chuckModelId: null });
});

test('every entry is named by its own brand and model', () => {
  const missed = register.filter(
    ({ id, brand, model }) => name(`${brand}|${model}`.toUpperCase()).chuckModelId !== id,
  );
  expect(missed.map(({ model }) => model)).toEqual([]);
});

test('a model with its last digit changed is never taken for the original', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...register),
      fc.integer({ min: 1, max: 9 }),
      ({ id, brand, model }, shift) => {
        const changed = model.replace(/\d(?=\D*$)/, (digit) => String((Number(digit) + shift) % 10));
        expect(name(`${brand}|${changed}`.toUpperCase()).chuckModelId).not.toBe(id);
      },
    ),
  );
});
