import { expect, type Page } from '@playwright/test';
import { CLICK_SAMPLES, SAMPLE_NAMES, type SampleName } from '@/core/sound/samples';
import { samplePath } from '@/dev/cli/sampleBank';
import { readWav } from '@/dev/cli/wav';
import { button, tab } from './app';
import { type Fingerprint, installRoom, type Recording, type Settings } from './room';

export type Drummer = Awaited<ReturnType<typeof simulateDrummer>>;

/** A rep time, alone or with a gain and a sound: the name of one of the app's, or a WAV's path. */
export type Stroke = number | { seconds: number; gain?: number; sound?: string };

const USUAL_SETTINGS: Settings = { route: 'headphones', delayMs: 60, speakerGain: 0.25 };
const USUAL_STROKE = { gain: 0.5, sound: 'snareShot' };

function fingerprintOf(name: SampleName): Fingerprint {
  const { sampleRate, samples } = readWav(samplePath(name));
  const power = samples.reduce((sum, x) => sum + x * x, 0) / samples.length;
  return { name, power, seconds: samples.length / sampleRate };
}

function recordingOf(sound: string): Recording {
  const name = SAMPLE_NAMES.find((known) => known === sound);
  const { sampleRate, samples } = readWav(name ? samplePath(name) : sound);
  return { sampleRate, samples: [...samples] };
}

/** Puts a drummer and a pair of ears in front of a page. Call it before the page is opened. */
export async function simulateDrummer(
  page: Page,
  {
    microphone = 'allowed',
    ...settings
  }: Partial<Settings> & { microphone?: 'allowed' | 'denied' } = {},
) {
  const room = {
    settings: { ...USUAL_SETTINGS, ...settings },
    fingerprints: SAMPLE_NAMES.map(fingerprintOf),
  };
  // tsx, which runs the benchmarks, wraps each function in a `__name` that the page lacks.
  await page.addInitScript(
    `{ const __name = (f) => f; (${installRoom})(${JSON.stringify(room)}); }`,
  );
  await page.context().grantPermissions(microphone === 'allowed' ? ['microphone'] : []);

  return {
    /** Holds from the next take on. */
    set: (changes: Partial<Settings>) =>
      page.evaluate((changes) => void Object.assign(window.room.settings, changes), changes),

    /** One list of strokes for each of the next takes, in turn. After those, the drummer is silent. */
    async willPlay(...takes: Stroke[][]) {
      const plans = takes.map((strokes) =>
        strokes
          .map((stroke) => ({
            ...USUAL_STROKE,
            ...(typeof stroke === 'number' ? { seconds: stroke } : stroke),
          }))
          .sort((a, b) => a.seconds - b.seconds),
      );
      const sounds = [...new Set(plans.flat().map(({ sound }) => sound))];
      const recordings = Object.fromEntries(sounds.map((sound) => [sound, recordingOf(sound)]));
      await page.evaluate(
        (json) => void Object.assign(window.room, JSON.parse(json)),
        JSON.stringify({ plans, recordings }),
      );
    },

    /** For each take so far, the sounds that the app has really played, in rep time. */
    async heard() {
      const takes = await page.evaluate(() =>
        window.room.takes.map(({ origin, context, sounds }) =>
          sounds
            .filter(({ when, isCancelled }) => !isCancelled && when <= context.currentTime)
            .map(({ when, sample, isLate }) => ({ seconds: when - origin, sample, isLate })),
        ),
      );
      return takes.map((sounds) =>
        sounds.map((sound) => ({
          ...sound,
          isClick: CLICK_SAMPLES.some((click) => click === sound.sample),
        })),
      );
    },

    /** Waits until a take (from 0), or else the latest, has played up to a rep time. */
    waitUntil: (repSeconds: number, takeIndex = -1) =>
      page.waitForFunction(
        ([repSeconds, takeIndex]) => {
          const take = window.room.takes.at(takeIndex);
          return take && take.context.currentTime - take.origin >= repSeconds;
        },
        [repSeconds, takeIndex],
        { polling: 20, timeout: 1000 * repSeconds + 30_000 },
      ),

    forgetTakes: () => page.evaluate(() => void (window.room.takes = [])),

    unplugMicrophone: () =>
      page.evaluate(() => window.room.tracks.at(-1)?.dispatchEvent(new Event('ended'))),

    isMicrophoneOn: () =>
      page.evaluate(() => window.room.tracks.some(({ readyState }) => readyState === 'live')),
  };
}

/** From any tab. */
export async function openCalibration(page: Page) {
  await tab(page, 'Profile').click();
  await page.getByRole('button', { name: /calibrat|latency/i }).click();
}

/** From any tab and back to Home in about five seconds, by holding an earbud to the microphone. */
export async function calibrateHeadphones(
  page: Page,
  drummer: Drummer,
  kind: 'Wired' | 'Bluetooth' = 'Wired',
) {
  await openCalibration(page);
  await page.getByRole('radio', { name: kind }).click();
  await page.getByRole('radio', { name: 'Earbud to mic' }).click();
  await drummer.set({ route: 'speaker' });
  await button(page, 'Start the test').click();
  await expect(page.getByText(/headphones calibrated/)).toBeVisible();
  await button(page, 'Done').click();
  await drummer.set({ route: 'headphones' });
  await drummer.forgetTakes();
  await tab(page, 'Home').click();
}
