import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK, LIGHT, type Palette } from './palette';
import { font } from './scales';
import { TYPE_SCALE } from './typeScale';

export type Theme = MD3Theme & { palette: Palette };

const fonts = { ...configureFonts({ config: { fontFamily: font.regular } }), ...TYPE_SCALE };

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
