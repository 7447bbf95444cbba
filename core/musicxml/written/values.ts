import { valueLength } from '../../music/events';

const VALUE_NAMES = [
  ...['1024th', '512th', '256th', '128th', '64th', '32nd', '16th', 'eighth'],
  ...['quarter', 'half', 'whole', 'breve', 'long', 'maxima'],
];
const QUARTER = VALUE_NAMES.indexOf('quarter');

/** A MusicXML note value in quarter notes; 0 when the name is not one. */
export function namedLength(name: string, dots = 0): number {
  const index = VALUE_NAMES.indexOf(name);
  return index < 0 ? 0 : valueLength({ base: 2 ** (index - QUARTER), dots });
}
