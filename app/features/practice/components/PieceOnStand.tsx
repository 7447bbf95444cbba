import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Piece } from '@/core/music/types';
import { releaseAudio } from '@/store/audio';
import { closeRun, stopRun, useRun } from '@/store/practiceRun';
import { usePalette } from '@/theme';
import { useMusicStand } from '../hooks/useMusicStand';
import { usePractice } from '../hooks/usePractice';
import { useProgressAtStart } from '../hooks/useProgressAtStart';
import { useShortcuts } from '../hooks/useShortcuts';
import { PlayingView } from './playing/PlayingView';
import { RestView } from './playing/RestView';
import { ResultView } from './result/ResultView';
import { SetupView } from './setup/SetupView';

function stopOnLeaving(): () => void {
  return () => {
    stopRun();
    void releaseAudio();
  };
}

/** A loaded piece, through setting up, playing, resting between sets, and the result. */
export function PieceOnStand({ piece }: { piece: Piece }): ReactElement {
  const { paper } = usePalette();
  const practice = usePractice(piece);
  const progressAtStart = useProgressAtStart();
  const { isRunning, isListening, isResting, set, rep, ladder } = useRun();

  const stepTempo = (direction: 1 | -1): void => {
    const changes = { tempo: practice.setup.tempo + direction * practice.tempoStep };
    if (isRunning) return (isListening ? practice.listen : practice.start)(changes);
    closeRun();
    practice.change(changes);
  };

  useAnnouncement(rep && !set ? `Score ${rep.result.scorePct}%` : undefined);
  useMusicStand(isRunning);
  useShortcuts({ startOrStop: isRunning ? stopRun : practice.start, stepTempo });
  // The phone's own Back goes one step at a time: from a rep to its result, then to the setup.
  usePreventRemove(set !== null || rep !== null, isRunning ? stopRun : closeRun);
  useFocusEffect(stopOnLeaving);
  useEffect(() => closeRun, []);

  function view(): ReactElement {
    if (set) return <PlayingView practice={practice} set={set} onStepTempo={stepTempo} />;
    if (!rep) return <SetupView practice={practice} />;
    return isResting ? (
      <RestView rep={rep} ladder={ladder} />
    ) : (
      <ResultView practice={practice} rep={rep} progressAtStart={progressAtStart} />
    );
  }

  return <SafeAreaView style={{ flex: 1, backgroundColor: paper }}>{view()}</SafeAreaView>;
}
