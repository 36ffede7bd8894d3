import { useColorScheme, useWindowDimensions } from 'react-native';

const ON_CHROME = {
  onChrome: '#F3F5F7',
  onChromeMuted: '#B4BCC5',
  chromeLine: '#454D57',
  onAccent: '#171B1F',
};

const light = {
  ...ON_CHROME,
  background: '#EDEFF1',
  surface: '#FFFFFF',
  sunken: '#E2E5E9',
  chrome: '#22272D',
  border: '#CDD2D8',
  text: '#171B1F',
  muted: '#515A64',
  accent: '#FF7A1A',
  accentText: '#A84400',
  success: '#17663A',
  warning: '#7A5200',
  danger: '#B3261E',
  marked: '#FFD3B3',
  scrim: '#000000A0',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  background: '#14171A',
  surface: '#1E2226',
  sunken: '#292E34',
  chrome: '#0E1012',
  border: '#363C44',
  text: '#ECEFF2',
  muted: '#A5AEB8',
  accent: '#FF8A33',
  accentText: '#FFA35C',
  success: '#6FD39A',
  warning: '#F0C050',
  danger: '#FF8F87',
  marked: '#6B4528',
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const size = {
  radius: 4,
  line: 1,
  target: 48,
  icon: 22,
  smallIcon: 16,
  column: 720,
  page: 1200,
  side: 280,
};

export const fonts = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? dark : light;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= 900;
}
