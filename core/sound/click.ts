import type { TimedBeat, Timeline } from '../timeline/types';
import type { Backing, Mix, Subdivision } from './mix';
import { amplified, type Sound } from './samples';

const BEAT_GAIN = 0.7;
const SUBDIVISION_GAIN = 0.3;
/** The listener learns the loudspeaker from the count-in, so no level turns it down. */
const COUNT_IN_GAIN = { click: 0.8, line: 0.45 };

function clickOn({ seconds, count }: TimedBeat): Sound {
  return count === 1
    ? { seconds, sample: 'clickAccent', gain: 1 }
    : { seconds, sample: 'click', gain: BEAT_GAIN };
}

/** A dotted beat is in three already, so its triplets are its eighths. */
function clicksInBeat({ lengthQuarters }: TimedBeat, subdivision: Subdivision): number {
  const counts: Record<Subdivision, number> = {
    beats: 1,
    eighths: 2 * lengthQuarters,
    triplets: (Number.isInteger(lengthQuarters) ? 3 : 2) * lengthQuarters,
    sixteenths: 4 * lengthQuarters,
  };
  return Number.isInteger(counts[subdivision]) ? counts[subdivision] : 1;
}

export function clickSounds(beats: readonly TimedBeat[], mix: Mix): Sound[] {
  const clicks = beats.flatMap((beat) => {
    const count = clicksInBeat(beat, mix.subdivision);
    const between = Array.from({ length: count - 1 }, (_, i): Sound => ({
      seconds: beat.seconds + ((i + 1) * beat.lengthSeconds) / count,
      sample: 'click',
      gain: SUBDIVISION_GAIN,
    }));
    return [clickOn(beat), ...between];
  });
  return amplified(clicks, mix.clickLevel);
}

/**
 * A click on every count. With the line, the center snare taps off over it:
 * every other count at first, then each count of the last measure.
 */
export function countInSounds({ countIn }: Timeline, backing: Backing): Sound[] {
  const lastMeasureAt = countIn.map(({ count }) => count).lastIndexOf(1);
  const sounds = countIn.flatMap((beat, i): Sound[] =>
    backing === 'line' && (i >= lastMeasureAt || beat.count % 2 === 1)
      ? [clickOn(beat), { seconds: beat.seconds, sample: 'snare', gain: 1 }]
      : [clickOn(beat)],
  );
  return amplified(sounds, COUNT_IN_GAIN[backing]);
}
