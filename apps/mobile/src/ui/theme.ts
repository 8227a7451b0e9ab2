import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

const darkColors = {
  background: '#0C0B0A',
  surface: '#191715',
  border: '#38332E',
  /** The outline of inputs, which needs 3:1 contrast. */
  controlBorder: '#756D64',
  text: '#F6F2EC',
  textMuted: '#ABA39A',
  accent: '#FFAE2B',
  onAccent: '#171412',
  accentText: '#FFB947',
  accentSurface: '#2B200E',
  success: '#5FD394',
  successSurface: '#12261B',
  danger: '#FF8577',
  dangerSurface: '#2E1714',
  ticket: '#FBF4E6',
  onTicket: '#171412',
  switchThumb: '#FFFFFF',
  /** Behind dialogs, and behind controls that lie on a photo. */
  scrim: 'rgba(0, 0, 0, 0.64)',
  onScrim: '#FFFFFF',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;
type ColorScheme = 'dark' | 'light';

const lightColors: Colors = {
  ...darkColors,
  background: '#FFFFFF',
  surface: '#F4F2EF',
  border: '#D9D4CD',
  controlBorder: '#8C847B',
  text: '#171412',
  textMuted: '#625A52',
  accentText: '#8F4E00',
  accentSurface: '#FFF3DC',
  success: '#14703F',
  successSurface: '#E4F4EA',
  danger: '#B3261E',
  dangerSurface: '#FCECEA',
};

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  dark: { colorScheme: 'dark', colors: darkColors },
  light: { colorScheme: 'light', colors: lightColors },
};

export const toneColors = {
  neutral: { foreground: 'textMuted', background: 'surface' },
  accent: { foreground: 'accentText', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof toneColors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, picture: 12, sheet: 20, full: 999 } as const;
export const iconSize = { sm: 16, md: 20, lg: 24 } as const;
export const SCREEN_GUTTER = spacing.lg;
export const MIN_TOUCH_TARGET = 48;
export const MAX_COLUMN_WIDTH = 520;
export const POSTER_ASPECT_RATIO = 3 / 2;

const DISPLAY_FONT_FAMILY = 'BarlowCondensed-SemiBold';

export const typography = {
  display: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 22, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const stateStyles = StyleSheet.create({
  pressed: { opacity: 0.64 },
  disabled: { opacity: 0.4 },
});

/** Fixes the color scheme of a subtree: `light` on a paper ticket, `dark` on a camera preview. */
export const FixedColorScheme = createContext<ColorScheme | null>(null);

export function useTheme(): Theme {
  const deviceColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[useContext(FixedColorScheme) ?? deviceColorScheme];
}

/** Builds one style sheet per color scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColorScheme = {
    dark: StyleSheet.create(createStyles(darkColors)),
    light: StyleSheet.create(createStyles(lightColors)),
  };
  return function useStyles() {
    return stylesByColorScheme[useTheme().colorScheme];
  };
}
