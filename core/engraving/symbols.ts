import { clamp } from '../statistics';
import type { GlyphName } from './glyphs';

interface HeadStyle {
  /** From the double whole down. The last serves for all shorter values. */
  symbols: GlyphName[];
  /** Where a stem meets the head, from its centre. */
  stemY: number;
  unisonSize: number;
}

export const HEAD_STYLES = {
  plain: {
    symbols: ['noteheadDoubleWhole', 'noteheadWhole', 'noteheadHalf', 'noteheadBlack'],
    stemY: -0.17,
    unisonSize: 1,
  },
  shot: {
    symbols: ['noteheadXDoubleWhole', 'noteheadXWhole', 'noteheadXHalf', 'noteheadHeavyX'],
    stemY: -0.42,
    unisonSize: 1.4,
  },
  rim: {
    symbols: [
      'noteheadCircleXDoubleWhole',
      'noteheadCircleXWhole',
      'noteheadCircleXHalf',
      'noteheadCircleX',
    ],
    stemY: 0,
    unisonSize: 1.6,
  },
  stick: {
    symbols: [
      'noteheadTriangleUpDoubleWhole',
      'noteheadTriangleUpWhole',
      'noteheadTriangleUpHalf',
      'noteheadTriangleUpBlack',
    ],
    stemY: 0.48,
    unisonSize: 1.4,
  },
  slash: {
    symbols: [
      'noteheadSlashWhiteDoubleWhole',
      'noteheadSlashWhiteWhole',
      'noteheadSlashWhiteHalf',
      'unisonSlash',
    ],
    stemY: -0.95,
    unisonSize: 0.9,
  },
} satisfies Record<string, HeadStyle>;

export const RESTS: GlyphName[] = [
  'restDoubleWhole',
  'restWhole',
  'restHalf',
  'restQuarter',
  'rest8th',
  'rest16th',
  'rest32nd',
  'rest64th',
  'rest128th',
  'rest256th',
];

/** The symbol for a plain value of `base` quarter notes. */
export function symbolFor(base: number, symbols: GlyphName[]): GlyphName {
  return symbols[clamp(3 - Math.round(Math.log2(base)), 0, symbols.length - 1)];
}
