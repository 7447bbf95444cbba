import { parseArgs } from 'node:util';
import { parseTempo } from '@/core/music/tempo';
import { DRUMS } from '@/core/music/types';
import { DEFAULT_MIX, type Mix } from '@/core/sound/mix';
import { wholePiece } from '@/core/timeline/loop';
import { buildTimeline } from '@/core/timeline/timeline';
import type { Loop, Timeline } from '@/core/timeline/types';
import { readPiece } from './readPiece';

const MAX_PASSES = 10_000;
const REP_OPTIONS = ['drum', 'tempo', 'loop', 'passes', 'backing', 'route'];
const ROUTES = ['headphones', 'speaker'] as const;

export interface RepOptions {
  timeline: Timeline;
  mix: Mix;
  passes: number;
  route: (typeof ROUTES)[number];
  /** Every option as it was typed, the command's own included. */
  values: Partial<Record<string, string>>;
}

function choiceOption<Choice extends string>(
  name: string,
  text: string | undefined,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === text?.toLowerCase());
  if (!choice) throw optionError(name, text, `one of ${choices.join(', ')}`);
  return choice;
}

export function optionError(name: string, text: string | undefined, wanted: string): Error {
  return new Error(
    text === undefined ? `Give --${name}: ${wanted}.` : `--${name} takes ${wanted}, not "${text}".`,
  );
}

function tempoOption(text: string | undefined): number {
  const tempo = parseTempo(text ?? '');
  if (tempo === null) throw optionError('tempo', text, 'a number of beats a minute');
  return tempo;
}

function loopOption(text: string): Loop {
  const match = /^(\d+)(?:\s*[-–]\s*(\d+))?$/.exec(text.trim());
  if (!match) throw optionError('loop', text, 'measures such as 3-4');
  return { start: Number(match[1]), end: Number(match[2] ?? match[1]) };
}

function passesOption(text: string): number {
  const passes = Number(text);
  if (Number.isInteger(passes) && passes >= 1 && passes <= MAX_PASSES) return passes;
  throw optionError('passes', text, `a whole number from 1 to ${MAX_PASSES}`);
}

/** Reads `PIECE --drum D --tempo N ...`. `ownOptions` names the command's other options. */
export async function readRepOptions(args: string[], ownOptions: string[]): Promise<RepOptions> {
  const options = Object.fromEntries(
    [...REP_OPTIONS, ...ownOptions].map((name) => [name, { type: 'string' as const }]),
  );
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Give one MusicXML file.');
  const drum = choiceOption('drum', values.drum, DRUMS);
  const tempo = tempoOption(values.tempo);
  const loop = values.loop === undefined ? null : loopOption(values.loop);
  const passes = passesOption(values.passes ?? '1');
  const backing = choiceOption('backing', values.backing ?? DEFAULT_MIX.backing, ['line', 'click']);
  const route = choiceOption('route', values.route ?? 'headphones', ROUTES);

  const music = await readPiece(positionals[0]);
  const part = music.parts.find((candidate) => candidate.drum === drum);
  if (!part) throw new Error(`This piece has no ${drum} part.`);
  const timeline = buildTimeline(music, {
    partId: part.id,
    bassDrum: null,
    tempo,
    loop: loop ?? wholePiece(part.measures.length),
    countInMeasures: 1,
  });
  return { timeline, mix: { ...DEFAULT_MIX, backing }, passes, route, values };
}
