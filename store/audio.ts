import { create } from 'zustand';
import type { RepResult } from '@/core/scoring/types';
import type { Headphones, Output } from '@/services/audio/outputs';
import { platform } from '@/services/audio/platform';
import type { Microphone } from '@/services/audio/platformType';
import { type AudioSession, closeAudioSession, openAudioSession } from '@/services/audio/session';
import { routeOf, saveHeadphones } from './latencies';
import { showMessage } from './messages';

/** What the player must see to before scores can be trusted. */
export type AudioNeed =
  'headphonesNamed' | 'calibration' | 'volume' | 'untappedCountIn' | 'recheck';

interface Audio {
  /** As the last scored take found it. */
  microphone: Microphone;
  output: Output | null;
  /** Whether the microphone heard the last count-in on this output, or a click after it. */
  isAudible: boolean;
  need: AudioNeed | null;
}

/** A lean this large, and this many times the spread, is more like a delay than like a drummer. */
const SUSPECT_LEAN_MS = 20;
const SUSPECT_SPREADS = 1.5;

export const useAudio = create<Audio>(() => ({
  microphone: 'off',
  output: null,
  isAudible: false,
  need: null,
}));

export function isDeaf(microphone: Microphone): microphone is 'denied' | 'unavailable' {
  return microphone === 'denied' || microphone === 'unavailable';
}

export function isOnSpeaker({ output, isAudible }: Audio): boolean {
  return output?.kind ? output.kind === 'speaker' : isAudible;
}

function noteOutput(output: Output): void {
  if (output.id !== useAudio.getState().output?.id)
    useAudio.setState({ output, isAudible: false, need: null });
}

/** Loads the sounds ahead of Start, and keeps `output` current. Returns the way to stop. */
export function warmUpAudio(): () => void {
  // Start loads them again if this fails, and says so.
  platform.loadSounds().catch(() => undefined);
  const readOutput = (): void => void platform.currentOutput().then(noteOutput);
  readOutput();
  return platform.watchOutput(readOutput);
}

/** Ends any take and opens the device, or tells the player that it won't open. */
export async function openAudio(wantsMicrophone: boolean): Promise<AudioSession | null> {
  const session = await openAudioSession(wantsMicrophone).catch(() => {
    showMessage("Couldn't start the sound. End any call, then try again.");
    return null;
  });
  if (session) noteOutput(session.output);
  if (session && wantsMicrophone) useAudio.setState({ microphone: session.microphone });
  return session;
}

/** Stops any take, and gives back the microphone and the output. */
export const releaseAudio = closeAudioSession;

/** The answer to "Which headphones are on?", or null for none. */
export function nameHeadphones(kind: Headphones | null): void {
  const { output } = useAudio.getState();
  if (output && kind) saveHeadphones(output, kind);
  useAudio.setState({ need: kind ? 'calibration' : 'volume' });
}

export function dismissAudioNeed(): void {
  useAudio.setState({ need: null });
}

/**
 * Whether a rep's lean may be Bluetooth's delay having wandered, and not the player's doing.
 * If so, `<AudioNotices/>` offers a recheck.
 */
export function suspectLatency({
  leanMs,
  spreadMs,
}: Pick<RepResult, 'leanMs' | 'spreadMs'>): boolean {
  const { output, isAudible } = useAudio.getState();
  if (!output || isAudible || routeOf(output)?.kind !== 'bluetooth') return false;
  if (leanMs === null || spreadMs === null) return false;
  const isSuspect = Math.abs(leanMs) >= Math.max(SUSPECT_LEAN_MS, SUSPECT_SPREADS * spreadMs);
  if (isSuspect) useAudio.setState({ need: 'recheck' });
  return isSuspect;
}
