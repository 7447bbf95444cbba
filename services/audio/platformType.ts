import type { Output } from './outputs';
import type { Sampler } from './sampler';
import type { Interruption } from './take';

/** `unavailable` is a microphone that is missing, or that another app holds. */
export type Microphone = 'on' | 'off' | 'denied' | 'unavailable';

/** All times are on the sampler's clock. */
export interface DeviceEvents {
  /** `seconds` is what the clock read as the block's first sample came in. */
  onBlock: (samples: Float32Array, seconds: number) => void;
  /** With `trustedSeconds`, the blocks after that time were stamped wrongly. */
  onInterrupted: (reason: Interruption, trustedSeconds?: number) => void;
}

export interface ReadyDevice {
  sampler: Sampler;
  microphone: Microphone;
}

export interface AudioDevice {
  /** Gets the output running, and the microphone if it is wanted. What is running stays on. */
  prepare: (wantsMicrophone: boolean) => Promise<ReadyDevice>;
  close: () => Promise<void>;
}

export interface AudioPlatform {
  /** Loads the sounds without opening the device. */
  loadSounds: () => Promise<unknown>;
  currentOutput: () => Promise<Output>;
  /** Calls back whenever the output may have changed. Returns the way to stop. */
  watchOutput: (listener: () => void) => () => void;
  openDevice: (events: DeviceEvents) => AudioDevice;
}
