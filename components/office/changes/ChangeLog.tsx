import { useState, type ReactNode } from 'react';
import { useChanges } from '@/api/client/office-catalog';
import { Button, List, QueryState, Section, Stack, Text } from '@/components/ui';
import { formatMoment } from '@/utils/moscow-time';

const PAGE = 20;
const MAX_SHOWN = 1000;

/** Who changed what and when: of one subject, or of all. */
export function ChangeLog({ subject }: { subject?: string }): ReactNode {
  const [limit, setLimit] = useState(PAGE);
  return (
    <Section title="Изменения">
      <QueryState query={useChanges({ subject, limit })}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="muted">Менеджеры пока ничего не меняли.</Text>
          ) : (
            <>
              <List>
                {items.map(({ id, about, summary, manager, at }) => (
                  <Stack key={id} padding="md" gap="none">
                    <Text variant="small">{about && !subject ? `${about}. ${summary}` : summary}</Text>
                    <Text variant="caption" color="muted">
                      {formatMoment(at)}, {manager}
                    </Text>
                  </Stack>
                ))}
              </List>
              {items.length === limit && limit < MAX_SHOWN && (
                <Button
                  variant="secondary"
                  label="Более ранние"
                  onPress={() => setLimit(Math.min(MAX_SHOWN, limit * 3))}
                />
              )}
            </>
          )
        }
      </QueryState>
    </Section>
  );
}
