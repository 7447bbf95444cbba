import { type AudioContext, AudioRecorder } from 'react-native-audio-api';
import { MicrophoneClock } from './microphoneClock';
import type { DeviceEvents } from './platformType';

const BLOCK_FRAMES = 512;
/**
 * Callbacks can keep step with the output's buffers, so its clock is also read between them,
 * at a period that keeps step with no buffer size.
 */
const OUTPUT_READ_MS = 13;
/** A waking output fills its buffers and then stands still. Past this much, its clock is steady. */
const WAKING_SECONDS = 0.25;

export interface PhoneMicrophone {
  /** The output's clock, held at the time from which the microphone is heard until it gets there. */
  clockSeconds: () => number;
  stop: () => Promise<void>;
}

const nowSeconds = (): number => performance.now() / 1000;

/** Starts the recorder, and then the context. Null if the recorder won't start. */
export async function startPhoneMicrophone(
  context: AudioContext,
  { onBlock, onInterrupted }: DeviceEvents,
): Promise<PhoneMicrophone | null> {
  const { sampleRate } = context;
  const recorder = new AudioRecorder();
  const clock = new MicrophoneClock();
  let steadyFromSeconds = Infinity;
  const isSteady = (): boolean => context.currentTime >= steadyFromSeconds;
  const readOutput = (): void => clock.readOutput(context.currentTime, nowSeconds());
  const timer = setInterval(() => isSteady() && readOutput(), OUTPUT_READ_MS);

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
      if (!isSteady()) return;
      readOutput();
      const seconds = clock.stamp(when, numFrames / sampleRate, nowSeconds());
      if (seconds === null) onInterrupted('microphoneLost', clock.trustedSeconds);
      else onBlock(buffer.getChannelData(0), seconds);
    },
  );

  try {
    if ((await recorder.start()).status === 'error') return null;
    // On iOS the recorder restarts the engine, so even an output that was running wakes again.
    await context.resume();
    steadyFromSeconds = context.currentTime + WAKING_SECONDS;
    return { clockSeconds: () => Math.max(steadyFromSeconds, context.currentTime), stop };
  } finally {
    if (steadyFromSeconds === Infinity) await stop();
  }
}
