import sharp from 'sharp';
import type { Font } from './lettering';
import type { Random } from './random';

const [WIDTH, HEIGHT] = [2048, 1536];

export const STICKERS = [
  'DANGER\nCheck the cylinder pressure\nbefore starting the lathe',
  'WARNING\nKeep the door closed\nwhile the spindle turns',
  'CAUTION\nGrease the chuck daily\nMAX 4500 rpm',
  '16K20',
];

/** Panels, guides and swarf, out of focus. */
function drawEnclosure(random: Random): Promise<Buffer> {
  const grey = (): string => `hsl(210,6%,${random.whole(10, 85)}%)`;
  const place = (): string => `${random.whole(-200, WIDTH)} ${random.whole(-200, HEIGHT)}`;
  const step = (): string => `${random.whole(-40, 40)} ${random.whole(-40, 40)}`;
  const panels = Array.from({ length: 40 }, () => {
    const [wide, tall] = [random.whole(20, 700), random.whole(10, 600)];
    return `<path d="M${place()}h${wide}v${tall}h-${wide}z" fill="${grey()}" transform="rotate(${random.pick([3, -20])})"/>`;
  });
  const swarf = Array.from(
    { length: 150 },
    () =>
      `<path d="M${place()}q${step()} ${step()}t${step()}" fill="none" stroke="${grey()}" stroke-width="4"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${grey()}"/>${panels.join('')}${swarf.join('')}</svg>`;
  return sharp(Buffer.from(svg)).blur(2).png({ compressionLevel: 1 }).toBuffer();
}

/** A phone's photo from the lathe's door: a cut-out chuck amid clutter, with a sticker in a corner. */
export async function putInLathe(
  chuck: Buffer,
  sticker: string,
  font: Font,
  random: Random,
): Promise<Buffer> {
  const { width, height } = await sharp(chuck).metadata();
  const label = await sharp({
    text: { text: sticker, font: `${font.name} 32`, fontfile: font.file, dpi: 72 },
  })
    .extend(20)
    .png()
    .toBuffer();
  const nearMiddle = (room: number): number => Math.round(room * random.between(0.35, 0.65));
  return sharp(await drawEnclosure(random))
    .composite([
      { input: label, gravity: random.pick(['northwest', 'northeast', 'southwest', 'southeast']) },
      { input: chuck, left: nearMiddle(WIDTH - width), top: nearMiddle(HEIGHT - height) },
    ])
    .jpeg({ quality: 80 })
    .toBuffer();
}
