import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import {
  AudioContext,
  AudioManager,
  decodeAudioData,
  type SessionOptions,
} from 'react-native-audio-api';
import { SAMPLE_FILE_RATE } from '@/core/sound/samples';
import { takeTurns } from '../turns';
import { phoneOutput } from './outputs';
import { type PhoneMicrophone, startPhoneMicrophone } from './phoneMicrophone';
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

/** The silent switch mutes neither category. */
const PLAYING: SessionOptions = { iosCategory: 'playback', iosMode: 'default' };
/** No voice processing, and no hands-free Bluetooth, which would listen through the earbud. */
const LISTENING: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'measurement',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  iosAllowHaptics: true,
};
/** Android sends no event when the output changes. */
const OUTPUT_POLL_MS = 500;

const loadSounds = sampleLoader((name) => decodeAudioData(SOUND_FILES[name], SAMPLE_FILE_RATE));
/** The phone has one audio session: a device must be through closing before the next opens. */
const inTurn = takeTurns();

/** Asked only when needed: on Android any request sends the app to the background and back. */
async function mayUseMicrophone(): Promise<boolean> {
  const { granted } = await getRecordingPermissionsAsync();
  return granted || (await requestRecordingPermissionsAsync()).granted;
}

function openDevice(events: DeviceEvents): AudioDevice {
  let context: AudioContext | null = null;
  let sampler: Sampler | null = null;
  let listening: PhoneMicrophone | null = null;
  const interruptions = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') events.onInterrupted('interrupted');
  });

  async function prepare(wantsMicrophone: boolean): Promise<ReadyDevice> {
    if (sampler && listening) return { sampler, microphone: 'on' };
    const mayListen = wantsMicrophone && (await mayUseMicrophone());
    AudioManager.setAudioSessionOptions(mayListen ? LISTENING : PLAYING);
    await AudioManager.setAudioSessionActivity(true);
    AudioManager.observeAudioInterruptions(true);

    context ??= new AudioContext({ sampleRate: SAMPLE_FILE_RATE });
    sampler ??= samplerOf(context, await loadSounds());
    let microphone: Microphone = wantsMicrophone ? 'denied' : 'off';
    if (mayListen) {
      listening = await startPhoneMicrophone(context, events);
      if (listening) sampler = { ...sampler, clockSeconds: listening.clockSeconds };
      microphone = listening ? 'on' : 'unavailable';
    }
    await context.resume();
    return { sampler, microphone };
  }

  async function close(): Promise<void> {
    interruptions.remove();
    AudioManager.observeAudioInterruptions(false);
    await listening?.stop();
    await context?.close();
    // expo-video keeps the options that it finds, and iOS refuses a recording's for playback.
    AudioManager.setAudioSessionOptions(PLAYING);
    await AudioManager.setAudioSessionActivity(false);
  }

  return {
    prepare: (wantsMicrophone) => inTurn('session', () => prepare(wantsMicrophone)),
    close: () => inTurn('session', close),
  };
}

export const platform: AudioPlatform = {
  loadSounds,
  openDevice,
  currentOutput: async () => phoneOutput(await AudioManager.getDevicesInfo()),
  watchOutput(listener) {
    const changes = AudioManager.addSystemEventListener('routeChange', listener);
    const timer = setInterval(listener, OUTPUT_POLL_MS);
    return () => {
      changes.remove();
      clearInterval(timer);
    };
  },
};
