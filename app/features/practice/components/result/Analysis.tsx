import { type ReactElement, useMemo } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { MeasureLabel } from '@/core/music/measureLabels';
import { fairFindings, type ScoredRep } from '@/store/practiceSet';
import { ErrorPlot } from './ErrorPlot';
import { MeasureStrip } from './MeasureStrip';

interface Props {
  rep: ScoredRep;
  labels: MeasureLabel[];
  widthPx: number;
}

/** What to fix, and where. */
export function Analysis({ rep, labels, widthPx }: Props): ReactElement {
  const findings = useMemo(() => fairFindings(rep), [rep]);
  const hasFreeStrokes = rep.timeline.strokes.some(({ free }) => free);
  return (
    <>
      {findings.map(({ text }) => (
        <Notice key={text} kind="caution" icon="bullhorn-outline" message={text} />
      ))}
      <MeasureStrip measures={rep.result.measures} labels={labels} widthPx={widthPx} />
      <ErrorPlot rep={rep} widthPx={widthPx} />
      <Text variant="bodySmall" tone="textMuted">
        Only timing is scored: not sticking, accents or dynamics.
        {hasFreeStrokes && ' Gray rings are strokes too fast to hear apart, which are free.'}
      </Text>
    </>
  );
}
