// Simulated sound at a microphone, from the app's own recorded strokes.
import { loadSampleBank } from '@/dev/cli/sampleBank';

export const BANK = loadSampleBank();
export const RATE = BANK.sampleRate;

/** Seeded, from -1 to 1. */
export function chance(seed = 1) {
  return () => (seed = (seed * 48271) % 2147483647) / 1073741823.5 - 1;
}

export function hiss(seconds, gain = 0.001) {
  const next = chance(7);
  return new Float32Array(Math.round(seconds * RATE)).map(() => gain * next());
}

export function add(air, sound, seconds = 0, gain = 1) {
  const at = Math.round(seconds * RATE);
  const end = Math.min(sound.length, air.length - at);
  for (let i = 0; i < end; i++) air[at + i] += gain * sound[i];
  return air;
}

export function drum(air, strokes, delaySeconds = 0) {
  for (const { seconds, sample = 'snareShot', gain = 0.5 } of strokes) {
    add(air, BANK.samples[sample], seconds + delaySeconds, gain);
  }
  return air;
}

/** Forty reflections in 150 ms, with `wet` times the direct sound's amplitude between them. */
export function inRoom(dry, wet) {
  const next = chance(3);
  const air = dry.slice();
  for (let i = 1; i <= 40; i++) {
    const seconds = 0.004 + 0.0036 * (i + next() / 2);
    add(air, dry, seconds, 0.4 * wet * Math.sign(next()) * Math.exp(-seconds / 0.06));
  }
  return air;
}

/** No bass, a soft clip, and a clock that runs `driftPpm` slow. */
export function throughLoudspeaker(sound, driftPpm = 0) {
  let bass = 0;
  const driven = sound.map((value) => {
    bass += 0.07 * (value - bass);
    const thin = value - bass;
    return thin / (1 + thin * thin);
  });
  return driven.map((_, i) => {
    const at = i * (1 - driftPpm / 1e6) + 0.4;
    const whole = at | 0;
    return driven[whole] + (at - whole) * (driven[whole + 1] - driven[whole]) || 0;
  });
}

/** A voice's buzz, swelling into four syllables a second. */
export function talk(seconds) {
  return new Float32Array(seconds * RATE).map(
    (_, i) => ((((i * 130) / RATE) % 1) - 0.5) * Math.sin((4 * Math.PI * i) / RATE) ** 4,
  );
}
