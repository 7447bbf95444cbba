import JSZip from 'jszip';
import { MAX_FILE_BYTES } from '../../music/limits';
import { ImportError } from '../importError';
import { importFile, read } from '../testing/read';
import {
  backup,
  chord,
  endRepeat,
  measureStyle,
  note,
  rest,
  scoreXml,
  snareXml,
  time,
} from '../testing/xml';

const LICK = snareXml(note(2, { lyric: 'R' }) + note(2), note(4) + endRepeat()).replace(
  'Lick',
  'Olé &amp; Co',
);
const declared = (encoding) => LICK.replace('UTF-8', encoding);

function zip(files) {
  const archive = new JSZip();
  for (const [name, content] of Object.entries(files)) archive.file(name, content);
  return archive.generateAsync({
    type: 'nodebuffer',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}

function timewise(xml) {
  return xml
    .replace(/<part id="P1">|<\/part>/g, '')
    .replace(/(<measure .*?>)(.*)<\/measure>/g, '$1<part id="P1">$2</part></measure>')
    .replace(/partwise/g, 'timewise');
}

test.each([
  ['with a byte order mark', () => `\ufeff${LICK}`],
  ['in UTF-16', () => Buffer.from(`\ufeff${declared('UTF-16')}`, 'utf16le')],
  ['in big-endian UTF-16', () => Buffer.from(`\ufeff${declared('UTF-16')}`, 'utf16le').swap16()],
  ['in Latin-1', () => Buffer.from(declared('ISO-8859-1'), 'latin1')],
  [
    'with Windows line ends and single quotes',
    () => LICK.replace(/></g, '>\r\n\t<').replace(/"/g, "'"),
  ],
  ['with character references', () => LICK.replace('é', '&#233;')],
  ['with CDATA', () => LICK.replace('Olé &amp; Co', '<![CDATA[Olé & Co]]>')],
  [
    'with a DOCTYPE',
    () =>
      LICK.replace('?>', '?><!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD" "partwise.dtd">'),
  ],
  ['with comments', () => LICK.replace(/<note /g, '<!-- </measure> --><?editor a > b?><note ')],
  ['timewise', () => timewise(LICK)],
  [
    'compressed',
    () =>
      zip({
        'META-INF/container.xml': '<rootfile full-path="b.xml"/>',
        'a.xml': '<a/>',
        'b.xml': LICK,
      }),
  ],
  ['zipped by hand', () => zip({ 'lick.musicxml': LICK, '__MACOSX/._lick.musicxml': '' })],
])('a file %s reads the same', async (_, write) => {
  const { music } = await importFile(await write());
  expect(music).toEqual((await importFile(LICK)).music);
  expect(music.title).toBe('Olé & Co');
});

test.each([
  ['<movement-title>Ballad</movement-title>', 'Ballad'],
  [
    '<work><work-title>Title</work-title></work><credit><credit-words font-size="9">Arr.</credit-words></credit><credit><credit-words font-size="24">Cadence\n2</credit-words></credit>',
    'Cadence 2',
  ],
  ['<work><work-title>Untitled score</work-title></work>', 'Part 3 closer'],
  [`<movement-title>${'a'.repeat(79)}🥁</movement-title>`, 'a'.repeat(79)],
])('the title: %#', async (header, title) => {
  expect((await read(scoreXml([{ measures: [''] }], header), 'Part_3_closer.xml')).title).toBe(
    title,
  );
});

describe('refusals', () => {
  const SIXTEENTHS = time(64, 4) + note(0.25).repeat(256);
  const MEASURE_REPEAT = measureStyle('<measure-repeat type="start">1</measure-repeat>');

  test.each([
    ['is empty', () => ' \n'],
    ['a PDF', () => '%PDF-1.7'],
    ['a Sibelius file', () => '\x0fSIBELIUS'],
    ['a MuseScore file', () => zip({ 'show.mscx': '<museScore/>' })],
    ['not MusicXML', () => '<html><body>Sign in</body></html>'],
    ['several files', () => zip({ 'a.xml': LICK, 'b.xml': LICK })],
    ['cut off', () => LICK.slice(0, -40)],
    ['cut off', async () => (await zip({ 'a.xml': LICK })).subarray(0, 200)],
    ['line 6', () => LICK.replace('</note>', '')],
    ['damaged', () => LICK.replace('"backward"', 'backward')],
    ['nested deeper', () => snareXml('<a>'.repeat(10_000) + '</a>'.repeat(10_000))],
    ['no measures', () => snareXml()],
    ['Measure 1 has a note whose length', () => snareXml(note(1, { duration: 'long' }))],
    ['Measure 1 has a time signature', () => snareXml(time(4, '0'))],
    ['limit of 256 quarter notes', () => snareXml(note(1, { duration: 1e30 }))],
    ['limit of 2000 measures', () => snareXml(note(4) + endRepeat(1e9))],
    ['limit of 2000 measures', () => snareXml(...Array(2001).fill(''))],
    ['Measure 2 has more than the limit of 256', () => snareXml('', SIXTEENTHS + rest())],
    [
      'Measure 1 has more than the limit of 256',
      () => snareXml(SIXTEENTHS + backup(0.125) + note(0.125)),
    ],
    ['Measure 1 has more than the limit of 256', () => snareXml(note() + chord(1).repeat(3000))],
    ['limit of 500000 notes', () => snareXml(SIXTEENTHS + endRepeat(2000))],
    // The length that can't be read shows that the notes were counted before any was read.
    [
      'limit of 500000 notes',
      () => snareXml(SIXTEENTHS + endRepeat(1999), note(1, { duration: 'long' })),
    ],
    [
      'limit of 500000 notes',
      () =>
        scoreXml([
          { measures: [SIXTEENTHS, ...Array(1999).fill(MEASURE_REPEAT)] },
          { measures: [note(1, { duration: 'long' })] },
        ]),
    ],
    ['limit of 3 MB', () => `<score-partwise>${'<a/>'.repeat(1_000_000)}`],
    ['limit of 200 parts', () => scoreXml(Array(201).fill({ measures: [''] }))],
    ['limit of 50 MB', () => Buffer.alloc(MAX_FILE_BYTES + 1)],
    ['limit of 50 MB', () => zip({ 'a.xml': Buffer.alloc(MAX_FILE_BYTES + 1) })],
  ])('%s (%#)', async (reason, write) => {
    const error = await read(await write()).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(ImportError);
    expect(error.message).toContain(reason);
  });

  test('a notation program’s own file is known by its name, and the advice is to export', async () => {
    await expect(read('?', 'Opener.SIB')).rejects.toMatchObject({
      message: 'This is a Sibelius file, not MusicXML.',
      advice: expect.stringContaining('export it as MusicXML'),
    });
  });

  test('a piece at the limits is accepted', async () => {
    const { measures } = await importFile(snareXml(note(4) + endRepeat(1999), SIXTEENTHS));
    expect([measures.length, measures[1999].events.length]).toEqual([2000, 256]);
  });
});

describe('a long read', () => {
  const LONG = snareXml(...Array(20).fill(note(0.25).repeat(16)));

  beforeEach(() => {
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  });
  afterEach(() => jest.restoreAllMocks());

  test('reports progress that only rises', async () => {
    const shares = [];
    await read(LONG, 'long.xml', { onProgress: (share) => shares.push(share) });
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.at(-1)).toBeCloseTo(1, 1);
  });

  test('lets other work run, which can cancel it', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort());
    await expect(read(LONG, 'long.xml', { signal: controller.signal })).rejects.toThrow('canceled');
  });

  test('can be canceled while it unpacks, with the setImmediate of a phone', async () => {
    const archive = await zip({ 'long.xml': `${LONG}<!-- ${[...Array(100_000).keys()]} -->` });
    jest.spyOn(global, 'setImmediate').mockImplementation((job) => queueMicrotask(job));
    const [controller, shares] = [new AbortController(), new Set()];
    const options = { signal: controller.signal, onProgress: (share) => shares.add(share) };
    setTimeout(() => controller.abort());
    await expect(read(archive, 'long.mxl', options)).rejects.toThrow('canceled');
    expect(shares.size).toBe(1);
  });
});
