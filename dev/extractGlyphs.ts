// Writes the outlines and letter widths that the engraver needs, so that it loads no font.
import { readFileSync, writeFileSync } from 'node:fs';
import { create, type Font, type PathCommand } from 'fontkit';
import { format, resolveConfig } from 'prettier';

const OUTPUT = 'core/engraving/outlines.json';
const LAST_MEASURED_LETTER = 0x17f;

const digits = (prefix: string): string => [...'0123456789'].map((n) => prefix + n).join(' ');

/** SMuFL names, in runs of consecutive code points. */
const SYMBOLS: [firstCodePoint: number, names: string][] = [
  [0xe069, 'unpitchedPercussionClef1'],
  [0xe080, digits('timeSig')],
  [0xe0a0, 'noteheadDoubleWhole'],
  [0xe0a2, 'noteheadWhole noteheadHalf noteheadBlack'],
  [0xe0a6, 'noteheadXDoubleWhole noteheadXWhole noteheadXHalf'],
  [0xe0b0, 'noteheadCircleXDoubleWhole noteheadCircleXWhole noteheadCircleXHalf noteheadCircleX'],
  [0xe0ba, 'noteheadTriangleUpDoubleWhole noteheadTriangleUpWhole noteheadTriangleUpHalf'],
  [0xe0be, 'noteheadTriangleUpBlack'],
  [0xe0f8, 'noteheadHeavyX'],
  [0xe102, 'noteheadSlashWhiteWhole noteheadSlashWhiteHalf'],
  [0xe10a, 'noteheadSlashWhiteDoubleWhole'],
  [0xe1e7, 'augmentationDot'],
  [0xe22a, 'buzzRoll'],
  [0xe240, 'flag8thUp'],
  [0xe242, 'flag16thUp'],
  [0xe244, 'flag32ndUp'],
  [0xe246, 'flag64thUp'],
  [0xe248, 'flag128thUp'],
  [0xe24a, 'flag256thUp'],
  [0xe4a0, 'articAccentAbove'],
  [0xe4a4, 'articTenutoAbove'],
  [0xe4ac, 'articMarcatoAbove'],
  [0xe4e2, 'restDoubleWhole restWhole restHalf restQuarter rest8th rest16th rest32nd'],
  [0xe4e9, 'rest64th rest128th rest256th'],
  [0xe520, 'dynamicPiano dynamicMezzo dynamicForte dynamicRinforzando dynamicSforzando'],
  [0xe525, 'dynamicZ dynamicNiente'],
  [0xe880, `${digits('tuplet')} tupletColon`],
  [0xeca2, 'metNoteWhole metNoteHalfUp'],
  [0xeca5, 'metNoteQuarterUp'],
  [0xeca7, 'metNote8thUp'],
  [0xeca9, 'metNote16thUp'],
];

/** Bravura's slash is too thin to read on a phone, and too wide for a measure of fast unisons. */
const UNISON_SLASH = {
  box: [0, -250, 420, 250],
  advance: 420,
  outline: 'm0 250l160 0l260 -500l-160 0z',
};

const STICKING_LETTERS = 'RLBrlb';

const RELATIVE_COMMANDS: Record<PathCommand['command'], string> = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'q',
  bezierCurveTo: 'c',
  closePath: 'z',
};

/** Relative path data with y pointing down, so that one move in front of it places it. */
function relativeOutline(commands: PathCommand[]): string {
  let point = [0, 0];
  let contourStart = point;
  return commands
    .map(({ command, args }) => {
      const offsets = args.map((value, i) => (i % 2 ? point[1] - value : value - point[0]));
      point = command === 'closePath' ? contourStart : args.slice(-2);
      if (command === 'moveTo') contourStart = point;
      return RELATIVE_COMMANDS[command] + offsets.join(' ');
    })
    .join('');
}

function extract(font: Font, codePoint: number): object {
  const { bbox, advanceWidth, path } = font.glyphForCodePoint(codePoint);
  return {
    box: [bbox.minX, -bbox.maxY, bbox.maxX, -bbox.minY].map(Math.round),
    advance: advanceWidth,
    outline: relativeOutline(path.commands),
  };
}

async function main(): Promise<void> {
  const music = create(readFileSync(require.resolve('@vexflow-fonts/bravura/bravura.otf'))) as Font;
  const words = create(readFileSync('assets/fonts/Archivo-SemiBold.ttf')) as Font;
  const json = JSON.stringify({
    notice:
      'Derived from Bravura, © Steinberg Media Technologies GmbH, and Archivo, © The Archivo ' +
      'Project Authors. Under the SIL Open Font License 1.1: see assets/fonts.',
    glyphs: Object.fromEntries([
      ...SYMBOLS.flatMap(([first, names]) =>
        names.split(' ').map((name, i) => [name, extract(music, first + i)]),
      ),
      ['unisonSlash', UNISON_SLASH],
      ...[...STICKING_LETTERS].map((letter) => [letter, extract(words, letter.charCodeAt(0))]),
    ]),
    letterWidths: Array.from({ length: LAST_MEASURED_LETTER + 1 }, (_, code) =>
      words.hasGlyphForCodePoint(code) ? words.glyphForCodePoint(code).advanceWidth : 0,
    ),
  });
  writeFileSync(OUTPUT, await format(json, { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT }));
}

void main();
