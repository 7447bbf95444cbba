import { type BySample, bySample, type SampleBank, type Sound } from '@/core/sound/samples';

/** Plays the app's samples on the audio clock. */
export interface Sampler {
  bank: SampleBank;
  /** It moves in steps of one output buffer. */
  clockSeconds: () => number;
  /** Queues a sound at a time on that clock. Returns the way to call it off. */
  play: (sound: Sound) => () => void;
}

interface GraphNode {
  connect(destination: GraphNode): unknown;
}

interface SampleBuffer {
  getChannelData(channel: number): Float32Array;
}

/** The part of Web Audio that the browser and the phone's library have in common. */
interface Graph<Buffer> {
  sampleRate: number;
  currentTime: number;
  destination: GraphNode;
  createGain(): GraphNode & { gain: { value: number } };
  createBufferSource(): GraphNode & {
    buffer: Buffer | null;
    start(when: number): void;
    stop(): void;
  };
}

/** Phones round a start time down to a frame, so it must not fall a hair short of one. */
const FRAME_MARGIN = 1e-4;

export function samplerOf<Buffer extends SampleBuffer>(
  graph: Graph<Buffer>,
  buffers: BySample<Buffer>,
): Sampler {
  const { sampleRate } = graph;
  return {
    // Copied, because Firefox empties a channel's array once its buffer plays.
    bank: { sampleRate, samples: bySample((name) => buffers[name].getChannelData(0).slice()) },
    clockSeconds: () => graph.currentTime,
    play({ seconds, sample, gain }) {
      const source = graph.createBufferSource();
      const level = graph.createGain();
      source.buffer = buffers[sample];
      level.gain.value = gain;
      source.connect(level);
      level.connect(graph.destination);
      source.start((Math.round(seconds * sampleRate) + FRAME_MARGIN) / sampleRate);
      return () => source.stop();
    },
  };
}
