import { tempoUnit } from '../../music/meter';
import { MIN_TEMPO } from '../../music/tempo';
import type { TimeSig } from '../../music/types';
import { textOf, type XmlElement } from '../file/xml';
import type { TempoSign } from './types';
import { namedLength } from './values';

/** Notes as typed in a tempo: the symbol, or its letter in a music text font. */
const TYPED_UNITS: Partial<Record<string, number>> = { '♩': 1, q: 1, '♪': 0.5, e: 0.5, h: 2 };
const TYPED_EQUATION = /(?:^|[\s(])([♩♪qeh])?\s?(\.)?\s?=\s?(?:ca?\.?\s?)?(\d{2,3})\b/;
const TYPED_BPM = /\bbpm\W{0,3}(\d{2,3})\b|\b(\d{2,3})\s?bpm\b/i;
const MAX_QUARTER_BPM = 2000;

export function numberedTempo(beat: number, quarterBpm: number): TempoSign | null {
  return quarterBpm >= 1 && quarterBpm <= MAX_QUARTER_BPM ? { beat, quarterBpm } : null;
}

/** "Quarter = 120", or a change of pulse such as "quarter = dotted quarter". */
export function readMetronome(metronome: XmlElement, beat: number): TempoSign | null {
  const units: { name: string; dots: number }[] = [];
  for (const { name, text } of metronome.children) {
    if (name === 'beat-unit') units.push({ name: text, dots: 0 });
    if (name === 'beat-unit-dot' && units.length > 0) units[units.length - 1].dots++;
  }
  const [unit, newUnit] = units.map(({ name, dots }) => namedLength(name, dots));
  if (unit && newUnit) return { beat, factor: newUnit / unit };
  const perMinute = /\d+([.,]\d+)?/.exec(textOf(metronome, 'per-minute'));
  return perMinute && numberedTempo(beat, unit * Number(perMinute[0].replace(',', '.')));
}

/** A tempo that is only typed as text. */
export function tempoInWords(text: string, beat: number, timeSig: TimeSig): TempoSign | null {
  if (/\ba tempo\b/i.test(text)) return { beat, factor: 1 };
  if (/\btempo (i|1|primo)\b/i.test(text)) return { beat, isFirstTempo: true };
  const [, before, after] = TYPED_BPM.exec(text) ?? [];
  const [, symbol = '', dot, count = before ?? after] = TYPED_EQUATION.exec(text) ?? [];
  const unit = TYPED_UNITS[symbol];
  // Without a note or "BPM", an equation may be a stick height: "accents = 12".
  if (!unit && !before && !after && Number(count) < MIN_TEMPO) return null;
  return numberedTempo(beat, Number(count) * (unit ? unit * (dot ? 1.5 : 1) : tempoUnit(timeSig)));
}

export function rampInWords(text: string, beat: number): TempoSign | null {
  if (/\b(rit|ritard(ando)?|riten(uto)?|rall(entando)?|allarg(ando)?)\b/i.test(text)) {
    return { beat, ramp: 'rit.' };
  }
  return /\b(accel(erando)?|stringendo)\b/i.test(text) ? { beat, ramp: 'accel.' } : null;
}
