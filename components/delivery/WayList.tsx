import type { ReactNode } from 'react';
import { deliveryTitle, METHOD_TITLES, type Quote, type QuoteOption } from '@/api/contract/delivery';
import { formatMoney } from '@/utils/money';
import { formatDayAndMonth, type Day } from '@/utils/moscow-time';
import { formatPacking } from '@/utils/packing';
import { Badge, Icon, List, Row, size, Stack, Text, Touchable, useColors } from '../ui';
import { isSameWay, type Way } from './selection';

/** «14–18 января», or «29 января – 2 февраля». */
export function formatArrival({ earliestDay, latestDay }: { earliestDay: Day; latestDay: Day }): string {
  if (earliestDay === latestDay) return formatDayAndMonth(latestDay);
  const isOneMonth = earliestDay.slice(0, 7) === latestDay.slice(0, 7);
  const from = isOneMonth ? `${Number(earliestDay.slice(8))}–` : `${formatDayAndMonth(earliestDay)} – `;
  return from + formatDayAndMonth(latestDay);
}

interface RowProps {
  title: string;
  detail: string;
  price?: string;
  marks?: Pick<QuoteOption, 'cheapest' | 'fastest'>;
  checked?: boolean;
  /** Absent for a way that cannot be chosen. */
  onPress?(): void;
}

export function WayRow({ title, detail, price, marks, checked = false, onPress }: RowProps): ReactNode {
  const { text, muted, surface } = useColors();
  const ring = { width: size.icon, height: size.icon, borderRadius: size.icon, borderWidth: 2 * size.line };
  const content = (
    <Row padding="md" gap="md" align="flex-start">
      {onPress ? (
        <Stack
          align="center"
          justify="center"
          style={[ring, { borderColor: checked ? text : muted, backgroundColor: checked ? text : surface }]}
        >
          {checked && <Icon name="check" color="surface" small />}
        </Stack>
      ) : (
        <Icon name="danger" color="muted" />
      )}
      <Stack gap="xs" grow>
        <Row align="flex-start">
          <Text variant={onPress ? 'strong' : 'body'} color={onPress ? 'text' : 'muted'} grow>
            {title}
          </Text>
          {!!price && (
            <Text variant="strong" style={{ flexShrink: 0 }}>
              {price}
            </Text>
          )}
        </Row>
        <Text variant="small" color="muted">
          {detail}
        </Text>
        {(marks?.cheapest || marks?.fastest) && (
          <Row wrap>
            {marks.cheapest && <Badge tone="success" icon="points" label="Дешевле всех" />}
            {marks.fastest && <Badge tone="success" icon="clock" label="Быстрее всех" />}
          </Row>
        )}
      </Stack>
    </Row>
  );
  return onPress ? (
    <Touchable role="radio" aria-checked={checked} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

export function WayList({
  quote,
  way,
  onChange,
}: {
  quote: Quote;
  way: Way | null;
  onChange(way: Way): void;
}): ReactNode {
  const choosable = ({ method, mode }: Way): Pick<RowProps, 'title' | 'checked' | 'onPress'> => ({
    title: deliveryTitle(method, mode),
    checked: isSameWay(way, { method, mode }),
    onPress: () => onChange({ method, mode }),
  });
  const refusing = quote.unavailable.filter(({ kind }) => kind === 'refused');
  const gaps = quote.gaps.filter((gap) => !refusing.some(({ method }) => method === gap.method));
  return (
    <Stack role="radiogroup" aria-label="Перевозчик">
      <List>
        {quote.options.map(
          ({ method, mode, packing, ...option }) =>
            method !== 'pickup' &&
            mode &&
            packing && (
              <WayRow
                key={method + mode}
                {...choosable({ method, mode })}
                price={formatMoney(option.priceKopecks)}
                detail={`${formatArrival(option)} · ${formatPacking(packing)}`}
                marks={option}
              />
            ),
        )}
        {gaps.map(({ method, mode, kind, reason }) =>
          kind === 'refused' ? (
            <WayRow key={method + mode} title={deliveryTitle(method, mode)} detail={reason} />
          ) : (
            <WayRow
              key={method + mode}
              {...choosable({ method, mode })}
              detail={
                kind === 'pending'
                  ? `${reason}…`
                  : `${reason}. Стоимость укажет менеджер, счёт придёт после этого.`
              }
            />
          ),
        )}
        {refusing.map(({ method, reason }) => (
          <WayRow key={method} title={METHOD_TITLES[method]} detail={reason} />
        ))}
      </List>
    </Stack>
  );
}
