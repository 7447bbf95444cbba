import { Fragment, type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetRows } from '@/components/ui/SheetRows';
import { Text } from '@/components/ui/Text';
import type { PartChoice, SoundMeaning } from '@/core/music/types';
import { soundMeanings } from '@/core/musicxml/kit/meanings';
import type { Sound } from '@/core/musicxml/types';
import { plural } from '@/core/plural';
import { meaningText, soundText } from '../soundWords';
import { MeaningFields } from './MeaningFields';
import { type MappedPart, PartPreview } from './PartPreview';

interface Props extends MappedPart {
  onChange: (sounds: PartChoice['sounds']) => void;
}

/** Opens a sheet that says what each of a part's notes means, and lets the user change it. */
export function SoundKey({ onChange, ...mapped }: Props): ReactElement {
  const { part, choice } = mapped;
  const [isOpen, setIsOpen] = useState(false);
  const [edited, setEdited] = useState<Sound | null>(null);
  const readings = [...soundMeanings(part, choice.drum, choice.sounds)].sort(
    ([, a], [, b]) => Number(b.isGuess) - Number(a.isGuess),
  );
  const guessed = readings
    .filter(
      ([sound, { isGuess }]) => isGuess && !choice.sounds.some(({ key }) => key === sound.key),
    )
    .map(([sound]) => sound);
  const open = (): void => setIsOpen(true);

  function setMeaning({ key }: Sound, { stroke, drumNumber }: SoundMeaning): void {
    onChange([...choice.sounds.filter((other) => other.key !== key), { key, stroke, drumNumber }]);
  }

  return (
    <>
      {guessed.length > 0 ? (
        <Notice
          kind="caution"
          message={`Tapoff guessed what ${plural(guessed.length, 'kind of note means', 'kinds of note mean')}.`}
          action={{ label: 'Check', onPress: open }}
        />
      ) : (
        <Button kind="quiet" label="What the notes mean" onPress={open} />
      )}
      {isOpen && (
        <Sheet title={`Notes in ${choice.name}`} onClose={() => setIsOpen(false)}>
          {readings.map(([sound, meaning], i) => (
            <Fragment key={i}>
              <SheetRows>
                <Row
                  title={meaningText(meaning, choice.drum)}
                  subtitle={soundText(sound)}
                  detail={
                    guessed.includes(sound) && (
                      <Text variant="labelMedium" tone="caution">
                        Guess
                      </Text>
                    )
                  }
                  onPress={() => setEdited(sound === edited ? null : sound)}
                />
              </SheetRows>
              {sound === edited && (
                <>
                  <PartPreview {...mapped} sound={sound} />
                  <MeaningFields
                    drum={choice.drum}
                    meaning={meaning}
                    onChange={(changed) => setMeaning(sound, changed)}
                  />
                </>
              )}
            </Fragment>
          ))}
        </Sheet>
      )}
    </>
  );
}
