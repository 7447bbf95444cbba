import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as gallery from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { measureOf, musicOf, setupOf } from '@/core/music/testing/build';
import { LEAD_IN_SECONDS } from '@/core/reel/length';
import { wordsAt } from '@/core/reel/testing/overlays';
import { DEFAULT_MIX } from '@/core/sound/mix';
import { mediaStore as localStore } from '@/dev/mediaStore';
import { composeReel } from '@/modules/reel-composer';
import { phone, WIRED } from '@/services/audio/testing/simulatedPhone';
import { camera } from '@/services/media/testing/simulatedCamera';
import { useAudio } from '@/store/audio';
import { saveLatency } from '@/store/latencies';
import { loadPiece } from '@/store/library';
import { answer, useMessages } from '@/store/messages';
import { saveRep } from '@/store/reps';
import { renderReel } from './testing/renderReel';

jest.mock('react-native-audio-api', () =>
  jest.requireActual('@/services/audio/testing/simulatedPhone'),
);
jest.mock('expo-audio', () => jest.requireMock('react-native-audio-api'));
jest.mock('@/services/audio/soundFiles', () => jest.requireMock('react-native-audio-api'));
jest.mock('expo-camera', () => jest.requireActual('@/services/media/testing/simulatedCamera'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: () => ({ play() {} }) }));
jest.mock('@/modules/reel-composer', () => ({ composeReel: jest.fn() }));
jest.mock('@/services/media/mediaStore', () => ({ mediaStore: null }));
jest.mock('@/services/storage/disk', () => ({
  disk: jest.requireActual('@/services/storage/testing/memoryDisk').memoryDisk(),
}));
jest.mock('@/store/library', () => ({ loadPiece: jest.fn(), useLibrary: jest.fn() }));
jest.mock('@/store/reps', () => ({ saveRep: jest.fn(async () => {}) }));

/** At 240 BPM the count-in and each measure take a second. */
const STROKES = [1, 1.25, 1.5, 1.75];

const button = (name) => screen.queryByRole('button', { name });
const press = (name) => act(async () => void fireEvent.press(button(name)));
const confirm = (isConfirmed) => act(async () => answer(isConfirmed));
const lastJob = () => composeReel.mock.lastCall[0];
const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.uri));

async function wait(seconds) {
  for (let left = seconds; left > 0; left -= 0.5) await act(() => phone.run(0.5));
}

async function open(measureCount = 1) {
  const piece = musicOf({ snare: Array(measureCount).fill(measureOf([1, 1, 1, 1])) });
  loadPiece.mockResolvedValue(piece);
  renderReel({ pieceId: 'piece', setup: setupOf(piece, { tempo: 240 }), mix: DEFAULT_MIX });
  await wait(0.5);
}

/** Presses Record, and drums from the count-in on for so many seconds. */
async function record(seconds = 5.5, strokes = STROKES) {
  await press('Record');
  await wait(2);
  phone.drum(strokes);
  const firstStrokeAt = phone.air[0].at;
  await wait(seconds);
  return firstStrokeAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  phone.reset({ busySeconds: 0 });
  camera.reset();
  useAudio.setState(useAudio.getInitialState());
  useMessages.setState(useMessages.getInitialState());
  saveLatency({ ...WIRED, kind: 'wired' }, 75);
  composeReel.mockImplementation(async ({ outputUri }) => new File(outputUri).create());
  gallery.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  gallery.requestPermissionsAsync.mockResolvedValue({ granted: true });
  jest.requireMock('@/services/media/mediaStore').mediaStore = null;
});

test('a scored rep reaches the composer with picture, sound and score in time', async () => {
  await open();
  expect(camera.props).toMatchObject({ facing: 'front', mode: 'video', mute: true });
  const firstStrokeAt = await record();
  expect(screen.getByText('Score 100%')).toBeOnTheScreen();
  expect(saveRep.mock.calls).toEqual([[expect.objectContaining({ scorePct: 100, xp: 26 })]]);
  expect([camera.props, phone.recorder]).toEqual([null, null]);

  const { soundUri, lengthSeconds, overlay } = lastJob();
  const samples = new Int16Array((await new File(soundUri).bytes()).slice(44).buffer);
  const heardAt = samples.findIndex((sample) => Math.abs(sample) > 5000) / 48_000;
  const seenAt = lengthSeconds - (camera.stoppedAt - firstStrokeAt);
  expect(samples.length / 48_000).toBe(lengthSeconds);
  expect(heardAt).toBeCloseTo(LEAD_IN_SECONDS + STROKES[0], 2);
  expect(Math.abs(seenAt - heardAt)).toBeLessThan(1 / 30);
  expect(wordsAt(overlay, 3)).toContain('100%');
});

test('a saved reel goes to the gallery, and leaving then clears its files unasked', async () => {
  await open();
  await record();
  gallery.Asset.create.mockRejectedValueOnce(new Error('No space left on device'));
  await press('Save to gallery');
  expect(useMessages.getState().messages).toEqual([expect.stringMatching(/^Couldn't save/)]);
  await press('Save to gallery');
  expect(gallery.requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(gallery.Asset.create).toHaveBeenLastCalledWith(lastJob().outputUri);
  expect(screen.getByText('Saved to your gallery.')).toBeOnTheScreen();
  await press('Back');
  expect(filesIn(Paths.cache)).toEqual([]);
});

test.each([
  ['isPermitted', /isn't allowed to use the camera/],
  ['isFree', /another app is using it/],
])('unless the camera %s, Reel mode says why and can be tried again', async (need, reason) => {
  camera[need] = false;
  await open();
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(button('Record')).toBeNull();
  camera[need] = true;
  await press('Try again');
  expect(button('Record')).toBeEnabled();
});

test('with the microphone denied, nothing is filmed', async () => {
  phone.isPermitted = false;
  await open();
  await press('Record');
  expect(screen.getByText(/without the microphone/)).toBeOnTheScreen();
  expect(camera.recording).toBeNull();
});

test.each([true, false])(
  'with the gallery denied (asked now: %s), only sharing is offered',
  async (canAskAgain) => {
    gallery.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
    gallery.requestPermissionsAsync.mockResolvedValue({ granted: false });
    await open();
    await record();
    if (canAskAgain) await press('Save to gallery');
    expect(button('Save to gallery')).toBeNull();
    await press('Share');
    expect(shareAsync.mock.lastCall[0]).toBe(lastJob().outputUri);
    expect(gallery.Asset.create).not.toHaveBeenCalled();
  },
);

test('the take outlasts a full disk and a failed export', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  composeReel.mockImplementationOnce(async ({ outputUri }) => {
    new File(outputUri).create();
    throw new Error('Muxer error');
  });
  await open();
  await record();
  expect(screen.getByText('No space left on device')).toBeOnTheScreen();
  await press('Try again');
  expect(screen.getByText('Muxer error')).toBeOnTheScreen();
  expect(filesIn(Paths.cache)).toEqual([lastJob().footageUri]);
  await press('Try again');
  expect(button('Save to gallery')).toBeOnTheScreen();
  expect(saveRep).toHaveBeenCalledTimes(1);
});

test('discarding asks first, and leaves no file in the cache or the media store', async () => {
  jest.requireMock('@/services/media/mediaStore').mediaStore = localStore;
  await open();
  await record();
  await press('Discard');
  await confirm(false);
  expect(filesIn(Paths.document)).toHaveLength(1);
  await press('Discard');
  await confirm(true);
  expect([Paths.cache, Paths.document].flatMap(filesIn)).toEqual([]);

  await record();
  await press('Save to gallery');
  await press('New reel');
  expect(filesIn(Paths.document)).toHaveLength(1);
});

test('leaving while the reel is composed leaves no file once the composer is through', async () => {
  let finish;
  composeReel.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  await open();
  await record();
  await press('Back');
  await confirm(true);
  new File(lastJob().outputUri).create({ intermediates: true });
  await act(async () => finish());
  expect(filesIn(Paths.cache)).toEqual([]);
});

test.each([
  ['Stop', () => press('Stop'), 'Score 100%'],
  ['a call', () => act(async () => phone.emit('interruption', { type: 'began' })), /^A call/],
])('%s in the second pass keeps the reel and the first pass', async (_, end, words) => {
  await open();
  await press('Passes: more');
  await record(3, [...STROKES, 2, 2.25, 2.5]);
  await end();
  await wait(3);
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(saveRep.mock.lastCall[0].passes).toBe(1);
  expect(button('Save to gallery')).toBeOnTheScreen();
});

test.each([
  ['Start over', () => press('Start over'), /^Runs 0:05/],
  ['a camera failure', () => act(async () => camera.recording.fail()), /^The camera stopped/],
])('%s ends the rep, frees the microphone and leaves no file', async (_, end, words) => {
  await open();
  await record(1.5);
  await end();
  await wait(0.5);
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect([camera.recording, phone.recorder]).toEqual([null, null]);
  expect(filesIn(Paths.cache)).toEqual([]);
  expect(composeReel).not.toHaveBeenCalled();
});

test('a loop of over three minutes is refused before the camera opens', async () => {
  await open(180);
  expect(screen.getByText(/A reel runs up to 3 minutes/)).toBeOnTheScreen();
  expect(camera.props).toBeNull();
});
