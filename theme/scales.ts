export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const shadow = {
  low: '0 1px 3px rgba(10, 16, 30, 0.08)',
  middle: '0 2px 10px rgba(10, 16, 30, 0.12)',
  high: '0 6px 24px rgba(10, 16, 30, 0.2)',
} as const;

/** Each weight is a family of its own, because Android can't pick weights of a loaded font. */
export const font = {
  regular: 'Archivo-Regular',
  strong: 'Archivo-SemiBold',
  display: 'Archivo-ExtraBold',
} as const;

/** How far large text may enlarge a label that has to stay on one line. Other text has no limit. */
export const ONE_LINE_TEXT_SCALE = 1.35;

export const TOUCH_TARGET = 44;

export const HEADER_HEIGHT = 56;

/** On a tablet, content keeps to a column this wide. */
export const COLUMN_WIDTH = 680;
