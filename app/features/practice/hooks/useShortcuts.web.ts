import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { UseShortcuts } from './shortcuts';

const TEMPO_KEYS: Partial<Record<string, 1 | -1>> = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
};

/** These have their own use for space and the arrows. */
const KEYED_CONTROLS = 'input, select, [role="slider"], [role="dialog"]';

/** Space starts and stops, and the arrows change the tempo. */
export const useShortcuts: UseShortcuts = ({ startOrStop, stepTempo }) => {
  const isFocused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const direction = TEMPO_KEYS[event.key];
    if ((!direction && event.key !== ' ') || event.altKey || event.ctrlKey || event.metaKey) return;
    if (event.target instanceof Element && event.target.closest(KEYED_CONTROLS)) return;
    // Otherwise space would also press whichever button was clicked last.
    event.preventDefault();
    event.stopPropagation();
    if (direction) stepTempo(direction);
    else if (!event.repeat) startOrStop();
  });

  useEffect(() => {
    if (!isFocused) return;
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, [isFocused]);
};
