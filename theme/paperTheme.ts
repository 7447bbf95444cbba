import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK, LIGHT, type Palette } from './palette';
import { font } from './scales';

export type Theme = MD3Theme & { palette: Palette };

function type(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): Theme['fonts']['bodyLarge'] {
  return { fontFamily, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0 };
}

const fonts = {
  ...configureFonts({ config: { fontFamily: font.regular } }),
  headlineLarge: type(font.display, 32, 38),
  headlineMedium: type(font.display, 24, 30),
  headlineSmall: type(font.display, 20, 26),
  titleLarge: type(font.strong, 18, 24),
  titleMedium: type(font.strong, 16, 22),
  titleSmall: type(font.strong, 14, 20),
  labelLarge: type(font.strong, 16, 20),
  labelMedium: type(font.strong, 14, 18),
  labelSmall: type(font.strong, 12, 16),
  bodyLarge: type(font.regular, 16, 24),
  bodyMedium: type(font.regular, 14, 20),
  bodySmall: type(font.regular, 12, 16),
};

function themeFrom(base: MD3Theme, palette: Palette): Theme {
  const { surface } = palette;
  return {
    ...base,
    palette,
    fonts,
    roundness: 3,
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primarySoft,
      onPrimaryContainer: palette.primary,
      secondary: palette.primary,
      secondaryContainer: palette.primarySoft,
      onSecondaryContainer: palette.primary,
      background: palette.background,
      onBackground: palette.text,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.well,
      onSurfaceVariant: palette.textMuted,
      surfaceDisabled: palette.well,
      onSurfaceDisabled: palette.outline,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.bad,
      inverseSurface: palette.text,
      inverseOnSurface: surface,
      inversePrimary: palette.primarySoft,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = themeFrom(MD3LightTheme, LIGHT);
export const DARK_THEME = themeFrom(MD3DarkTheme, DARK);
