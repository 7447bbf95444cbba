import { clamp } from '@/core/statistics';

/** Readings are kept by slot, and a slot with none is not counted: a stall pushes nothing out. */
const SLOT_SECONDS = 0.02;
const SLOT_COUNT = 100;
/** Far more than two crystals drift apart, and little enough to smooth the readings. */
const FOLLOW_SECONDS_A_SECOND = 0.002;
/** A step smaller than this can't be told from a busy moment, and is followed like drift. */
const LOST_AUDIO_SECONDS = 0.008;

/** The least of the readings in about the last two seconds. */
class RecentLeast {
  private slots: { fromSeconds: number; least: number }[] = [];

  add(reading: number, nowSeconds: number): void {
    const slot = this.slots.at(-1);
    if (slot && nowSeconds < slot.fromSeconds + SLOT_SECONDS) {
      slot.least = Math.min(slot.least, reading);
      return;
    }
    if (this.isFull) this.slots.shift();
    this.slots.push({ fromSeconds: nowSeconds - (nowSeconds % SLOT_SECONDS), least: reading });
  }

  get value(): number {
    return this.slots.reduce((least, slot) => Math.min(least, slot.least), Infinity);
  }

  get isFull(): boolean {
    return this.slots.length === SLOT_COUNT;
  }

  get fromSeconds(): number {
    return this.slots[0].fromSeconds;
  }
}

/**
 * Joins the recorder's count of frames to the output's clock, by way of the system's. Callbacks
 * come late but never early, so the least delay seen on each side is the true one.
 */
export class MicrophoneClock {
  private readonly inputDelay = new RecentLeast();
  private readonly outputDelay = new RecentLeast();
  private offsetSeconds = 0;

  readOutput(outputSeconds: number, nowSeconds: number): void {
    this.outputDelay.add(nowSeconds - outputSeconds, nowSeconds);
  }

  /** A block's start on the output's clock, or null when either side has lost audio. */
  stamp(whenSeconds: number, lengthSeconds: number, nowSeconds: number): number | null {
    this.inputDelay.add(nowSeconds - (whenSeconds + lengthSeconds), nowSeconds);
    const step = this.inputDelay.value - this.outputDelay.value - this.offsetSeconds;
    if (!this.inputDelay.isFull) {
      this.offsetSeconds += step;
    } else if (Math.abs(step) < LOST_AUDIO_SECONDS) {
      const most = FOLLOW_SECONDS_A_SECOND * lengthSeconds;
      this.offsetSeconds += clamp(step, -most, most);
    } else {
      return null;
    }
    return whenSeconds + this.offsetSeconds;
  }

  /** A loss shows only once it fills the window, so stamps hold up to the window's start. */
  get trustedSeconds(): number {
    const fromSeconds = Math.min(this.inputDelay.fromSeconds, this.outputDelay.fromSeconds);
    return fromSeconds - SLOT_SECONDS - this.inputDelay.value + this.offsetSeconds;
  }
}
