import { useEffect, useState } from 'react';
import { measureCount } from '@/core/music/summary';
import type { Music } from '@/core/music/types';
import { DEFAULT_MIX } from '@/core/sound/mix';
import { buildTimeline, measureIndexAt } from '@/core/timeline/timeline';
import { carryTempo } from '@/core/timeline/writtenTempo';
import { openAudio, releaseAudio } from '@/store/audio';
import { startTake } from '@/store/take';

const MIX = { ...DEFAULT_MIX, clickLevel: 0.3, lineLevel: 0.6, ownLevel: 1 };
const FOLLOW_EVERY_MS = 50;
const RING_OUT_SECONDS = 1;

interface Playback {
  isPlaying: boolean;
  /** The measure that is sounding, or that last did. */
  measureIndex: number;
  playFrom: (measureIndex: number) => void;
  stop: () => void;
}

/** Plays a piece to its end at its written tempo, with one part in front. */
export function usePlayback(music: Music, partId: string): Playback {
  const [run, setRun] = useState<{ firstIndex: number } | null>(null);
  const [measureIndex, setMeasureIndex] = useState(0);

  useEffect(() => {
    if (!run) return;
    const end = (): void => setRun((current) => (current === run ? null : current));
    const timeline = buildTimeline(music, {
      partId,
      bassDrum: null,
      tempo: carryTempo(music, music.defaultTempo, 0, run.firstIndex),
      loop: { start: run.firstIndex + 1, end: measureCount(music) },
      countInMeasures: 1,
    });
    const request = { timeline, mix: MIX, passes: 1, scored: false, onInterrupted: end };
    const starting = openAudio(false).then((session) => session && startTake(session, request));
    const follower = setInterval(async () => {
      const seconds = ((await starting)?.playedSeconds() ?? Infinity) - timeline.startSeconds;
      if (seconds > timeline.passSeconds + RING_OUT_SECONDS) return end();
      setMeasureIndex(measureIndexAt(timeline, seconds));
    }, FOLLOW_EVERY_MS);
    return () => {
      clearInterval(follower);
      void starting.then((take) => take?.stop());
    };
  }, [run, music, partId]);
  useEffect(() => releaseAudio, []);

  return {
    isPlaying: run !== null,
    measureIndex,
    playFrom(firstIndex) {
      setRun({ firstIndex });
      setMeasureIndex(firstIndex);
    },
    stop: () => setRun(null),
  };
}
