import { AppState } from 'react-native';
import type { Output } from './outputs';
import { platform } from './platform';
import type { AudioDevice, DeviceEvents, ReadyDevice } from './platformType';

/** The open device, for whoever asked for it last. */
export interface AudioSession extends ReadyDevice {
  output: Output;
  /** Returns the way to stop. */
  subscribe: (events: SessionEvents) => () => void;
}

interface SessionEvents extends DeviceEvents {
  /** The device was released, or handed to the next caller. */
  onEnded?: () => void;
}

const subscribers = new Set<SessionEvents>();
let device: AudioDevice | null = null;
let requestCount = 0;
let stopWatching: (() => void) | null = null;

function subscribe(events: SessionEvents): () => void {
  subscribers.add(events);
  return () => subscribers.delete(events);
}

/** Lets go of the last caller, and returns whoever it had subscribed. */
function detach(): SessionEvents[] {
  const detached = [...subscribers];
  subscribers.clear();
  stopWatching?.();
  stopWatching = null;
  return detached;
}

function closeDevice(): void {
  // A device that the system has already taken away may refuse to close, and needs nothing more.
  device?.close().catch(() => undefined);
  device = null;
}

/** No clock can be trusted after an interruption, so the next session opens the device afresh. */
export const interruptAudioSession: DeviceEvents['onInterrupted'] = (reason, trustedSeconds) => {
  closeDevice();
  for (const { onInterrupted } of detach()) onInterrupted(reason, trustedSeconds);
};

function openDevice(): AudioDevice {
  const opened = platform.openDevice({
    onBlock(samples, seconds) {
      if (opened === device) subscribers.forEach(({ onBlock }) => onBlock(samples, seconds));
    },
    onInterrupted(reason, trustedSeconds) {
      if (opened === device) interruptAudioSession(reason, trustedSeconds);
    },
  });
  return opened;
}

function watchForInterruptions(watched: AudioDevice, output: Output): () => void {
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') interruptAudioSession('backgrounded');
  });
  const stopWatchingOutput = platform.watchOutput(async () => {
    const { id } = await platform.currentOutput();
    if (id !== output.id && watched === device) interruptAudioSession('routeChanged');
  });
  return () => {
    appState.remove();
    stopWatchingOutput();
  };
}

/**
 * Ends the last session and starts another, on the same device if it is still open.
 * Null when it is closed, or asked for again, before it is ready.
 */
export async function openAudioSession(wantsMicrophone: boolean): Promise<AudioSession | null> {
  for (const { onEnded } of detach()) onEnded?.();
  const opened = (device ??= openDevice());
  const request = ++requestCount;
  const isWanted = (): boolean => request === requestCount && opened === device;
  try {
    const ready = await opened.prepare(wantsMicrophone);
    const output = await platform.currentOutput();
    if (AppState.currentState === 'background') closeDevice();
    if (!isWanted()) return null;
    // Watching starts only now, because Android's permission prompt counts as the background.
    stopWatching = watchForInterruptions(opened, output);
    return { ...ready, output, subscribe };
  } catch (error) {
    if (!isWanted()) return null;
    closeDevice();
    throw error;
  }
}

export function closeAudioSession(): void {
  for (const { onEnded } of detach()) onEnded?.();
  closeDevice();
}
