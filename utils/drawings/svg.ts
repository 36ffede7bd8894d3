import { LABEL_SIZE, labelTransform, STROKES, viewBox } from './shapes';
import type { Drawing, Palette, Shape } from './shapes';

const PRINT: Palette = {
  outline: '#000000',
  thin: '#000000',
  hidden: '#444444',
  axis: '#444444',
  hatch: '#555555',
  dimension: '#000000',
  arrow: '#000000',
  label: '#000000',
  metal: '#F0F0F0',
  marked: '#D2D2D2',
  paper: '#FFFFFF',
};

function element(shape: Shape): string {
  if (shape.kind === 'label') {
    const text = shape.text.replace(/[<>&]/g, (sign) => `&#${sign.charCodeAt(0)};`);
    const font = `font-size="${LABEL_SIZE}" text-anchor="middle" fill="${PRINT.label}"`;
    return `<text transform="${labelTransform(shape)}" ${font}>${text}</text>`;
  }
  const fill = `fill="${shape.fill ? PRINT[shape.fill] : 'none'}"`;
  if (!shape.stroke) return `<path d="${shape.d}" ${fill}/>`;
  const { width, dashes = 'none' } = STROKES[shape.stroke];
  const pen = `stroke="${PRINT[shape.stroke]}" stroke-width="${width}" stroke-dasharray="${dashes}"`;
  return `<path d="${shape.d}" ${fill} ${pen} stroke-linejoin="round"/>`;
}

/** The drawing in black and white, for print. */
export function drawingToSvg(drawing: Drawing): string {
  const frame = `viewBox="${viewBox(drawing)}" width="${drawing.box.width}" height="${drawing.box.height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${drawing.shapes.map(element).join('')}</svg>`;
}
