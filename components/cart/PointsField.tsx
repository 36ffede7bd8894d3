import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Card, Section, size, TextField, useColors } from '@/components/ui';
import { formatPoints, MAX_POINTS_PERCENT } from '@/utils/points';

interface Props {
  points: number;
  balance: number;
  max: number;
  onChange(points: number): void;
}

export function PointsField({ points, balance, max, onChange }: Props): ReactNode {
  const { accent, border } = useColors();
  const limit = `. Списать можно до ${max}: это ${MAX_POINTS_PERCENT}% стоимости товаров`;
  return (
    <Section title="Баллы">
      <Card>
        <TextField
          label="Списать баллов"
          hint={`На счёте ${formatPoints(balance)}${max < balance ? limit : ''}`}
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
