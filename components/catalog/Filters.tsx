import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { facetRoutes, type Facet } from '@/api/contract/facets';
import { MATERIAL_TITLES, SUBTYPE_TITLES, TYPE_TITLES } from '@/api/contract/product-titles';
import type { ProductFilters } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import { formatMm } from '@/utils/format';
import { Chip, QueryState, Row, Section, Stack } from '../ui';

const from =
  (titles: Record<string, string>) =>
  (value: string): string =>
    titles[value] ?? value;

/** In the order shown. A filter with `onlyFor` belongs to those kinds of accessory. */
const GROUPS: Record<Facet, { title: string; labelOf(value: string): string; onlyFor?: string[] }> = {
  inStock: { title: 'Наличие', labelOf: () => 'В наличии' },
  type: { title: 'Тип', labelOf: from(TYPE_TITLES) },
  thread: { title: 'Резьба', labelOf: String, onlyFor: ['tnut', 'screw'] },
  lengthMm: { title: 'Длина', labelOf: (value) => formatMm(Number(value)), onlyFor: ['screw'] },
  tongueMm: { title: 'Ширина шипа', labelOf: (value) => formatMm(Number(value)), onlyFor: ['tnut'] },
  pinMm: {
    title: 'Диаметр пальца',
    labelOf: (value) => formatMm(Number(value)),
    onlyFor: ['boring_fixture'],
  },
  chuckInch: { title: 'Размер патрона', labelOf: (value) => `${value}″` },
  pitch: { title: 'Угол зубчатки', labelOf: String },
  subtype: { title: 'Исполнение', labelOf: from(SUBTYPE_TITLES) },
  material: { title: 'Материал', labelOf: from(MATERIAL_TITLES) },
};
const FACETS = Object.keys(GROUPS) as Facet[];

function toggle(facet: Facet, value: string | undefined): void {
  // One kind's own filters would leave nothing of another kind.
  const outdated = facet === 'type' ? FACETS.filter((one) => GROUPS[one].onlyFor) : [];
  router.setParams({ ...Object.fromEntries(outdated.map((one) => [one, undefined])), [facet]: value });
}

/** The filters that are on. A tap takes one off. */
export function ActiveFilters({ filters }: { filters: ProductFilters }): ReactNode {
  return FACETS.filter((facet) => filters[facet]).map((facet) => (
    <Chip
      key={facet}
      selected
      label={GROUPS[facet].labelOf(String(filters[facet]))}
      onPress={() => toggle(facet, undefined)}
    />
  ));
}

export function Filters({ filters, chuck }: { filters: ProductFilters; chuck: ChuckRef | null }): ReactNode {
  const counts = useRouteQuery(
    facetRoutes.countProducts,
    { query: { ...filters, ...chuck } },
    { keepPrevious: true, offline: true },
  );
  const shown = FACETS.filter((facet) => GROUPS[facet].onlyFor?.includes(filters.type ?? '') ?? true);
  return (
    <QueryState query={counts}>
      {(facets) => (
        <Stack gap="lg">
          {shown
            .filter((facet) => facets[facet].length > 0)
            .map((facet) => (
              <Section key={facet} title={GROUPS[facet].title}>
                <Row wrap>
                  {facets[facet].map(({ value, count }) => {
                    const isOn = String(filters[facet]) === value;
                    return (
                      <Chip
                        key={value}
                        label={GROUPS[facet].labelOf(value)}
                        count={count}
                        selected={isOn}
                        onPress={() => toggle(facet, isOn ? undefined : value)}
                      />
                    );
                  })}
                </Row>
              </Section>
            ))}
        </Stack>
      )}
    </QueryState>
  );
}
