import { note } from '../music/events';
import { drumsStruck } from '../music/kit';
import type { Part } from '../music/types';
import { partStrokes } from '../timeline/strokes';
import type { Timeline } from '../timeline/types';
import { type Stroke, strokeSounds } from './drums';
import { dynamicGains } from './dynamics';
import type { Mix } from './mix';
import { amplified, type Sound } from './samples';

/** A stroke at its levels. The player of one bass drum hears the others as the line. */
function mixedStroke({ setup }: Timeline, mix: Mix, part: Part, stroke: Stroke): Sound[] {
  const { partId, bassDrum } = setup;
  const drums = drumsStruck(stroke.event, part);
  const own = part.id === partId ? drums.filter((drum) => drum === (bassDrum ?? drum)) : [];
  const others = drums.filter((drum) => !own.includes(drum));
  const play = (some: number[], level: number): Sound[] =>
    some.length === 0
      ? []
      : amplified(strokeSounds(part, stroke, some), level * Math.sqrt(some.length / drums.length));
  return [...play(own, mix.ownLevel), ...play(others, mix.lineLevel)];
}

/** Every part through one pass, in pass time. */
export function lineSounds(timeline: Timeline, mix: Mix): Sound[] {
  return timeline.music.parts.flatMap((part) => {
    const gains = dynamicGains(part);
    return partStrokes(part, timeline.setup.loop, timeline.secondsAt)
      .filter(({ event }) => !event.cue)
      .flatMap((stroke) =>
        amplified(
          mixedStroke(timeline, mix, part, stroke),
          gains[stroke.measureIndex][stroke.eventIndex],
        ),
      );
  });
}

/** The whole line's last note. */
export function releaseSounds(timeline: Timeline, mix: Mix, seconds: number): Sound[] {
  const release = {
    seconds,
    lengthSeconds: 0,
    strokeIndex: 0,
    event: note(0, 1, { tenuto: true }),
  };
  return timeline.music.parts.flatMap((part) => mixedStroke(timeline, mix, part, release));
}
