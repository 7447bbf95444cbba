import type { ReactElement } from 'react';
import { usePiece } from '@/app/features/library/hooks/usePiece';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { measureLabels } from '@/core/music/measureLabels';
import { bestsAfter, bestTempo } from '@/core/progress/bests';
import type { Loop } from '@/core/timeline/types';
import { DirtyMeasures } from './components/DirtyMeasures';
import { LatestReps } from './components/LatestReps';
import { LoopBests } from './components/LoopBests';
import { RepPlots } from './components/RepPlots';
import { Summary } from './components/Summary';
import { useSeatReps } from './hooks/useSeatReps';

export function HistoryScreen(props: ScreenProps<'History'>): ReactElement {
  return (
    <Screen title="History" onBack={props.navigation.goBack}>
      <SeatHistory {...props} />
    </Screen>
  );
}

function SeatHistory({ navigation, route }: ScreenProps<'History'>): ReactElement {
  const { pieceId, ...seat } = route.params;
  const { data: piece, error: pieceError } = usePiece(pieceId);
  const { data: reps, error: repsError } = useSeatReps(pieceId, seat);
  const error = pieceError ?? repsError;
  const backButton = <Button label="Back to practice" onPress={navigation.goBack} />;

  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn't open this history"
        message={error.message}
      >
        {backButton}
      </EmptyState>
    );
  }
  if (!piece || !reps) return <Loading label="Loading your reps" />;

  const partName = piece.parts.find(({ id }) => id === seat.partId)?.name ?? 'A removed part';
  const seatName = seat.bassDrum === null ? partName : `${partName}, drum ${seat.bassDrum}`;
  if (reps.length === 0) {
    return (
      <EmptyState
        icon="chart-line"
        title="No reps yet"
        message={`Play a scored rep on ${seatName}. Your tempos, scores and dirty measures will show here.`}
      >
        {backButton}
      </EmptyState>
    );
  }

  const labels = measureLabels(piece.parts[0].measures);
  const bests = reps.reduce(bestsAfter, []);
  const practice = (loop: Loop): void => navigation.popTo('Practice', { pieceId, loop });
  return (
    <>
      <Summary title={piece.title} seatName={seatName} reps={reps} best={bestTempo(bests, seat)} />
      <DirtyMeasures reps={reps} labels={labels} onLoop={practice} />
      <RepPlots reps={reps} />
      <LoopBests bests={bests} labels={labels} onLoop={practice} />
      <LatestReps reps={reps} labels={labels} />
    </>
  );
}
