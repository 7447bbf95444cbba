import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { UnopenedPiece } from '@/app/features/library/components/UnopenedPiece';
import { usePiece } from '@/app/features/library/hooks/usePiece';
import type { ScreenProps } from '@/app/navigation/routes';
import { useLeaveGuard } from '@/app/navigation/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { Piece } from '@/core/music/types';
import { MAX_REEL_MINUTES, mostPasses } from '@/core/reel/length';
import { buildTimeline } from '@/core/timeline/timeline';
import { closeReel, isUnsaved, useReel } from '@/store/reel';
import { ComposingView, FailedView } from './components/ComposingView';
import { FilmingView } from './components/FilmingView';
import { ReviewView } from './components/ReviewView';
import { DISCARD_REEL } from './discardQuestion';

export function ReelScreen({ route, navigation }: ScreenProps<'Reel'>): ReactElement {
  const { pieceId, setup, mix } = route.params;
  const { data: latest, error } = usePiece(pieceId);
  // An edit that syncs in must not change the music under a take.
  const [piece, setPiece] = useState<Piece | null>(null);
  if (latest && !piece) setPiece(latest);
  const timeline = useMemo(() => piece && buildTimeline(piece, setup), [piece, setup]);
  const [passes, setPasses] = useState(1);
  const stage = useReel((reel) => reel.stage);

  useKeepAwake(`reel ${stage.name}`, { suppressDeactivateWarnings: true });
  useLeaveGuard(isUnsaved(stage), DISCARD_REEL);
  useEffect(() => closeReel, []);

  if (!timeline) return <UnopenedPiece title="Reel" error={error} />;

  const view = (): ReactElement => {
    if (stage.name === 'composing') return <ComposingView progress={stage.progress} />;
    if (stage.name === 'failed') return <FailedView parts={stage.parts} reason={stage.reason} />;
    if (stage.name === 'review') return <ReviewView review={stage} />;
    if (mostPasses(timeline) === 0) {
      return (
        <EmptyState
          icon="timer-outline"
          title="Too long for a reel"
          message={`A reel runs up to ${MAX_REEL_MINUTES} minutes. Loop fewer measures, or raise the tempo.`}
        >
          <Button label="Back to practice" onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    const rep = { pieceId, timeline, mix, passes };
    const scene = stage.name === 'filming' ? stage.scene : null;
    return <FilmingView rep={rep} scene={scene} onPasses={setPasses} />;
  };

  return (
    <Screen title="Reel" onBack={navigation.goBack}>
      {view()}
    </Screen>
  );
}
