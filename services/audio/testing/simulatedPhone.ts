// Stands in for react-native-audio-api under fake timers, as its C++ and Kotlin source behaves.
import { bySample } from '@/core/sound/samples';
import { loadSampleBank } from '@/dev/cli/sampleBank';

const RATE = 48_000;
const { samples: SAMPLES } = loadSampleBank();

export const SPEAKER = { id: 'Speaker', name: 'Speaker', category: 'Speaker' };
export const WIRED = { id: 'Wired', name: 'Headphones', category: 'Headphones' };
export const EARBUDS = { id: 'a4:c3-tacl', name: 'Earbuds', category: 'BluetoothA2DPOutput' };

const now = () => performance.now() / 1000;
let seed = 1;
const random = () => (seed = (seed * 16807) % 2147483647) / 2147483647;
const NOISE = Float32Array.from({ length: 2 * RATE }, () => 0.0003 * (random() - 0.5));

const USUAL = {
  output: WIRED,
  isPermitted: true,
  isMicrophoneFree: true,
  isInCall: false,
  /** How much of the output reaches the microphone. */
  leak: 0,
  outputLatency: 0.06,
  inputLatency: 0.015,
  bufferFrames: 256,
  /** How much longer than the microphone the output takes to get going. */
  outputWakeSeconds: 0,
  /** How much faster than the system's clock each side's crystal runs. */
  outputDrift: 0,
  inputDrift: 0,
  /** The app is busy for up to this long, a few times a second, and callbacks bunch up. */
  busySeconds: 0.08,
};

export const phone = {
  reset(changes = {}) {
    seed = 1;
    const idle = {
      listeners: new Set(),
      air: [],
      played: [],
      context: null,
      recorder: null,
      session: null,
      permissionRequests: 0,
    };
    Object.assign(phone, USUAL, idle, changes);
  },
  emit(name, event) {
    for (const listener of [...phone.listeners]) if (listener.name === name) listener.call(event);
  },
  connect(output, changes = {}) {
    Object.assign(phone, { output }, changes);
    phone.emit('routeChange', { reason: 'NewDeviceAvailable' });
  },
  /** Strokes dead in time with what the player hears of the take that has just started. */
  drum(repSeconds) {
    const origin = phone.played.find(
      ({ when, isStopped }) => when > phone.context.currentTime && !isStopped,
    ).when;
    for (const seconds of repSeconds) {
      phone.air.push({
        at: phone.context.heardAt(origin + seconds),
        samples: SAMPLES.snareShot,
        gain: 0.5,
      });
    }
  },
  async run(seconds) {
    for (let left = 1000 * seconds; left > 0; left -= 250) {
      jest.advanceTimersByTime(Math.min(250, left));
      for (let turn = 0; turn < 20; turn++) await Promise.resolve();
    }
  },
};

export class AudioContext {
  sampleRate = RATE;
  destination = {};
  startedAt = Infinity;
  frozenAt = Infinity;

  constructor() {
    phone.context = this;
  }
  /** It counts rendered frames, so it jumps a whole buffer at a time. */
  get currentTime() {
    const frames =
      (Math.min(now(), this.frozenAt) - this.startedAt) * RATE * (1 + phone.outputDrift);
    return Math.max(0, (Math.floor(frames / phone.bufferFrames) * phone.bufferFrames) / RATE);
  }
  heardAt(when) {
    return this.startedAt + when / (1 + phone.outputDrift) + phone.outputLatency;
  }
  async resume() {
    this.startedAt = Math.min(this.startedAt, now() + phone.outputWakeSeconds + 0.1 * random());
  }
  async close() {
    phone.context = null;
  }
  createGain() {
    return { gain: { value: 1 }, connect() {} };
  }
  createBufferSource() {
    const sound = {};
    const source = {
      connect: (level) => (sound.gain = level.gain.value * phone.leak),
      start: (when) => {
        const frame = Math.floor(Math.max(when, this.currentTime) * RATE);
        Object.assign(sound, { when, frame, at: this.heardAt(frame / RATE), ...source.buffer });
        phone.played.push(sound);
        if (sound.gain > 0) phone.air.push(sound);
      },
      stop: () => Object.assign(sound, { isStopped: true, gain: 0 }),
    };
    return source;
  }
}

export class AudioRecorder {
  captured = 0;
  emitted = 0;

  onAudioReady({ bufferLength }, callback) {
    Object.assign(this, { bufferLength, callback });
  }
  clearOnAudioReady() {
    this.callback = null;
  }
  onError(callback) {
    this.fail = callback;
  }
  clearOnError() {}
  async start() {
    if (!phone.isMicrophoneFree) return { status: 'error', message: 'Failed to open audio stream' };
    phone.recorder = this;
    this.startedAt = now() + 0.1 * random();
    this.wakeLater();
    return { status: 'success' };
  }
  async stop() {
    clearTimeout(this.timer);
    phone.recorder = null;
  }
  /** Dropped frames leave no gap in `when`. */
  drop(buffers) {
    this.captured += buffers * phone.bufferFrames;
  }
  timeOf(frame) {
    return this.startedAt + frame / RATE / (1 + phone.inputDrift);
  }
  get nextBlockAt() {
    const buffers = Math.ceil((this.captured + this.bufferLength) / phone.bufferFrames);
    return this.timeOf(buffers * phone.bufferFrames) + phone.inputLatency;
  }
  wakeLater(lateSeconds = random() * (random() < 0.05 ? phone.busySeconds : 0.004)) {
    clearTimeout(this.timer);
    this.timer = setTimeout(
      () => {
        while (this.nextBlockAt <= now()) this.emitBlock();
        if (phone.recorder === this) this.wakeLater();
      },
      Math.ceil(1000 * (this.nextBlockAt + lateSeconds - now())),
    );
  }
  emitBlock() {
    const { bufferLength: numFrames } = this;
    const block = NOISE.slice(this.captured % RATE, (this.captured % RATE) + numFrames);
    const from = this.timeOf(this.captured);
    phone.air = phone.air.filter(({ at }) => at > from - 1);
    for (const { at, samples, gain } of phone.air) {
      if (at > from + numFrames / RATE) continue;
      const offset = Math.round((at - from) * RATE);
      const end = Math.min(numFrames, offset + samples.length);
      for (let i = Math.max(0, offset); i < end; i++) block[i] += gain * samples[i - offset];
    }
    const when = this.emitted / RATE;
    this.captured += numFrames;
    this.emitted += numFrames;
    this.callback?.({ buffer: { getChannelData: () => block }, numFrames, when });
  }
}

// These two stand in for expo-audio.
export const getRecordingPermissionsAsync = async () => ({
  granted: phone.isPermitted && phone.permissionRequests > 0,
});

export function requestRecordingPermissionsAsync() {
  phone.permissionRequests++;
  return getRecordingPermissionsAsync();
}

/** Jest gives every asset the same number, so here each file is its sample's name. */
export const SOUND_FILES = bySample((name) => name);

export const decodeAudioData = async (name) => ({
  name,
  samples: SAMPLES[name],
  getChannelData: () => SAMPLES[name],
});

export const AudioManager = {
  setAudioSessionOptions: (options) => (phone.options = options),
  async setAudioSessionActivity(isActive) {
    if (phone.isInCall) throw new Error('Session activation failed');
    phone.session = isActive ? phone.options : null;
  },
  observeAudioInterruptions() {},
  addSystemEventListener(name, call) {
    const listener = { name, call };
    phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
  getDevicesInfo: async () => ({ currentOutputs: [phone.output], availableOutputs: [] }),
};
