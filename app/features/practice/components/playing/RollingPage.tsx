import { memo, type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { loopPage, type ViewSize } from '@/core/practice/loopPage';
import { PLAYHEAD, ScoreRoll } from '@/core/practice/scoreRoll';
import type { RunningSet } from '@/store/practiceSet';
import { radius, usePalette } from '@/theme';
import { useSpacePx } from '../../hooks/useSpacePx';
import { useTakeValue } from '../../hooks/useTakeValue';
import { PAGE_MARGIN } from '../page/Paper';
import { Moving } from './Moving';
import { RollingLine } from './RollingLine';

/** The loop, rolling under the playhead. React draws once a line; frames only move two views. */
export const RollingPage = memo(function RollingPage(
  props: ViewSize & { set: RunningSet },
): ReactElement {
  const { set, widthPx, heightPx } = props;
  const { timeline, passes, take } = set;
  const palette = usePalette();
  const wantedSpacePx = useSpacePx(widthPx);
  const reducesMotion = useReducedMotion();
  const { roll, spacePx } = useMemo(() => {
    const fit = loopPage(timeline, { widthPx, heightPx }, wantedSpacePx);
    const viewHeight = heightPx / fit.spacePx;
    return {
      ...fit,
      roll: new ScoreRoll(timeline, fit.page, viewHeight, passes, { reducesMotion }),
    };
  }, [timeline, passes, widthPx, heightPx, wantedSpacePx, reducesMotion]);
  // Deferred, so that React spreads the next line's work over several frames.
  const place = useDeferredValue(useTakeValue(take, (seconds) => roll.placeAt(seconds)));
  const { lines, playheadX, playheadY, scrollY } = useMemo(() => roll.viewAt(place), [roll, place]);

  const playhead = {
    left: (-PLAYHEAD.width / 2) * spacePx,
    top: -PLAYHEAD.above * spacePx,
    width: PLAYHEAD.width * spacePx,
    height: PLAYHEAD.height * spacePx,
    backgroundColor: palette.primary,
  };

  return (
    <Moving take={take} y={scrollY} unitPx={-spacePx} style={styles.roll}>
      {lines.map(({ key, ...line }) => (
        <RollingLine key={key} {...line} set={set} spacePx={spacePx} />
      ))}
      <Moving
        role="img"
        aria-label="Playhead"
        take={take}
        x={playheadX}
        y={playheadY}
        unitPx={spacePx}
        style={[styles.playhead, playhead]}
      />
    </Moving>
  );
});

const styles = StyleSheet.create({
  roll: { flex: 1, marginHorizontal: PAGE_MARGIN },
  playhead: { position: 'absolute', borderRadius: radius.pill, opacity: 0.6 },
});
