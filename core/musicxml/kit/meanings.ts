import type { Drum, PartChoice, SoundMeaning } from '../../music/types';
import type { ReadPart, Sound } from '../types';
import { drumAt, guessLayout, numberInName } from './drumNumbers';
import { guessStroke, isAccessory, isWrittenAsUnison } from './strokes';

export interface SoundReading extends SoundMeaning {
  /** The file doesn't say what the sound means, so the user should check. */
  isGuess: boolean;
}

/** What each sound of a part means on a drum: as the user set it, or else the usual guess. */
export function soundMeanings(
  part: ReadPart,
  drum: Drum,
  chosen: PartChoice['sounds'],
): Map<Sound, SoundReading> {
  const isUnison = (sound: Sound): boolean => drum === 'bass' && isWrittenAsUnison(sound);
  const isNumbered = ({ name }: Sound): boolean => numberInName(name) > 0 || /spock/i.test(name);
  const guesses = part.sounds.map((sound) => ({ sound, ...guessStroke(sound, drum) }));
  // Cues, clicks and accessories sit anywhere on the staff, and say nothing of where the drums are.
  const onDrums = guesses
    .filter(({ sound, stroke, isSure }) => {
      if (stroke === 'cue' || stroke === 'stick' || isAccessory(sound) || isUnison(sound))
        return false;
      return stroke !== 'rim' || !isSure || isNumbered(sound);
    })
    .map(({ sound }) => sound);
  const layout = guessLayout(drum, onDrums, part.kitNames);

  const isPlaceUnclear = (sound: Sound): boolean =>
    drum === 'snare'
      ? onDrums.some(
          ({ name, head, height }) =>
            name === sound.name && head === sound.head && height !== sound.height,
        )
      : onDrums.includes(sound) && !isNumbered(sound);

  return new Map(
    guesses.map(({ sound, stroke, isSure }) => {
      const isWholeLine = drum === 'bass' && !onDrums.some(({ height }) => height === sound.height);
      const isForAll =
        isUnison(sound) || isWholeLine || (drum === 'bass' && stroke === 'cue' && isSure);
      const guess = { stroke, drumNumber: isForAll ? null : drumAt(layout, sound.height) };
      const meaning = chosen.find(({ key }) => key === sound.key) ?? guess;
      const isGuess = !isSure || isPlaceUnclear(sound);
      return [sound, { stroke: meaning.stroke, drumNumber: meaning.drumNumber, isGuess }];
    }),
  );
}
