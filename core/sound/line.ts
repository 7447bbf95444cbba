import { note } from '../music/events';
import { drumsStruck } from '../music/kit';
import type { Part } from '../music/types';
import { partStrokes } from '../timeline/strokes';
import type { Timeline } from '../timeline/types';
import { addStrokeSounds, type Stroke } from './drums';
import { dynamicGains } from './dynamics';
import type { Mix } from './mix';
import { type Sound } from './samples';

type Player = (stroke: Stroke, gain: number) => void;

/** Adds a part's strokes at its level. The player of one bass drum hears the others as the line. */
function playerOf(part: Part, { setup }: Timeline, mix: Mix, sounds: Sound[]): Player {
  const isOwn = (drum: number): boolean =>
    part.id === setup.partId && drum === (setup.bassDrum ?? drum);
  return (stroke, gain) => {
    const drums = drumsStruck(stroke.event, part);
    const play = (some: number[], level: number): void =>
      addStrokeSounds(
        sounds,
        part,
        stroke,
        some,
        gain * level * Math.sqrt(some.length / drums.length),
      );
    play(drums.filter(isOwn), mix.ownLevel);
    play(
      drums.filter((drum) => !isOwn(drum)),
      mix.lineLevel,
    );
  };
}

/** Every part through one pass, in pass time. */
export function lineSounds(timeline: Timeline, mix: Mix): Sound[] {
  const sounds: Sound[] = [];
  for (const part of timeline.music.parts) {
    const play = playerOf(part, timeline, mix, sounds);
    const gainAt = dynamicGains(part);
    for (const stroke of partStrokes(part, timeline.setup.loop, timeline.secondsAt)) {
      if (!stroke.event.cue) play(stroke, gainAt(stroke.measureIndex, stroke.eventIndex));
    }
  }
  return sounds;
}

/** The whole line's last note. */
export function releaseSounds(timeline: Timeline, mix: Mix, seconds: number): Sound[] {
  const release = {
    seconds,
    lengthSeconds: 0,
    strokeIndex: 0,
    event: note(0, 1, { tenuto: true }),
  };
  const sounds: Sound[] = [];
  for (const part of timeline.music.parts) playerOf(part, timeline, mix, sounds)(release, 1);
  return sounds;
}
