import { useState, type ReactNode } from 'react';
import { addToCart } from '@/api/client/cart';
import { useRouteQuery } from '@/api/client/queries';
import { cartRoutes, type CartLineView, type Finding } from '@/api/contract/cart';
import { Button, Notice, Row } from '@/components/ui';

function fixLabel({ kind, fix }: Finding): string {
  if (kind === 'missing') return 'Добавить';
  return fix.length > 1 ? 'Заменить' : 'Убрать';
}

/** Points out an incomplete or wrong set. It adds nothing and blocks nothing by itself. */
export function SetCheck({ lines }: { lines: CartLineView[] }): ReactNode {
  const body = { lines: lines.map(({ productId, qty, chuck }) => ({ productId, qty, chuck })) };
  // The last findings stay while new ones load, or the lines below would jump under the thumb.
  const check = useRouteQuery(
    cartRoutes.checkSet,
    { body },
    { enabled: lines.length > 0, keepPrevious: true },
  );
  const findings = (lines.length > 0 && check.data?.items) || [];
  const [dismissed, setDismissed] = useState<string[]>([]);
  return findings
    .filter(({ id }) => !dismissed.includes(id))
    .map((finding) => (
      <Notice
        key={finding.id}
        tone={finding.kind === 'missing' ? 'warning' : 'danger'}
        message={finding.message}
      >
        <Row gap="lg" wrap>
          {finding.fix.length > 0 && (
            <Button
              variant="secondary"
              label={fixLabel(finding)}
              disabled={check.isPlaceholderData}
              onPress={() => addToCart(finding.fix)}
            />
          )}
          <Button
            variant="link"
            label={finding.kind === 'missing' ? 'У меня есть' : 'Оставить'}
            onPress={() => setDismissed([...dismissed, finding.id])}
          />
        </Row>
      </Notice>
    ));
}
