import { useState, type ReactNode } from 'react';
import type { AttachedPhoto } from '@/api/client/chat-draft';
import type { ChuckFacts } from '@/api/contract/chucks';
import { Button, Chip, Notice, Row, Section } from '@/components/ui';
import type { ChuckRef } from '@/utils/fit/chuck';
import { FIT_KEYS, FIT_TITLES, formatFact, type FitKey } from '@/utils/fit/mounting';
import { askAboutChuck } from './ModelList';
import { MountingOptions } from './MountingOptions';

const FEW_OPTIONS = 3;

/** Asks only what tells the possible mountings apart, and shows their drawings once few are left. */
export function BlankQuestions({
  facts,
  photo,
  onMeasured,
}: {
  facts: ChuckFacts;
  photo?: AttachedPhoto;
  onMeasured(measured: ChuckRef): void;
}): ReactNode {
  const [answers, setAnswers] = useState<Partial<Record<FitKey, string>>>({});
  const agreeing = (except?: FitKey): ChuckFacts['options'] =>
    facts.options.filter((option) =>
      FIT_KEYS.every((key) => key === except || [undefined, formatFact(option, key)].includes(answers[key])),
    );
  const left = agreeing();
  return (
    <>
      <Notice
        tone="warning"
        title="Нужны размеры крепления"
        message="У этой модели нам известно не всё. Снимите кулачок и сравните его с вариантами."
      />
      {facts.options.length > FEW_OPTIONS &&
        facts.ask.map((key) => {
          const values = [...new Set(agreeing(key).map((option) => formatFact(option, key)))];
          return (
            (values.length > 1 || answers[key]) && (
              <Section key={key} title={FIT_TITLES[key]}>
                <Row wrap>
                  {values.map((value) => (
                    <Chip
                      key={value}
                      label={value}
                      selected={answers[key] === value}
                      onPress={() =>
                        setAnswers({ ...answers, [key]: answers[key] === value ? undefined : value })
                      }
                    />
                  ))}
                </Row>
              </Section>
            )
          );
        })}
      {left.length <= FEW_OPTIONS && (
        <MountingOptions options={left} keys={facts.ask} onChoose={onMeasured} />
      )}
      <Button
        variant="link"
        label="Ничего не совпало: спросить менеджера"
        onPress={() => askAboutChuck(facts.title, photo)}
      />
    </>
  );
}
