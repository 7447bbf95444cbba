import type { SampleName } from '@/core/sound/samples';

export interface Settings {
  /** On the speaker, the microphone also hears the app. */
  route: 'headphones' | 'speaker';
  /** How late everything reaches the microphone. */
  delayMs: number;
  speakerGain: number;
}

/** What tells one of the app's samples from the others once it is decoded. */
export interface Fingerprint {
  name: SampleName;
  power: number;
  seconds: number;
}

export interface Recording {
  sampleRate: number;
  samples: number[];
  buffer?: AudioBuffer;
}

interface QueuedSound {
  when: number;
  sample: SampleName;
  isLate: boolean;
  isCancelled?: boolean;
}

interface Room {
  settings: Settings;
  plans: { seconds: number; gain: number; sound: string }[][];
  recordings: Record<string, Recording>;
  takes: { origin: number; context: AudioContext; sounds: QueuedSound[] }[];
  tracks: MediaStreamTrack[];
}

declare global {
  var room: Room;
}

/**
 * Runs in the page before the app. It stands between the app's Web Audio graph and the hardware:
 * it notes what is played, and fills the microphone with a drummer, the loudspeaker and faint noise.
 */
export function installRoom({
  settings,
  fingerprints,
}: {
  settings: Settings;
  fingerprints: Fingerprint[];
}): void {
  /** The app queues a take's first click just ahead of time, and all later sounds well ahead. */
  const FIRST_CLICK_WITHIN_SECONDS = 0.25;
  const LOOKAHEAD_SECONDS = 3;
  const NOISE_LEVEL = 0.0003;

  const room: Room = { settings, plans: [], recordings: {}, takes: [], tracks: [] };
  window.room = room;

  let seed = 1;
  const random = () => (seed = (seed * 16807) % 2147483647) / 2147483647;
  const hiss = {
    sampleRate: 44_100,
    samples: Array.from({ length: 44_100 }, () => NOISE_LEVEL * (random() - 0.5)),
  };

  const names = new WeakMap<AudioBuffer, SampleName>();
  function nameOf(buffer: AudioBuffer): SampleName {
    if (!names.has(buffer)) {
      const power = buffer.getChannelData(0).reduce((sum, x) => sum + x * x, 0) / buffer.length;
      const distance = (print: Fingerprint): number =>
        1000 * Math.abs(print.seconds - buffer.duration) + Math.abs(Math.log(print.power / power));
      names.set(buffer, fingerprints.toSorted((a, b) => distance(a) - distance(b))[0].name);
    }
    return names.get(buffer)!;
  }

  // Through the loudspeaker, the app's silent capture node would close a cycle, which Chromium
  // delays by 3 ms. It runs there just as well unconnected.
  Object.assign(AudioWorkletNode.prototype, { connect: () => undefined });

  window.AudioContext = class extends AudioContext {
    air = new GainNode(this);
    output = new GainNode(this);
    delay = new DelayNode(this);
    leak = new GainNode(this, { gain: 0 });
    hands = new GainNode(this);

    constructor(options?: AudioContextOptions) {
      super(options);
      this.output.connect(super.destination);
      this.output.connect(this.delay).connect(this.leak).connect(this.air);

      const buffer = this.bufferOf(hiss);
      const noise = new AudioBufferSourceNode(this, { buffer, loop: true });
      noise.connect(this.air);
      noise.start();
    }

    get destination(): AudioDestinationNode {
      return this.output as AudioNode as AudioDestinationNode;
    }

    createMediaStreamSource(stream: MediaStream): MediaStreamAudioSourceNode {
      room.tracks.push(...stream.getAudioTracks());
      return this.air as AudioNode as MediaStreamAudioSourceNode;
    }

    createBufferSource(): AudioBufferSourceNode {
      const source = super.createBufferSource();
      const { start, stop } = AudioBufferSourceNode.prototype;
      let sound: QueuedSound;
      source.start = (when = 0) => {
        start.call(source, when);
        sound = { when, sample: nameOf(source.buffer!), isLate: when < this.currentTime };
        const isSoon = when - this.currentTime < FIRST_CLICK_WITHIN_SECONDS;
        if (sound.sample === 'clickAccent' && isSoon) this.beginTake(when);
        room.takes.at(-1)!.sounds.push(sound);
      };
      source.stop = () => {
        sound.isCancelled = sound.when >= this.currentTime;
        stop.call(source);
      };
      return source;
    }

    bufferOf({ sampleRate, samples }: Recording): AudioBuffer {
      const buffer = new AudioBuffer({ sampleRate, length: samples.length });
      buffer.getChannelData(0).set(samples);
      return buffer;
    }

    beginTake(origin: number): void {
      const take = { origin, context: this, sounds: [] };
      room.takes.push(take);
      const toFrame = (seconds: number): number =>
        Math.round(seconds * this.sampleRate) / this.sampleRate;
      const delaySeconds = toFrame(room.settings.delayMs / 1000);
      this.delay.delayTime.value = delaySeconds;
      this.leak.gain.value = room.settings.route === 'speaker' ? room.settings.speakerGain : 0;
      this.hands.disconnect();
      this.hands = new GainNode(this);
      this.hands.connect(this.air);

      const { plans, recordings } = room;
      const strokes = plans.shift() ?? [];
      const playAhead = () => {
        if (take !== room.takes.at(-1) || this.state === 'closed') return;
        while (origin + strokes[0]?.seconds < this.currentTime + LOOKAHEAD_SECONDS) {
          const { seconds, gain, sound } = strokes.shift()!;
          const recording = recordings[sound];
          recording.buffer ??= this.bufferOf(recording);
          const source = new AudioBufferSourceNode(this, { buffer: recording.buffer });
          source.connect(new GainNode(this, { gain })).connect(this.hands);
          source.start(toFrame(origin + seconds + delaySeconds));
        }
        if (strokes.length > 0) setTimeout(playAhead, 250);
      };
      playAhead();
    }
  };
}
