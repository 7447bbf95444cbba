import { Asset } from 'expo-asset';
import { takeTurns } from '../turns';
import { startBrowserMicrophone } from './browserMicrophone';
import type {
  AudioDevice,
  AudioPlatform,
  DeviceEvents,
  Microphone,
  ReadyDevice,
} from './platformType';
import { sampleLoader } from './sampleLoader';
import { type Sampler, samplerOf } from './sampler';
import { SOUND_FILES } from './soundFiles';

/** Only Safari has an audio session, and only a secure page has media devices. */
const { audioSession, mediaDevices }: Partial<Navigator> & { audioSession?: { type: string } } =
  navigator;

const loadSounds = sampleLoader(async (name) => {
  // Each request gets a task of its own, or together they would hold up a tap.
  await new Promise((resolve) => setTimeout(resolve));
  const response = await fetch(Asset.fromModule(SOUND_FILES[name]).uri);
  if (!response.ok) throw new Error(`The sound ${name} did not load.`);
  return response.arrayBuffer();
});

function openDevice(events: DeviceEvents): AudioDevice {
  const context = new AudioContext();
  const closing = new AbortController();
  const inTurn = takeTurns();
  // Decoding empties the bytes that it is given, so it gets a copy.
  const decodeSounds = sampleLoader(async (name) =>
    context.decodeAudioData((await loadSounds())[name].slice(0)),
  );
  let sampler: Sampler | null = null;
  let microphone: Microphone = 'off';

  async function prepare(wantsMicrophone: boolean): Promise<ReadyDevice> {
    context.onstatechange = null;
    // Left alone, an iPhone's silent switch would mute the page.
    if (audioSession && microphone !== 'on') {
      audioSession.type = wantsMicrophone ? 'play-and-record' : 'playback';
    }
    // The context may start only while the tap on Start is fresh.
    await context.resume();
    sampler ??= samplerOf(context, await decodeSounds());
    if (wantsMicrophone && microphone !== 'on') {
      microphone = await startBrowserMicrophone(context, events, closing.signal);
    }
    context.onstatechange = () => {
      if (context.state !== 'running') events.onInterrupted('interrupted');
    };
    return { sampler, microphone };
  }

  return {
    prepare: (wantsMicrophone) => inTurn('context', () => prepare(wantsMicrophone)),
    close() {
      closing.abort();
      // The type outlasts the context, and a reel would play back as if in a call.
      if (audioSession) audioSession.type = 'auto';
      return context.close();
    },
  };
}

export const platform: AudioPlatform = {
  loadSounds,
  openDevice,
  /** A browser does not say what is playing, but its list changes with what is connected. */
  async currentOutput() {
    const devices = (await mediaDevices?.enumerateDevices()) ?? [];
    const labels = devices.filter(({ kind }) => kind !== 'videoinput').map(({ label }) => label);
    return { id: labels.sort().join(), name: null, kind: null };
  },
  watchOutput(listener) {
    mediaDevices?.addEventListener('devicechange', listener);
    return () => mediaDevices?.removeEventListener('devicechange', listener);
  },
};
