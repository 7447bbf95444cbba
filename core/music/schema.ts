import { z } from 'zod';
import {
  MAX_BASS_DRUMS,
  MAX_EVENTS_IN_MEASURE,
  MAX_MEASURE_QUARTERS,
  MAX_MEASURES,
  MAX_METER_COUNT,
  MAX_PARTS,
  MAX_PARTS_IN_FILE,
  MAX_SOUNDS_IN_PART,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';
import { measureLength } from './meter';
import { exact, exactSum } from './quarters';
import { MAX_TEMPO, MIN_TEMPO } from './tempo';
import {
  DRUMS,
  type Measure,
  type Music,
  type MusicEvent,
  type MusicSource,
  type Part,
  STROKE_KINDS,
} from './types';

const flag = z.literal(true).optional();
const text = z.string().max(MAX_TEXT_LENGTH);
const position = z.number().min(0).max(MAX_MEASURE_QUARTERS);
const drumNumber = z.int().min(1).max(MAX_BASS_DRUMS);

export const titleSchema = z
  .string()
  .trim()
  .min(1, 'Give the piece a title.')
  .max(MAX_TITLE_LENGTH, `A title can have up to ${MAX_TITLE_LENGTH} characters.`);

const eventSchema = z.object({
  beat: position,
  duration: position.positive(),
  rest: z.boolean(),
  sticking: z.enum(['R', 'L']).nullable(),
  accent: z.boolean(),
  dynamic: text.nullable(),
  rim: z.boolean(),
  tenorDrum: drumNumber.max(6).optional(),
  drums: z.array(drumNumber).min(1).max(MAX_BASS_DRUMS).optional(),
  tuplets: z
    .array(z.object({ actual: z.int().min(1), normal: z.int().min(1), start: flag }))
    .max(4)
    .optional(),
  tied: flag,
  tieToNext: flag,
  graces: z
    .array(z.object({ stickingText: text.optional(), drum: drumNumber.optional() }))
    .max(8)
    .optional(),
  slashes: z.int().min(1).max(4).optional(),
  buzz: flag,
  marcato: flag,
  tenuto: flag,
  click: z.enum(['rim', 'stick']).optional(),
  hairpin: z.enum(['crescendo', 'diminuendo']).optional(),
  hairpinStart: flag,
  stickingText: text.optional(),
  text: text.optional(),
  cue: flag,
}) satisfies z.ZodType<MusicEvent>;

function addsUp(measure: Measure): boolean {
  let end = 0;
  for (const { beat, duration } of measure.events) {
    if (beat !== end) return false;
    end = exact(beat + duration);
  }
  return end === measureLength(measure);
}

const measureSchema = z
  .object({
    timeSig: z.object({
      num: z.int().min(1).max(MAX_METER_COUNT),
      den: z.int().min(1).max(MAX_METER_COUNT),
    }),
    events: z
      .array(eventSchema)
      .max(
        MAX_EVENTS_IN_MEASURE,
        `A measure holds up to ${MAX_EVENTS_IN_MEASURE} notes and rests.`,
      ),
    sourceMeasure: z.int().min(1).optional(),
    number: text.optional(),
    rehearsal: text.optional(),
    tempos: z
      .array(
        z.union([
          z.object({ beat: position, quarterBpm: z.number().positive() }),
          z.object({ beat: position, ramp: z.enum(['rit.', 'accel.']) }),
        ]),
      )
      .optional(),
    length: position.positive().optional(),
    grouping: z.array(z.int().min(1)).optional(),
  })
  .refine(addsUp, 'The notes and rests do not fill the measure.')
  .refine(
    ({ grouping, timeSig }) => !grouping || exactSum(grouping) === timeSig.num,
    'The beat groups do not fill the measure.',
  ) satisfies z.ZodType<Measure>;

export const partInfoSchema = z.object({ id: text.min(1), drum: z.enum(DRUMS), name: text });

export const partSchema = partInfoSchema.extend({
  measures: z
    .array(measureSchema)
    .min(1, 'A piece needs at least one measure.')
    .max(MAX_MEASURES, `A piece can have up to ${MAX_MEASURES} measures.`),
  drumCount: drumNumber.optional(),
}) satisfies z.ZodType<Part>;

function shareMeasures([first, ...others]: Part[]): boolean {
  const matchesFirst = (measure: Measure, index: number): boolean =>
    measure.timeSig.num === first.measures[index].timeSig.num &&
    measure.timeSig.den === first.measures[index].timeSig.den &&
    measureLength(measure) === measureLength(first.measures[index]);
  return others.every(
    ({ measures }) => measures.length === first.measures.length && measures.every(matchesFirst),
  );
}

const soundChoiceSchema = z.object({
  key: text,
  stroke: z.enum(STROKE_KINDS),
  drumNumber: drumNumber.nullable(),
});

const partChoiceSchema = z.object({
  partId: text,
  name: text,
  drum: z.enum(DRUMS).nullable(),
  sounds: z.array(soundChoiceSchema).max(MAX_SOUNDS_IN_PART),
});

const sourceSchema = z.object({
  choices: z.array(partChoiceSchema).max(MAX_PARTS_IN_FILE),
  checksum: z.int(),
}) satisfies z.ZodType<MusicSource>;

export const musicSchema = z.object({
  title: titleSchema,
  defaultTempo: z.int().min(MIN_TEMPO).max(MAX_TEMPO),
  parts: z
    .array(partSchema)
    .min(1, 'A piece needs at least one part.')
    .max(MAX_PARTS, `A piece can have up to ${MAX_PARTS} parts.`)
    .refine(shareMeasures, 'All parts must have the same measures.')
    .refine(
      (parts) => new Set(parts.map(({ id }) => id)).size === parts.length,
      'Two parts have the same id.',
    ),
  source: sourceSchema.optional(),
}) satisfies z.ZodType<Music>;
