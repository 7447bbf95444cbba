import { useTheme } from 'react-native-paper';
import type { Palette } from './palette';
import type { Theme } from './paperTheme';

export type { Palette };
export * from './scales';

export function usePalette(): Palette {
  return useTheme<Theme>().palette;
}
