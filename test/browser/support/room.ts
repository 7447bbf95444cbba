/**
 * Runs in the page before the app. It stands between the app's Web Audio graph and the hardware:
 * it notes what is played, and fills the microphone with a drummer, the loudspeaker and faint noise.
 */
export function installRoom({ settings, fingerprints }) {
  /** The app queues a take's first click just ahead of time, and all later sounds well ahead. */
  const FIRST_CLICK_WITHIN_SECONDS = 0.25;
  const LOOKAHEAD_SECONDS = 3;
  const NOISE_LEVEL = 0.0003;

  const room = { settings, plans: [], recordings: {}, takes: [], tracks: [] };
  window.room = room;

  const names = new WeakMap();
  function nameOf(buffer) {
    if (!names.has(buffer)) {
      const power = buffer.getChannelData(0).reduce((sum, x) => sum + x * x, 0) / buffer.length;
      const distance = (print) =>
        1000 * Math.abs(print.seconds - buffer.duration) + Math.abs(Math.log(print.power / power));
      names.set(buffer, fingerprints.toSorted((a, b) => distance(a) - distance(b))[0].name);
    }
    return names.get(buffer);
  }

  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      this.air = new GainNode(this);
      this.output = new GainNode(this);
      this.delay = new DelayNode(this);
      this.leak = new GainNode(this, { gain: 0 });
      this.hands = new GainNode(this);
      this.output.connect(super.destination);
      this.output.connect(this.delay).connect(this.leak).connect(this.air);

      let seed = 1;
      const random = () => (seed = (seed * 16807) % 2147483647) / 2147483647;
      const samples = Array.from({ length: this.sampleRate }, () => NOISE_LEVEL * (random() - 0.5));
      const buffer = this.bufferOf({ sampleRate: this.sampleRate, samples });
      const noise = new AudioBufferSourceNode(this, { buffer, loop: true });
      noise.connect(this.air);
      noise.start();
    }

    get destination() {
      return this.output;
    }

    createMediaStreamSource(stream) {
      room.tracks.push(...stream.getAudioTracks());
      return this.air;
    }

    createBufferSource() {
      const source = super.createBufferSource();
      const { start, stop } = AudioBufferSourceNode.prototype;
      let sound;
      source.start = (when) => {
        start.call(source, when);
        sound = { when, sample: nameOf(source.buffer), isLate: when < this.currentTime };
        const isSoon = when - this.currentTime < FIRST_CLICK_WITHIN_SECONDS;
        if (sound.sample === 'clickAccent' && isSoon) this.beginTake(when);
        room.takes.at(-1).sounds.push(sound);
      };
      source.stop = () => {
        sound.isCancelled = sound.when >= this.currentTime;
        stop.call(source);
      };
      return source;
    }

    bufferOf({ sampleRate, samples }) {
      const buffer = new AudioBuffer({ sampleRate, length: samples.length });
      buffer.getChannelData(0).set(samples);
      return buffer;
    }

    beginTake(origin) {
      const take = { origin, context: this, sounds: [] };
      room.takes.push(take);
      const toFrame = (seconds) => Math.round(seconds * this.sampleRate) / this.sampleRate;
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
          const { seconds, gain, sound } = strokes.shift();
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
