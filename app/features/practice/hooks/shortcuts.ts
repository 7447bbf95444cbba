export interface Shortcuts {
  startOrStop: () => void;
  stepTempo: (direction: 1 | -1) => void;
}

export type UseShortcuts = (shortcuts: Shortcuts) => void;
