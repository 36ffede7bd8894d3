import sharp from 'sharp';
import { blank, boxBlur, valueAt, type Picture } from '@/api/server/plates/ocr/picture';
import { packagePath } from '@/api/server/platform/package-path';

export interface Font {
  name: string;
  file: string;
}

const font = (name: string, file: string): Font => ({ name, file: packagePath('node_modules', file) });

/** The reader is tuned on one set and reported on the other. All come from npm packages. */
export const FONTS = {
  tuning: [
    font('DejaVu Sans', 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
    font('DejaVu Sans Bold Semi-Condensed', 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
    font('DejaVu Sans Mono', 'dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf'),
    font('Liberation Sans Bold', 'pdfjs-dist/standard_fonts/LiberationSans-Bold.ttf'),
    font('Liberation Sans Italic', 'pdfjs-dist/standard_fonts/LiberationSans-Italic.ttf'),
  ],
  report: [
    font('Inter Medium', '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
    font('Inter Bold', '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
    font('Roboto', 'pdfmake/fonts/Roboto/Roboto-Regular.ttf'),
    font('Roboto Medium Italic', 'pdfmake/fonts/Roboto/Roboto-MediumItalic.ttf'),
  ],
};

/** A line of text as ink from 0 to 1, `size` pixels to the em. */
export async function typeset(text: string, { name, file }: Font, size: number): Promise<Picture> {
  const markup = `<span letter_spacing="${Math.round(size * 50)}">${text}</span>`;
  const { data, info } = await sharp({
    text: { text: markup, font: `${name} ${size}`, fontfile: file, dpi: 72 },
  })
    .extend(4)
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: Float32Array.from(data, (value) => value / 255), width: info.width, height: info.height };
}

/** The same line as a dot-peen marker strikes it. */
export function peen(line: Picture, pitch: number): Picture {
  const cover = boxBlur(line, Math.max(1, Math.round(pitch / 4)));
  const dots = blank(line.width, line.height);
  const centreOf = (at: number): number => (Math.floor(at / pitch) + 0.5) * pitch;
  for (let at = 0; at < dots.data.length; at++) {
    const [x, y] = [at % line.width, Math.floor(at / line.width)];
    if (valueAt(cover, centreOf(x), centreOf(y)) < 0.36) continue;
    dots.data[at] = Math.max(
      0,
      Math.min(1, 0.42 * pitch + 0.5 - Math.hypot(x - centreOf(x), y - centreOf(y))),
    );
  }
  return dots;
}

/** Where a line's middle lies, in polar terms from the face's centre. Angle 0 is straight up. */
export interface Place {
  radius: number;
  angle: number;
  /** `outward` bends around the centre with its tops outward, `inward` with its feet outward. */
  bend: 'none' | 'outward' | 'inward';
}

/** Lays a line onto a square layer of ink. */
export function imprint(ink: Picture, line: Picture, { radius, angle, bend }: Place): void {
  const centre = ink.width / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const reach = line.width / 2 + line.height;
  const around = (middle: number): number[] =>
    [middle - reach, middle + reach].map((edge) => Math.max(0, Math.min(ink.width, Math.round(edge))));
  const [left = 0, right = 0] = around(centre + radius * sin);
  const [top = 0, bottom = 0] = around(centre - radius * cos);
  const flip = bend === 'inward' ? -1 : 1;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const across = (x - centre) * cos + (y - centre) * sin;
      const up = (x - centre) * sin - (y - centre) * cos;
      const along = bend === 'none' ? across : radius * Math.atan2(across, up);
      const below = radius - (bend === 'none' ? up : Math.hypot(across, up));
      if (Math.abs(along) > line.width / 2 || Math.abs(below) > line.height / 2) continue;
      ink.data[y * ink.width + x]! += valueAt(
        line,
        line.width / 2 + flip * along,
        line.height / 2 + flip * below,
      );
    }
  }
}
