import { type AudioContext, AudioRecorder } from 'react-native-audio-api';
import { MicrophoneClock } from './microphoneClock';
import type { DeviceEvents } from './platformType';

const BLOCK_FRAMES = 512;
/** Callbacks can keep step with the output's buffers, so its clock is also read between them. */
const OUTPUT_READ_MS = 15;

const nowSeconds = (): number => performance.now() / 1000;

/** Starts the recorder, and then the context. Returns the way to stop, or null if it won't start. */
export async function startPhoneMicrophone(
  context: AudioContext,
  { onBlock, onInterrupted }: DeviceEvents,
): Promise<(() => Promise<void>) | null> {
  const { sampleRate } = context;
  const recorder = new AudioRecorder();
  let clock: MicrophoneClock | null = null;
  const readOutput = (): void => clock?.readOutput(context.currentTime, nowSeconds());
  const timer = setInterval(readOutput, OUTPUT_READ_MS);

  async function stop(): Promise<void> {
    clearInterval(timer);
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    await recorder.stop();
  }

  recorder.onError(() => onInterrupted('microphoneLost'));
  recorder.onAudioReady(
    { sampleRate, bufferLength: BLOCK_FRAMES, channelCount: 1 },
    ({ buffer, numFrames, when }) => {
      if (!clock) return;
      readOutput();
      const seconds = clock.stamp(when, numFrames / sampleRate, nowSeconds());
      if (seconds === null) onInterrupted('microphoneLost', clock.trustedSeconds);
      else onBlock(buffer.getChannelData(0), seconds);
    },
  );

  try {
    if ((await recorder.start()).status === 'error') return null;
    // On iOS the recorder restarts the engine, so the clocks are joined only once both run.
    await context.resume();
    clock = new MicrophoneClock();
    return stop;
  } finally {
    if (!clock) await stop();
  }
}
