import { useState } from 'react';
import type { Loop } from '@/core/timeline/types';

/** The ways to set a loop: its handles, two taps on the page, or a ready-made range. */
export interface LoopPicker {
  /** As it stands under the finger, which may not be saved yet. */
  loop: Loop;
  /** The index of the measure that was picked last. */
  focusIndex: number;
  awaitsSecondTap: boolean;
  pick: (loop: Loop) => void;
  tapMeasure: (measureIndex: number) => void;
  drag: (edge: keyof Loop, measure: number) => void;
  drop: (edge: keyof Loop, measure: number) => void;
}

interface Picking {
  focus: number;
  dragged?: Loop;
  firstTap?: number;
}

export function useLoopPicker(saved: Loop, save: (loop: Loop) => void): LoopPicker {
  const [{ focus, dragged, firstTap }, setPicking] = useState<Picking>({ focus: saved.start });
  const settle = (loop: Loop, picking: Picking): void => {
    setPicking(picking);
    save(loop);
  };
  return {
    loop: dragged ?? saved,
    focusIndex: focus - 1,
    awaitsSecondTap: firstTap !== undefined,
    pick: (loop) => settle(loop, { focus: loop.start }),
    tapMeasure(measureIndex) {
      const tapped = measureIndex + 1;
      const ends = [firstTap ?? tapped, tapped];
      settle(
        { start: Math.min(...ends), end: Math.max(...ends) },
        { focus: tapped, firstTap: firstTap === undefined ? tapped : undefined },
      );
    },
    drag: (edge, measure) => setPicking({ focus: measure, dragged: { ...saved, [edge]: measure } }),
    drop: (edge, measure) => settle({ ...saved, [edge]: measure }, { focus: measure }),
  };
}
