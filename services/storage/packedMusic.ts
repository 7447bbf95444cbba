import type { Measure, Music, MusicEvent, Part } from '@/core/music/types';
import type { Packing } from './record';

interface MusicOf<Event> extends Omit<Music, 'parts'> {
  parts: (Omit<Part, 'measures'> & {
    measures: (Omit<Measure, 'events'> & { events: Event[] })[];
  })[];
}

function mapEvents<From, To>(music: MusicOf<From>, change: (event: From) => To): MusicOf<To> {
  const parts = music.parts.map((part) => ({
    ...part,
    measures: part.measures.map((measure) => ({ ...measure, events: measure.events.map(change) })),
  }));
  return { ...music, parts };
}

/** Drum music uses the same few notes over and over. Each is stored once, and measures point to it. */
export const PACKED_MUSIC: Packing<Music, MusicOf<number> & { events: MusicEvent[] }> = {
  format: 2,
  pack(music) {
    const events: MusicEvent[] = [];
    const indexes: Record<string, number> = {};
    const indexOf = (event: MusicEvent): number =>
      (indexes[JSON.stringify(event)] ??= events.push(event) - 1);
    return { ...mapEvents(music, indexOf), events };
  },
  unpack: ({ events, ...music }) => mapEvents(music, (index) => events[index]),
};
