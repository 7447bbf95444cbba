import type { DeviceEvents, Microphone } from './platformType';

/** Voice processing would gate soft taps, and bend the sound that the listener has to cancel. */
const UNPROCESSED: MediaTrackConstraints = {
  echoCancellation: false,
  autoGainControl: false,
  noiseSuppression: false,
};

/** Runs on the audio thread, where a block's place on the output's clock is known exactly. */
const CAPTURE_WORKLET = `
const BLOCK_FRAMES = 512;

registerProcessor('capture', class extends AudioWorkletProcessor {
  samples = new Float32Array(BLOCK_FRAMES);
  filled = 0;
  endFrame = 0;

  process([[input]]) {
    if (!input) return true;
    this.samples.set(input, this.filled);
    this.filled += input.length;
    // Chromium leaves currentFrame stale while the page is changing the graph.
    this.endFrame = Math.max(this.endFrame, currentFrame) + input.length;
    if (this.filled === BLOCK_FRAMES) {
      const seconds = (this.endFrame - BLOCK_FRAMES) / sampleRate;
      this.port.postMessage({ samples: this.samples, seconds });
      this.filled = 0;
    }
    return true;
  }
});`;

function loadCaptureWorklet(context: AudioContext): Promise<void> {
  const url = URL.createObjectURL(new Blob([CAPTURE_WORKLET], { type: 'text/javascript' }));
  return context.audioWorklet.addModule(url).finally(() => URL.revokeObjectURL(url));
}

/** Sends the microphone's blocks to `events` until `signal` is aborted. */
export async function startBrowserMicrophone(
  context: AudioContext,
  events: DeviceEvents,
  signal: AbortSignal,
): Promise<Microphone> {
  let stream: MediaStream;
  try {
    stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
  } catch (error) {
    return (error as Error).name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }

  const [track] = stream.getAudioTracks();
  // The player can leave while the browser is still asking.
  if (signal.aborted) {
    track.stop();
    return 'off';
  }
  signal.addEventListener('abort', () => track.stop());
  track.onended = track.onmute = () => events.onInterrupted('microphoneLost');

  await loadCaptureWorklet(context);
  const capture = new AudioWorkletNode(context, 'capture', {
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  capture.port.onmessage = ({ data }) => events.onBlock(data.samples, data.seconds);
  // It puts out silence, but a browser need only run the nodes that lead to the output.
  context.createMediaStreamSource(stream).connect(capture).connect(context.destination);
  return 'on';
}
