import type { ReactNode } from 'react';
import { MountingDrawing } from '@/components/drawings/MountingDrawing';
import { Button, Card, Facts } from '@/components/ui';
import type { ChuckRef } from '@/utils/fit/chuck';
import { FIT_KEYS, FIT_TITLES, formatFact, type FitFacts, type FitKey } from '@/utils/fit/mounting';

interface Props {
  options: FitFacts[];
  /** The facts to show beside each drawing. */
  keys: readonly FitKey[];
  onChoose(measured: ChuckRef): void;
}

/** Complete mountings, as drawings for the buyer to compare with a jaw in hand. */
export function MountingOptions({ options, keys, onChoose }: Props): ReactNode {
  return options.map((option) => (
    <Card key={FIT_KEYS.map((key) => option[key]).join()}>
      <MountingDrawing mounting={option} />
      <Facts items={keys.map((key) => ({ label: FIT_TITLES[key], value: formatFact(option, key) }))} />
      <Button variant="secondary" label="У меня такое" onPress={() => onChoose(option as ChuckRef)} />
    </Card>
  ));
}
