import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from '@/components/ui/Deferred';
import { Header } from '@/components/ui/Header';
import { closeRun } from '@/store/practiceRun';
import type { ScoredRep } from '@/store/practiceSet';
import type { Progress } from '@/store/progress';
import type { Practice } from '../../hooks/usePractice';
import { PAGE_MARGIN } from '../page/Paper';
import { RunNotices } from '../RunNotices';
import { Report } from './Report';
import { ResultActions } from './ResultActions';

interface Props {
  practice: Practice;
  rep: ScoredRep;
  progressAtStart: Progress;
}

export function ResultView({ practice, rep, progressAtStart }: Props): ReactElement {
  const { left, right } = useSafeAreaInsets();
  // Not measured, which would keep the score waiting for a frame.
  const widthPx = Math.floor(useWindowDimensions().width - left - right) - 2 * PAGE_MARGIN;
  return (
    <>
      <Header title="Rep result" onBack={closeRun} />
      <Report
        rep={rep}
        progressAtStart={progressAtStart}
        widthPx={widthPx}
        notices={<RunNotices practice={practice} />}
      />
      <Deferred>
        <ResultActions practice={practice} rep={rep} />
      </Deferred>
    </>
  );
}
