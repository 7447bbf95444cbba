// Builds MusicXML for tests. Lengths are printed values in quarter notes: 0.25 is a sixteenth.

import { noteValue } from '../../music/events';

const DIVISIONS = 10080;
const TYPES = { 4: 'whole', 2: 'half', 1: 'quarter', 0.5: 'eighth', 0.25: '16th', 0.125: '32nd' };

const tag = (name, content) => (content ? `<${name}>${content}</${name}>` : '');
const ticks = (quarters) => Math.round(quarters * DIVISIONS);

export function note(length = 1, options = {}) {
  const { at = 'C5', ratio, instrument, head, voice, signs, lyric, tie = [] } = options;
  const { first = '', attributes = '', isRest, isPitched } = options;
  const { duration = ticks(ratio ? (length * ratio[1]) / ratio[0] : length) } = options;
  const { base, dots } = noteValue(length);
  const place = isPitched
    ? tag('pitch', tag('step', at[0]) + tag('octave', at[1]))
    : tag('unpitched', tag('display-step', at[0]) + tag('display-octave', at[1]));
  return [
    `<note ${attributes}>${first}`,
    isRest ? '<rest/>' : place,
    tag('duration', duration),
    ...[tie].flat().map((type) => `<tie type="${type}"/>`),
    instrument === undefined ? '' : `<instrument id="I${instrument}"/>`,
    tag('voice', voice),
    tag('type', TYPES[base]),
    '<dot/>'.repeat(dots),
    ratio &&
      tag('time-modification', tag('actual-notes', ratio[0]) + tag('normal-notes', ratio[1])),
    tag('notehead', head),
    tag('beam', options.beam),
    tag('notations', signs),
    tag('lyric', tag('text', lyric)),
    '</note>',
  ].join('');
}

export const rest = (length = 1, options = {}) => note(length, { ...options, isRest: true });
export const chord = (length, options) => note(length, { ...options, first: '<chord/>' });
export const grace = (options) => note(0.5, { ...options, first: '<grace/>', duration: 0 });
export const backup = (quarters) => tag('backup', tag('duration', ticks(quarters)));
export const forward = (quarters) => tag('forward', tag('duration', ticks(quarters)));

export const articulation = (name) => tag('articulations', `<${name}/>`);
export const tremolo = (slashes, type = 'single') =>
  tag('ornaments', `<tremolo type="${type}">${slashes}</tremolo>`);
export const tupletSign = (type, [actual, normal] = []) =>
  `<tuplet type="${type}">${tag('tuplet-actual', tag('tuplet-number', actual))}${tag('tuplet-normal', tag('tuplet-number', normal))}</tuplet>`;

export const direction = (sign, after = '') =>
  tag('direction', tag('direction-type', sign) + after);
export const words = (text, after) => direction(tag('words', text), after);
export const offset = (quarters) => tag('offset', ticks(quarters));
export const dynamic = (mark, after) => direction(tag('dynamics', `<${mark}/>`), after);
export const wedge = (type) => direction(`<wedge type="${type}"/>`);
export const tempo = (quarterBpm) => `<sound tempo="${quarterBpm}"/>`;
export const time = (num, den) =>
  tag('attributes', tag('time', tag('beats', num) + tag('beat-type', den)));
export const measureStyle = (style) => tag('attributes', tag('measure-style', style));

export const START_REPEAT = '<barline location="left"><repeat direction="forward"/></barline>';
export const endRepeat = (times) =>
  `<barline><repeat direction="backward"${times ? ` times="${times}"` : ''}/></barline>`;
export const ending = (number, type = 'start') =>
  `<barline><ending number="${number}" type="${type}"/></barline>`;

/** Each part is `{ name, kit, measures }`, where `kit` names the instruments that notes refer to by index. */
export function scoreXml(parts, header = '<work><work-title>Lick</work-title></work>') {
  const listed = parts.map(({ name = 'Snare Drum', kit = [] }, p) => {
    const instruments = kit.map(
      (each, i) =>
        `<score-instrument id="I${i}">${tag('instrument-name', each)}</score-instrument>`,
    );
    return `<score-part id="P${p + 1}">${tag('part-name', name)}${instruments.join('')}</score-part>`;
  });
  const written = parts.map(({ measures, divisions = DIVISIONS }, p) => {
    const opening = tag('attributes', tag('divisions', divisions));
    const bars = measures.map(
      (xml, i) => `<measure number="${i + 1}">${i === 0 ? opening : ''}${xml}</measure>`,
    );
    return `<part id="P${p + 1}">\n${bars.join('\n')}\n</part>`;
  });
  const body = [header, tag('part-list', listed.join('')), ...written].join('\n');
  return `<?xml version="1.0" encoding="UTF-8"?>\n<score-partwise version="4.0">\n${body}\n</score-partwise>`;
}

/** A score of one snare part. */
export const snareXml = (...measures) => scoreXml([{ measures }]);
