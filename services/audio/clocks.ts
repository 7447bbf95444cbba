import { clamp } from '@/core/statistics';

const LONGEST_OUTPUT_BUFFER_SECONDS = 0.05;
/** Counted in checks, not in time, so that a stall of the app itself is not blamed on the device. */
const STALL_CHECK_MS = 250;
const STALLED_AFTER_CHECKS = 6;

/** The audio clock with its steps filled in, so that the playhead glides. */
export function smoothClock(clockSeconds: () => number): () => number {
  let aheadSeconds = -Infinity;
  return () => {
    const [stepped, now] = [clockSeconds(), performance.now() / 1000];
    const seconds = clamp(now + aheadSeconds, stepped, stepped + LONGEST_OUTPUT_BUFFER_SECONDS);
    aheadSeconds = seconds - now;
    return seconds;
  };
}

/** Calls back when a reading stops changing. Returns the way to stop. */
export function watchForStall(read: () => number, onStall: () => void): () => void {
  let last = NaN;
  let stillChecks = 0;
  const timer = setInterval(() => {
    const reading = read();
    stillChecks = reading === last ? stillChecks + 1 : 0;
    last = reading;
    if (stillChecks === STALLED_AFTER_CHECKS) onStall();
  }, STALL_CHECK_MS);
  return () => clearInterval(timer);
}
