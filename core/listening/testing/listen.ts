import { measureOf, musicOf, setupOf } from '../../music/testing/build';
import { buildTimeline } from '../../timeline/timeline';
import { createListener } from '../listener';
import { RATE } from './air';

/** One measure that all three drums play in unison. */
export function unisonTimeline(values, setup) {
  const measures = [measureOf(values)];
  const music = musicOf({ snare: measures, tenors: measures, bass: measures });
  return buildTimeline(music, setupOf(music, setup));
}

/** Feeds a take in blocks of the given sizes, in turn. */
export function listen(
  samples,
  { blockSizes = [512], startSeconds = 0, stampError = (_) => 0, ...options } = {},
) {
  const { sampleRate = RATE } = options;
  const heard = { strokes: [], reportedAt: [], heardBefore: [], countIns: [] };
  let given = 0;
  let heardSeconds = -Infinity;
  const listener = createListener({
    drum: 'snare',
    sampleRate,
    latencyMs: 0,
    ownSound: null,
    onStroke(seconds) {
      heard.strokes.push(seconds);
      heard.reportedAt.push(given / sampleRate);
      heard.heardBefore.push(heardSeconds);
    },
    onCountIn: (latencyMs) => heard.countIns.push(latencyMs),
    ...options,
  });
  for (let i = 0; given < samples.length; i++) {
    const from = given;
    given += blockSizes[i % blockSizes.length];
    listener.hear(
      samples.subarray(from, given),
      startSeconds + from / sampleRate + stampError(from / sampleRate),
    );
    heardSeconds = listener.heardSeconds();
  }
  return { ...heard, heardSeconds, ...listener.finish() };
}

export function expectTimes(heard, played, withinMs = 2) {
  const times = played.map((stroke) => stroke.seconds ?? stroke);
  const snapped = heard.map(
    (seconds) => times.find((time) => Math.abs(time - seconds) <= withinMs / 1000) ?? seconds,
  );
  expect(snapped).toEqual(times);
}
