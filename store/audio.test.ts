import { AppState } from 'react-native';
import { expectTimes } from '@/core/listening/testing/listen';
import { measureOf, musicOf, setupOf } from '@/core/music/testing/build';
import { calibrationTimeline } from '@/core/sound/calibrationTrack';
import { DEFAULT_MIX } from '@/core/sound/mix';
import { buildTimeline } from '@/core/timeline/timeline';
import { EARBUDS, phone, SPEAKER, WIRED } from '@/services/audio/testing/simulatedPhone';
import { isOnSpeaker, openAudio, releaseAudio, suspectLatency, useAudio } from './audio';
import { startCalibration, useCalibration } from './calibration';
import { saveLatency, useLatencies } from './latencies';
import { useMessages } from './messages';
import { useSession } from './session';
import { startTake } from './take';

jest.mock('react-native-audio-api', () =>
  jest.requireActual('@/services/audio/testing/simulatedPhone'),
);
jest.mock('expo-audio', () => jest.requireActual('@/services/audio/testing/simulatedPhone'));
jest.mock('@/services/audio/soundFiles', () =>
  jest.requireActual('@/services/audio/testing/simulatedPhone'),
);
jest.mock('@/services/storage/disk', () => ({
  disk: jest.requireActual('@/services/storage/testing/memoryDisk').memoryDisk(),
}));

const MUSIC = musicOf({ snare: [measureOf([1, 1, 1, 1])] });
/** The count-in and each pass take two seconds. */
const timeline = buildTimeline(MUSIC, setupOf(MUSIC, { tempo: 120 }));
const ROUND_TRIP_MS = 75;
const afterCountIn = (heard) => heard.filter((seconds) => seconds > timeline.startSeconds - 0.1);

/** Starts a take in which the drummer plays every beat, dead in time unless told to wander. */
async function playRep({ beats = 8, wanderSeconds = 0, ...request } = {}) {
  const heard = [];
  const onInterrupted = jest.fn();
  const session = await openAudio(request.scored ?? true);
  const take =
    session &&
    startTake(session, {
      timeline,
      mix: DEFAULT_MIX,
      passes: null,
      scored: true,
      onStroke: (seconds) => heard.push(seconds),
      onInterrupted,
      ...request,
    });
  const played = Array.from(
    { length: beats },
    (_, i) => 2 + i / 2 + wanderSeconds * Math.sin(i * i),
  );
  if (take) phone.drum(played);
  const worstErrorMs = () =>
    Math.max(
      ...played
        .filter((seconds) => seconds < take.heardSeconds())
        .map((seconds, i) => 1000 * Math.abs(heard[i] - seconds)),
    );
  return { take, played, heard, onInterrupted, worstErrorMs };
}

async function expectTrueRep() {
  const rep = await playRep({ beats: 4 });
  await phone.run(4.5 + phone.outputWakeSeconds);
  expect(rep.take.stop()).toEqual({ silent: false });
  expect(rep.heard).toHaveLength(4);
  expect(rep.worstErrorMs()).toBeLessThan(3);
}

async function calibrate(method, taps = []) {
  await startCalibration(method, 'wired');
  phone.drum(taps);
  await phone.run(method === 'taps' ? 16 : 4.5);
  return useCalibration.getState().outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  phone.reset();
  useAudio.setState(useAudio.getInitialState());
  useLatencies.setState(useLatencies.getInitialState());
  saveLatency({ ...WIRED, kind: 'wired' }, ROUND_TRIP_MS);
});

afterEach(async () => {
  releaseAudio();
  await phone.run(1);
  expect([phone.recorder, phone.context, phone.session]).toEqual([null, null, null]);
  expect(phone.listeners.size + jest.getTimerCount()).toBe(0);
});

describe('stroke times on a phone', () => {
  it.each([96, 480, 1024])(
    'hold from start to start with buffers of %i frames',
    async (bufferFrames) => {
      phone.bufferFrames = bufferFrames;
      for (let start = 0; start < 10; start++) {
        await expectTrueRep();
        releaseAudio();
      }
    },
  );

  it.each([
    ['headphones', {}],
    ['the speaker', { output: SPEAKER, leak: 0.2 }],
  ])('hold on %s when the output is slow to wake', async (_, route) => {
    for (const outputWakeSeconds of [0.05, 0.2, 0.7]) {
      Object.assign(phone, route, { outputWakeSeconds, busySeconds: 0 });
      await expectTrueRep();
      releaseAudio();
    }
  });

  it('hold through ten minutes in which the clocks drift 90 ms apart', async () => {
    phone.reset({ inputDrift: 100e-6, outputDrift: -50e-6 });
    const rep = await playRep({ beats: 1200 });
    await phone.run(603);
    expect(rep.heard).toHaveLength(1200);
    expect(rep.worstErrorMs()).toBeLessThan(3);
  });

  it.each([
    [150, 0.001, 600],
    [-150, 0.004, 90],
    [150, 0.012, 90],
  ])(
    'hold on the speaker at %i ppm when strokes within %d s cover the clicks for %i s',
    async (ppm, wanderSeconds, seconds) => {
      phone.reset({ inputDrift: ppm / 1e6, output: SPEAKER, leak: 0.2 });
      const { heard, played } = await playRep({ beats: 2 * seconds, wanderSeconds });
      await phone.run(seconds + 3);
      expectTimes(afterCountIn(heard), played, 3);
    },
  );

  it('hold through a second of held-up callbacks, and through one small dropped buffer', async () => {
    phone.bufferFrames = 96;
    const rep = await playRep({ beats: 20 });
    await phone.run(3);
    phone.recorder.wakeLater(1);
    await phone.run(3);
    phone.recorder.drop(1);
    await phone.run(7);
    expect(rep.onInterrupted).not.toHaveBeenCalled();
    expect(rep.worstErrorMs()).toBeLessThan(3);
  });

  it.each([2, 7, 100])('are not vouched for after %i dropped buffers', async (buffers) => {
    const rep = await playRep({ beats: 20 });
    await phone.run(6.75);
    phone.recorder.drop(buffers);
    await phone.run(4);
    expect(rep.onInterrupted.mock.calls).toEqual([['microphoneLost']]);
    expect(rep.take.heardSeconds()).toBeGreaterThan(6);
    expect(rep.worstErrorMs()).toBeLessThan(3);
  });

  it('move the playhead by the latency', async () => {
    const { take } = await playRep();
    await phone.run(3);
    const outputSeconds = phone.context.currentTime - phone.played[0].when;
    expect(Math.abs(1000 * (outputSeconds - take.playedSeconds()) - ROUND_TRIP_MS)).toBeLessThan(6);
  });
});

describe('a take', () => {
  const toBackground = () => AppState.addEventListener.mock.lastCall[1]('background');

  it.each([
    ['a call', 'interrupted', () => phone.emit('interruption', { type: 'began' })],
    ['a stopped output', 'interrupted', () => (phone.context.frozenAt = performance.now() / 1000)],
    ['unplugged headphones', 'routeChanged', () => phone.connect(SPEAKER, { leak: 0.2 })],
    [
      'a change that Android keeps quiet',
      'routeChanged',
      () => Object.assign(phone, { output: SPEAKER, leak: 0.2 }),
    ],
    ['the background', 'backgrounded', toBackground],
    ['a recorder error', 'microphoneLost', () => phone.recorder.fail()],
    ['a recorder gone quiet', 'microphoneLost', () => phone.recorder.wakeLater(60)],
  ])('ends on %s, keeps what was played, and the next one works', async (_, reason, happen) => {
    const rep = await playRep({ beats: 4 });
    await phone.run(4.75);
    happen();
    await phone.run(2);
    expect(rep.onInterrupted.mock.calls).toEqual([[reason]]);
    expect(rep.take.stop()).toEqual({ silent: false });
    expect(rep.take.heardSeconds()).toBeGreaterThan(4);
    expect(rep.take.heardSeconds()).toBeLessThan(5.1);
    expect(phone.recorder).toBeNull();
    await expectTrueRep();
  });

  it('follows the last on the same recorder, in a session that the silent switch leaves alone', async () => {
    await expectTrueRep();
    const { recorder } = phone;
    await expectTrueRep();
    expect(phone.recorder).toBe(recorder);
    expect(phone.session.iosCategory).toBe('playAndRecord');
  });

  it('asks for the microphone once, and leaves the session fit for playing a reel', async () => {
    for (let start = 0; start < 2; start++) {
      await playRep();
      releaseAudio();
      await phone.run(1);
    }
    expect(phone.permissionRequests).toBe(1);
    expect(phone.options).toEqual({ iosCategory: 'playback', iosMode: 'default' });
  });

  it('leaves the microphone off for Listen, and turns it on for the rep after', async () => {
    const { take } = await playRep({ scored: false, beats: 0 });
    expect([take.scored, phone.recorder, phone.session.iosCategory]).toEqual([
      false,
      null,
      'playback',
    ]);
    await expectTrueRep();
  });

  it.each([
    ['denied', 'isPermitted'],
    ['unavailable', 'isMicrophoneFree'],
  ])('plays unscored while the microphone is %s', async (microphone, setting) => {
    phone[setting] = false;
    const { take } = await playRep({ beats: 0 });
    await phone.run(3);
    expect([take.scored, useAudio.getState().microphone]).toEqual([false, microphone]);
    expect(take.playedSeconds()).toBeGreaterThan(2.5);
    phone[setting] = true;
    await expectTrueRep();
  });

  it('does not start once the player has left, nor twice on a double tap', async () => {
    const abandoned = playRep();
    releaseAudio();
    const reps = await Promise.all([abandoned, playRep(), playRep()]);
    expect(reps.map(({ take }) => take !== null)).toEqual([false, false, true]);
  });

  it('says so when the sound will not start', async () => {
    phone.isInCall = true;
    expect((await playRep()).take).toBeNull();
    expect(useMessages.getState().messages).toEqual([
      expect.stringContaining("Couldn't start the sound"),
    ]);
    phone.isInCall = false;
    await expectTrueRep();
  });
});

describe('latency', () => {
  const { beats, startSeconds } = calibrationTimeline('snare');
  const CLICKS = beats.map(({ seconds }) => startSeconds + seconds);

  it('must be measured on new headphones first, and is kept for each pair', async () => {
    phone.connect(EARBUDS, { outputLatency: 0.285 });
    expect((await playRep()).take).toBeNull();
    expect(useAudio.getState().need).toBe('calibration');

    const { latencyMs } = await calibrate('taps', CLICKS);
    expect(Math.abs(latencyMs - 300)).toBeLessThan(3);
    expect(useSession.getState().profile.latencyMs).toBe(latencyMs);
    await expectTrueRep();

    phone.connect(WIRED, { outputLatency: 0.06 });
    await phone.run(0.25);
    await expectTrueRep();
  });

  it('is replaced by an earbud held to the microphone, and not by a test that fails', async () => {
    expect(await calibrate('clicks')).toEqual({ fault: 'unheard' });
    expect(await calibrate('taps', CLICKS.slice(0, 5))).toEqual({ fault: 'tooFewTaps' });
    await expectTrueRep();

    Object.assign(phone, { leak: 0.05, outputLatency: 0.135 });
    expect(Math.abs((await calibrate('clicks')).latencyMs - 150)).toBeLessThan(3);
    phone.leak = 0;
    await expectTrueRep();
  });

  it('comes from the count-in on the speaker, and is never guessed', async () => {
    phone.connect(SPEAKER, { outputLatency: 0.11 });
    const muted = await playRep({ beats: 4 });
    await phone.run(5);
    expect(muted.onInterrupted.mock.calls).toEqual([['uncalibrated']]);
    expect([muted.heard, useAudio.getState().need]).toEqual([[], 'volume']);

    phone.leak = 0.2;
    await expectTrueRep();
    expect([isOnSpeaker(useAudio.getState()), useAudio.getState().need]).toEqual([true, null]);
  });

  describe('on an output of unknown kind, when taps cover the count-in', () => {
    const UNKNOWN = { id: 'Unknown', name: 'Unknown', category: 'AirPlay' };
    const PLUGGED_IN = { ...UNKNOWN, id: 'Unknown, with headphones' };

    /** No click of the count-in gets through. Later ones do, by `leak`. */
    async function tappedRep(leak) {
      phone.leak = 0;
      const rep = await playRep({ beats: 2 });
      phone.drum([0, 0.5, 1, 1.5]);
      await phone.run(2.25);
      phone.leak = leak;
      await phone.run(3);
      rep.take.stop();
      return rep;
    }

    function expectScored({ onInterrupted, heard, played }) {
      expect(onInterrupted).not.toHaveBeenCalled();
      expectTimes(afterCountIn(heard).slice(0, played.length), played, 3);
    }

    function expectStopped({ onInterrupted, heard }) {
      expect(onInterrupted.mock.calls).toEqual([['uncalibrated']]);
      expect([heard, useAudio.getState().need]).toEqual([[], 'untappedCountIn']);
    }

    beforeEach(async () => {
      phone.connect(UNKNOWN, { leak: 0.2, outputLatency: 0.11 });
      await expectTrueRep();
    });

    it("stays the speaker's for as long as the take before was heard", async () => {
      expectScored(await tappedRep(0.2));
      expectScored(await tappedRep(0));
      expectStopped(await tappedRep(0));
    });

    it("is not the speaker's once a count-in with no taps goes unheard", async () => {
      phone.leak = 0;
      const { onInterrupted } = await playRep({ beats: 0 });
      await phone.run(3);
      expect(onInterrupted.mock.calls).toEqual([['uncalibrated']]);
      expect(useAudio.getState().need).toBe('headphonesNamed');
      expectStopped(await tappedRep(0));
    });

    it("is only the headphones' once they are plugged in", async () => {
      phone.connect(PLUGGED_IN, { outputLatency: 0.2 });
      await phone.run(0.25);
      expectStopped(await tappedRep(0));
      await calibrate('taps', CLICKS);
      expectScored(await tappedRep(0));
    });
  });

  it('is suspected of a large steady lean on Bluetooth only', async () => {
    const steady = { leanMs: 35, spreadMs: 9 };
    await playRep();
    expect(suspectLatency(steady)).toBe(false);

    phone.connect(EARBUDS);
    await phone.run(0.25);
    await playRep();
    expect(
      [{ leanMs: 12, spreadMs: 5 }, { leanMs: 35, spreadMs: 30 }, steady].map(suspectLatency),
    ).toEqual([false, false, true]);
    expect(useAudio.getState().need).toBe('recheck');
  });
});
