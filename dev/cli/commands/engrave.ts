import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { partSvg } from '../partSvg';
import { readPiece } from '../readPiece';

const USAGE = 'Usage: engrave PIECE --drum snare|tenors|bass --out FILE.svg [--width SPACES]';
const MIN_WIDTH_SPACES = 20;
const MAX_WIDTH_SPACES = 1000;

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      drum: { type: 'string' },
      out: { type: 'string' },
      width: { type: 'string', default: '110' },
    },
  });
  if (positionals.length !== 1 || !values.drum || !values.out) throw new Error(USAGE);
  const widthSpaces = Number(values.width);
  if (!(widthSpaces >= MIN_WIDTH_SPACES && widthSpaces <= MAX_WIDTH_SPACES)) {
    throw new Error(`--width is from ${MIN_WIDTH_SPACES} to ${MAX_WIDTH_SPACES} staff spaces.`);
  }
  const { parts } = await readPiece(positionals[0]);
  const part = parts.find(({ drum }) => drum === values.drum?.toLowerCase());
  if (!part) {
    const drums = [...new Set(parts.map(({ drum }) => drum))];
    throw new Error(`The piece has no ${values.drum} part. Choose from ${drums.join(', ')}.`);
  }
  await writeFile(values.out, partSvg(part, { widthSpaces }));
}
