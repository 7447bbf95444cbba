import { DARK, LIGHT } from './palette';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** As WCAG defines it. */
function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const PAGES = ['background', 'surface', 'paper'];
const TINTS = ['well', 'primarySoft', 'goodSoft', 'cautionSoft', 'badSoft'];

const GROUNDS_OF_TEXT = {
  text: [...PAGES, ...TINTS],
  textMuted: [...PAGES, ...TINTS],
  primary: [...PAGES, 'well', 'primarySoft'],
  onPrimary: ['primary'],
  brassText: [...PAGES, 'brassSoft', 'primarySoft'],
  onBanner: ['banner'],
  onBannerMuted: ['banner'],
  good: [...PAGES, 'goodSoft'],
  caution: [...PAGES, 'cautionSoft'],
  bad: [...PAGES, 'badSoft'],
  ink: ['paper', 'primarySoft'],
};

const GROUNDS_OF_SHAPES = {
  outline: PAGES,
  brass: ['banner'],
  early: PAGES,
  late: PAGES,
  inkFaint: ['paper'],
};

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('in the %s palette', (_, palette) => {
  test.each([
    ['text', 4.5, GROUNDS_OF_TEXT],
    ['shapes', 3, GROUNDS_OF_SHAPES],
  ])('the contrast of %s is at least %d', (_, least, groundsByInk) => {
    const tooFaint = Object.entries(groundsByInk).flatMap(([ink, grounds]) =>
      grounds
        .flatMap((ground) => palette[ground])
        .filter((color) => contrast(palette[ink], color) < least)
        .map((color) => `${ink} on ${color}`),
    );
    expect(tooFaint).toEqual([]);
  });
});
