import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Card, Section, size, TextField, useColors } from '@/components/ui';

interface Props {
  points: number;
  max: number;
  onChange(points: number): void;
}

export function PointsField({ points, max, onChange }: Props): ReactNode {
  const { accent, border } = useColors();
  return (
    <Section title="Баллы">
      <Card>
        <TextField
          label="Списать баллов"
          hint={`Не больше ${max}: баллами можно оплатить до 30% товаров`}
          inputMode="numeric"
          value={String(points)}
          onChangeText={(typed) => onChange(Math.min(max, Number(typed.replace(/\D/g, ''))))}
        />
        <Slider
          aria-label="Баллы"
          aria-valuenow={points}
          aria-valuemax={max}
          step={1}
          value={points}
          maximumValue={max}
          onValueChange={onChange}
          thumbTintColor={accent}
          minimumTrackTintColor={accent}
          maximumTrackTintColor={border}
          style={{ height: size.target }}
        />
      </Card>
    </Section>
  );
}
