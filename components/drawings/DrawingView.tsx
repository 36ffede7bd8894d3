import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import {
  LABEL_SIZE,
  labelTransform,
  STROKES,
  viewBox,
  type Drawing,
  type Palette,
} from '@/utils/drawings/shapes';
import { fonts, useColors } from '../ui';

const MAX_ZOOM = 1.35;

interface Props {
  drawing: Drawing;
  /** What it shows. A drawing without one is decoration. */
  label?: string;
  /** Fits it into a square of this side. Otherwise it takes the width that there is. */
  side?: number;
}

export function DrawingView({ drawing, label, side }: Props): ReactNode {
  const { text, muted, sunken, surface, marked } = useColors();
  const palette: Palette = {
    outline: text,
    thin: text,
    label: text,
    hidden: muted,
    axis: muted,
    hatch: muted,
    dimension: muted,
    arrow: muted,
    metal: sunken,
    paper: surface,
    marked,
  };
  const { width, height } = drawing.box;
  const frame = side
    ? { width: side, height: side }
    : ({
        width: '100%',
        maxWidth: width * MAX_ZOOM,
        aspectRatio: width / height,
        alignSelf: 'center',
      } as const);
  return (
    <View
      style={frame}
      {...(label ? { role: 'img', 'aria-label': label, accessible: true } : { 'aria-hidden': true })}
    >
      <Svg width="100%" height="100%" viewBox={viewBox(drawing)}>
        {drawing.shapes.map((shape, index) =>
          shape.kind === 'label' ? (
            <SvgText
              key={index}
              transform={labelTransform(shape)}
              fontFamily={fonts.regular}
              fontSize={LABEL_SIZE}
              textAnchor="middle"
              fill={palette.label}
            >
              {shape.text}
            </SvgText>
          ) : (
            <Path
              key={index}
              d={shape.d}
              fill={shape.fill ? palette[shape.fill] : 'none'}
              stroke={shape.stroke && palette[shape.stroke]}
              strokeWidth={shape.stroke && STROKES[shape.stroke].width}
              strokeDasharray={shape.stroke && STROKES[shape.stroke].dashes}
              strokeLinejoin="round"
            />
          ),
        )}
      </Svg>
    </View>
  );
}
