import { measureOf, musicOf, setupOf } from '@/core/music/testing/build';
import { DEFAULT_MIX } from '@/core/sound/mix';
import { soundtrackOf } from '@/core/sound/soundtrack';
import { buildTimeline } from '@/core/timeline/timeline';
import { sampleLoader } from './sampleLoader';
import { samplerOf } from './sampler';
import { startPlayback } from './scheduler';
import { AudioContext, decodeAudioData, phone } from './testing/simulatedPhone';

const RATE = 48_000;
/** Seven to the measure, so that no stroke but the first falls on a whole frame. */
const SEVENS = musicOf({ tenors: [measureOf(Array(7).fill(4 / 7))] });

async function play(tempo) {
  jest.useFakeTimers();
  phone.reset();
  const context = new AudioContext();
  await context.resume();
  await phone.run(0.777);
  const sampler = samplerOf(context, await sampleLoader(decodeAudioData)());
  const timeline = buildTimeline(SEVENS, setupOf(SEVENS, { tempo }));
  return startPlayback(sampler, soundtrackOf(timeline, DEFAULT_MIX, null));
}

const framesOf = (pattern) =>
  phone.played
    .filter(({ name, isStopped }) => pattern.test(name) && !isStopped)
    .map(({ frame }) => frame - phone.played[0].frame);

afterEach(() => jest.clearAllTimers());

it.each([30, 240])('lands every sound of ten minutes within a sample at %i BPM', async (tempo) => {
  await play(tempo);
  await phone.run(610);
  const beat = (60 / tempo) * RATE;
  const clickErrors = framesOf(/click/).map((frame, i) => Math.abs(frame - i * beat));
  const drumErrors = framesOf(/tenor/).map((frame, i) =>
    Math.abs(frame - (4 + (4 * i) / 7) * beat),
  );
  expect(clickErrors.length).toBeGreaterThan(10 * tempo);
  expect(drumErrors.length).toBeGreaterThan(17.5 * tempo);
  expect(Math.max(...clickErrors, ...drumErrors)).toBeLessThanOrEqual(0.5);
});

it('calls off what is queued when it is stopped', async () => {
  const playback = await play(60);
  await phone.run(1.5);
  playback.cancel();
  await phone.run(5);
  expect(framesOf(/click/)).toEqual([0, RATE]);
});

it('leaves out what a long stall made it miss, and comes back in time', async () => {
  await play(60);
  phone.context.startedAt -= 3.5;
  await phone.run(1);
  expect(framesOf(/click/)).toEqual([0, RATE, 4 * RATE, 5 * RATE]);
});
