import type { Drum, PartChoice, SoundMeaning } from '../../music/types';
import type { ReadPart, Sound } from '../types';
import { drumAt, guessLayout, MAIN_TENORS, namedBassCount, numberInName } from './drumNumbers';
import { guessStroke, isAccessory, isWrittenAsUnison } from './strokes';

interface SoundReading extends SoundMeaning {
  /** The file doesn't say what the sound means, so the user should check. */
  isGuess: boolean;
}

type GuessDrum = (sound: Sound) => { drumNumber: number | null; isSure: boolean };

const SPOCK_NAME = /spock/i;

/** Cues, clicks and accessories sit anywhere on the staff, and say nothing of where the drums are. */
function marksADrum(sound: Sound, drum: Drum): boolean {
  const { stroke, isSure } = guessStroke(sound, drum);
  if (stroke === 'cue' || stroke === 'stick' || isAccessory(sound)) return false;
  if (drum === 'bass' && isWrittenAsUnison(sound)) return false;
  return stroke !== 'rim' || !isSure || numberInName(sound.name) > 0 || SPOCK_NAME.test(sound.name);
}

function drumGuesser({ sounds, kitNames }: ReadPart, drum: Drum): GuessDrum {
  const onDrums = sounds.filter((sound) => marksADrum(sound, drum));
  if (drum === 'snare') {
    // The same note at two heights means something, and the file doesn't say what.
    return ({ name, head, height }) => {
      const alike = onDrums.filter((other) => other.name === name && other.head === head);
      return { drumNumber: null, isSure: alike.every((other) => other.height === height) };
    };
  }
  const layout = guessLayout(drum, onDrums, kitNames);
  const count = drum === 'bass' ? namedBassCount(kitNames) : MAIN_TENORS;
  return (sound) => {
    const isForLine = !onDrums.includes(sound) && numberInName(sound.name) === 0;
    const drumNumber = drum === 'bass' && isForLine ? null : drumAt(layout, sound.height);
    const named = numberInName(sound.name);
    const nameAgrees = SPOCK_NAME.test(sound.name)
      ? Number(drumNumber) > MAIN_TENORS
      : named > 0 && (drumNumber === named || drumNumber === count + 1 - named);
    return { drumNumber, isSure: isForLine || nameAgrees };
  };
}

/** What each sound of a part means on a drum: as the user set it, or else the usual guess. */
export function soundMeanings(
  part: ReadPart,
  drum: Drum,
  chosen: PartChoice['sounds'],
): Map<Sound, SoundReading> {
  const guessDrum = drumGuesser(part, drum);
  return new Map(
    part.sounds.map((sound) => {
      const [how, where] = [guessStroke(sound, drum), guessDrum(sound)];
      const { stroke, drumNumber } = chosen.find(({ key }) => key === sound.key) ?? {
        ...how,
        ...where,
      };
      return [sound, { stroke, drumNumber, isGuess: !how.isSure || !where.isSure }];
    }),
  );
}
