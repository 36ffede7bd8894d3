import { router, usePathname } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Row, Screen, size, space, Text, Touchable, useColors } from '../ui';

const SECTIONS = {
  '/office': 'Заказы',
  '/office/chats': 'Чаты',
  '/office/products': 'Товары',
  '/office/price-list': 'Прайс-лист',
  '/office/register': 'Патроны',
  '/office/scans': 'Снимки',
  '/office/delivery': 'Склад и коробки',
  '/office/settings': 'Настройки',
  '/office/changes': 'Журнал',
};

function Sections(): ReactNode {
  const { accent, chrome } = useColors();
  const here = usePathname();
  return (
    <Row wrap gap="none" role="navigation" aria-label="Разделы кабинета">
      {Object.entries(SECTIONS).map(([path, title]) => (
        <Touchable
          key={path}
          role="link"
          aria-current={path === here && 'page'}
          onPress={() => router.replace(path)}
          style={{
            justifyContent: 'center',
            paddingHorizontal: space.md,
            borderBottomWidth: 3 * size.line,
            borderColor: path === here ? accent : chrome,
          }}
        >
          <Text variant="smallStrong" color={path === here ? 'onChrome' : 'onChromeMuted'}>
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/** A section's own page, with the way to the others. */
export function OfficeScreen(props: Omit<ComponentProps<typeof Screen>, 'banner' | 'wide'>): ReactNode {
  return <Screen wide banner={<Sections />} {...props} />;
}
