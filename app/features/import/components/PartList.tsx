import { type ReactElement, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import type { PartChoice } from '@/core/music/types';
import type { ReadScore } from '@/core/musicxml/types';
import { plural } from '@/core/plural';
import { PartCard } from './PartCard';

interface Props {
  score: ReadScore;
  choices: PartChoice[];
  onChange: (choices: PartChoice[]) => void;
}

/** The battery first. The rest of a band waits behind one row. */
export function PartList({ score, choices, onChange }: Props): ReactElement {
  const indexes = [...choices.keys()];
  // Settled once, so that a card stays where it is when its drum changes.
  const [battery] = useState(() =>
    indexes.filter((i) => choices[i].drum ?? score.parts[i].suggestedDrum),
  );
  const [showsAll, setShowsAll] = useState(battery.length === 0);
  const others = indexes
    .filter((i) => !battery.includes(i))
    .sort((a, b) => Number(score.parts[b].isPercussion) - Number(score.parts[a].isPercussion));
  return (
    <>
      {!choices.some(({ drum }) => drum) && (
        <Notice
          kind="caution"
          message="No part is on snare, tenors or bass. Choose a drum for at least one."
        />
      )}
      {(showsAll ? [...battery, ...others] : battery).map((index) => (
        <PartCard
          key={index}
          part={score.parts[index]}
          frames={score.frames}
          choice={choices[index]}
          onChange={(changed) =>
            onChange(choices.map((choice, i) => (i === index ? changed : choice)))
          }
        />
      ))}
      {!showsAll && others.length > 0 && (
        <Card flush>
          <Row
            title={`${plural(others.length, 'other part is', 'other parts are')} left out`}
            subtitle={[...new Set(others.map((i) => score.parts[i].name))].join(', ')}
            onPress={() => setShowsAll(true)}
          />
        </Card>
      )}
    </>
  );
}
