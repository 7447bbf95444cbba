import type { MD3Theme } from 'react-native-paper';
import { font } from './scales';

function type(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): MD3Theme['fonts']['bodyLarge'] {
  return { fontFamily, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0 };
}

export const TYPE_SCALE = {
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
