import { COLORS, type Colors, type Gradient, GRADIENTS } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADII = { header: 26, card: 20, button: 16, input: 14, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: extraBold, fontSize: 36, letterSpacing: -1 },
  title: { fontFamily: extraBold, fontSize: 28, letterSpacing: -0.7 },
  compactTitle: { fontFamily: extraBold, fontSize: 20, letterSpacing: -0.4 },
  section: { fontFamily: bold, fontSize: 17, letterSpacing: -0.2 },
  button: { fontFamily: bold, fontSize: 15 },
  row: { fontFamily: semiBold, fontSize: 15 },
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 13 },
  caption: { fontFamily: regular, fontSize: 13 },
  badge: { fontFamily: bold, fontSize: 12 },
  overline: { fontFamily: bold, fontSize: 12, letterSpacing: 0.7, textTransform: 'uppercase' },
  tab: { fontFamily: semiBold, fontSize: 11 },
} as const;

export interface Theme {
  colors: Colors;
  gradients: Record<keyof typeof GRADIENTS.light, Gradient>;
  shadows: { card: string; floating: string };
}

export const THEMES: Record<'light' | 'dark', Theme> = {
  light: {
    colors: COLORS.light,
    gradients: GRADIENTS.light,
    shadows: { card: '0 4px 14px rgba(36, 72, 106, 0.06)', floating: '0 8px 22px rgba(36, 72, 106, 0.18)' },
  },
  dark: {
    colors: COLORS.dark,
    gradients: GRADIENTS.dark,
    shadows: { card: '0 4px 14px rgba(0, 0, 0, 0.16)', floating: '0 8px 22px rgba(0, 0, 0, 0.4)' },
  },
};
