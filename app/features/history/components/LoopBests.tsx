import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { MeasureLabel } from '@/core/music/measureLabels';
import type { BestTempo } from '@/core/progress/bests';
import type { Loop } from '@/core/timeline/types';
import { loopTitle } from '../loopTitle';

interface Props {
  bests: BestTempo[];
  labels: MeasureLabel[];
  onLoop: (loop: Loop) => void;
}

export function LoopBests({ bests, labels, onLoop }: Props): ReactElement | null {
  const loops = bests
    .flatMap(({ loop, tempo }) => (loop && loop.end <= labels.length ? { loop, tempo } : []))
    .sort((a, b) => a.loop.start - b.loop.start || a.loop.end - b.loop.end);
  if (loops.length === 0) return null;
  return (
    <Card title="Best clean loops" flush>
      {loops.map(({ loop, tempo }) => (
        <Row
          key={`${loop.start}-${loop.end}`}
          icon="repeat"
          title={loopTitle(loop, labels)}
          detail={
            <Text variant="labelLarge" tone="brassText">
              {tempo} BPM
            </Text>
          }
          onPress={() => onLoop(loop)}
        />
      ))}
    </Card>
  );
}
