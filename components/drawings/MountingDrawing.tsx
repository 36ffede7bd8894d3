import type { ReactNode } from 'react';
import { drawMounting, type MountingPart } from '@/utils/drawings/mounting';
import { mountingSizes } from '@/utils/drawings/product';
import type { Mounting } from '@/utils/fit/mounting';
import { DrawingView } from './DrawingView';

/** A jaw's underside. A blank of the mounting shows as a question mark. */
export function MountingDrawing({
  mounting,
  highlight,
}: {
  mounting: Partial<Mounting>;
  highlight?: MountingPart;
}): ReactNode {
  return (
    <DrawingView
      drawing={drawMounting(mountingSizes(mounting), { marked: highlight })}
      label="Крепление кулачка: зубчатка, паз, винты и расстояние между ними"
    />
  );
}
