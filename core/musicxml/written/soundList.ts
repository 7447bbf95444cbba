import { MAX_SOUNDS_IN_PART } from '../../music/limits';
import { child, textOf, type XmlElement } from '../file/xml';
import { BATTERY_ONLY_ADVICE, ImportError } from '../importError';
import { tidy } from '../text';
import type { Sound } from '../types';
import type { PartHeading } from './header';

function stepsAboveC0(step: string, octave: string): number {
  return 7 * Number(octave) + 'CDEFGAB'.indexOf(step);
}

const TREBLE_MIDDLE_LINE = stepsAboveC0('B', '4');
const BASS_MIDDLE_LINE = stepsAboveC0('D', '3');

function headOf(note: XmlElement): string {
  if (note.attributes['print-object'] === 'no') return 'hidden';
  return child(note, 'cue') ? 'cue' : textOf(note, 'notehead') || 'normal';
}

/** Collects the different sounds that one part's notes use. */
export class SoundList {
  /** Whether the part has shown a percussion clef or an unpitched note. */
  isPercussion = false;
  private middleLine = TREBLE_MIDDLE_LINE;
  private readonly found = new Map<string, Sound>();
  private readonly heading: PartHeading;

  constructor(heading: PartHeading) {
    this.heading = heading;
  }

  setClef(sign: string): void {
    this.isPercussion ||= sign === 'percussion';
    this.middleLine = sign === 'F' ? BASS_MIDDLE_LINE : TREBLE_MIDDLE_LINE;
  }

  soundOf(note: XmlElement): Sound {
    const name = this.heading.instruments.get(child(note, 'instrument')?.attributes.id ?? '') ?? '';
    const head = headOf(note);
    const height = this.heightOf(note);
    const key = `${height} ${head} ${name}`;
    return this.found.get(key) ?? this.add(key, { key: tidy(key), name, height, head: tidy(head) });
  }

  highestFirst(): Sound[] {
    return [...this.found.values()].sort((a, b) => b.height - a.height);
  }

  private heightOf(note: XmlElement): number {
    const unpitched = child(note, 'unpitched');
    const pitch = unpitched ?? child(note, 'pitch');
    this.isPercussion ||= unpitched !== undefined;
    const step = textOf(pitch, unpitched ? 'display-step' : 'step');
    const octave = textOf(pitch, unpitched ? 'display-octave' : 'octave');
    return (step && stepsAboveC0(step, octave) - this.middleLine) || 0;
  }

  private add(key: string, sound: Sound): Sound {
    if (this.found.set(key, sound).size <= MAX_SOUNDS_IN_PART) return sound;
    const reason = `${this.heading.name} has more than the limit of ${MAX_SOUNDS_IN_PART} different notes.`;
    throw new ImportError(reason, BATTERY_ONLY_ADVICE);
  }
}
