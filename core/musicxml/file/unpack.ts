import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import JSZip from 'jszip';
import {
  checkFileSize,
  damaged,
  EXPORT_ADVICE,
  EXPORT_AGAIN_ADVICE,
  ImportError,
} from '../importError';
import type { Pace } from './pace';

declare module 'jszip' {
  // Documented by JSZip, but missing from its types.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** What people pick by mistake, known by its file name or by how it begins. */
const OTHER_FORMATS: { label: string; name: RegExp; opening?: RegExp }[] = [
  { label: 'a PDF', name: /\.pdf$/i, opening: /^%PDF/ },
  { label: 'a MuseScore file', name: /\.msc[zx]$/i, opening: /<museScore/ },
  { label: 'a Sibelius file', name: /\.sib$/i, opening: /^.SIBELIUS/ },
  { label: 'a Finale file', name: /\.musx?$/i, opening: /^ENIGMA/ },
  { label: 'a Dorico file', name: /\.dorico$/i },
  { label: 'a MIDI file', name: /\.midi?$/i, opening: /^MThd/ },
  { label: 'a picture', name: /\.(png|jpe?g|heic)$/i },
];

const SCORE_TAG = /<score-(part|time)wise[\s>]/;
const SCORE_ENTRY = /^(?!META-INF\/|__MACOSX\/).*\.(music)?xml$/i;
const OPENING_LENGTH = 200;

function decode(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, getEncoding(bytes, { defaultEncoding: 'utf-8' }));
}

function notMusicXml(fileNames: string[], text = ''): ImportError {
  const format = OTHER_FORMATS.find(
    ({ name, opening }) =>
      opening?.test(text.slice(0, OPENING_LENGTH)) || fileNames.some((each) => name.test(each)),
  );
  const reason = format ? `This is ${format.label}, not MusicXML.` : 'This file is not MusicXML.';
  return new ImportError(reason, EXPORT_ADVICE);
}

function brokenArchive(): ImportError {
  return damaged("it is cut off, or can't be unpacked.");
}

/** Counts the bytes as they come, since the size that an archive states may be false. */
function inflate(entry: JSZip.JSZipObject, pace: Pace): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    let byteCount = 0;
    stream.on('data', async (chunk, { percent }) => {
      // JSZip yields with setImmediate, which on phones lets nothing else run.
      stream.pause();
      try {
        byteCount += chunk.length;
        checkFileSize(byteCount);
        await pace(percent / 100);
        stream.resume();
      } catch (error) {
        reject(error);
      }
    });
    stream.accumulate().then(resolve, () => reject(brokenArchive()));
  });
}

async function unzipScore(bytes: Uint8Array, fileName: string, pace: Pace): Promise<Uint8Array> {
  const archive = await JSZip.loadAsync(bytes).catch(() => Promise.reject(brokenArchive()));
  const container = archive.file('META-INF/container.xml');
  const listing = container ? decode(await inflate(container, () => pace(0))) : '';
  const scores = archive.file(SCORE_ENTRY);
  const listed = archive.file(/full-path\s*=\s*(["'])(.*?)\1/.exec(listing)?.[2] ?? '');
  if (listed || scores.length === 1) return inflate(listed ?? scores[0], pace);
  if (scores.length === 0 || container)
    throw notMusicXml([fileName, ...Object.keys(archive.files)]);
  throw new ImportError('This archive holds several files.', 'Unpack it, and pick one score.');
}

/** The MusicXML text of a plain or compressed file. */
export async function unpack(bytes: Uint8Array, fileName: string, pace: Pace): Promise<string> {
  checkFileSize(bytes.length);
  const isZip = String.fromCharCode(bytes[0], bytes[1]) === 'PK';
  const text = decode(isZip ? await unzipScore(bytes, fileName, pace) : bytes);
  if (!/\S/.test(text)) throw new ImportError('The file is empty.', EXPORT_AGAIN_ADVICE);
  if (!SCORE_TAG.test(text)) throw notMusicXml([fileName], text);
  return text;
}
