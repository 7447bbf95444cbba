import type { MusicEvent } from '../types';
import type { Change, Draft } from './draft';
import { changeNote } from './notes';
import { without } from './without';

export const MARKS = ['Accent', 'Shot', 'Flam', 'Diddle', 'Buzz'] as const;
type Mark = (typeof MARKS)[number];

interface MarkRule {
  isOn: (event: MusicEvent) => boolean;
  /** Also takes away any mark that can't share a note with it. */
  add: (event: MusicEvent) => MusicEvent;
  remove: (event: MusicEvent) => MusicEvent;
}

const RULES: Record<Mark, MarkRule> = {
  Accent: {
    isOn: ({ accent }) => accent,
    add: (event) => ({ ...event, accent: true }),
    remove: (event) => ({ ...without(event, 'marcato'), accent: false }),
  },
  Shot: {
    isOn: ({ rim }) => rim,
    add: (event) => ({ ...without(event, 'click'), rim: true }),
    remove: (event) => ({ ...event, rim: false }),
  },
  Flam: {
    isOn: ({ graces }) => graces?.length === 1,
    add: (event) => ({ ...event, graces: [{}] }),
    remove: (event) => without(event, 'graces'),
  },
  Diddle: {
    isOn: ({ slashes }) => slashes === 1,
    add: (event) => ({ ...without(event, 'buzz'), slashes: 1 }),
    remove: (event) => without(event, 'slashes'),
  },
  Buzz: {
    isOn: ({ buzz }) => buzz === true,
    add: (event) => ({ ...without(event, 'slashes'), buzz: true }),
    remove: (event) => without(event, 'buzz'),
  },
};

export function hasMark(event: MusicEvent, mark: Mark): boolean {
  return RULES[mark].isOn(event);
}

/** A tied note that gains a mark is struck, or the mark would never be heard. */
export function toggleMark(draft: Draft, mark: Mark): Change {
  const { isOn, add, remove } = RULES[mark];
  return changeNote(draft, (event) => (isOn(event) ? remove(event) : add(without(event, 'tied'))));
}
