import display from '@/assets/fonts/Archivo-ExtraBold.ttf';
import regular from '@/assets/fonts/Archivo-Regular.ttf';
import strong from '@/assets/fonts/Archivo-SemiBold.ttf';
import { font } from './scales';

export const FONT_FILES = {
  [font.regular]: regular,
  [font.strong]: strong,
  [font.display]: display,
};
