import type { AudioDevicesInfo } from 'react-native-audio-api';

export const HEADPHONES = ['wired', 'bluetooth'] as const;
export type Headphones = (typeof HEADPHONES)[number];
export type RouteKind = 'speaker' | Headphones;

/** Where the system sends the sound. */
export interface Output {
  /** The same whenever the same thing is connected. */
  id: string;
  name: string | null;
  /** Null where the platform can't tell. */
  kind: RouteKind | null;
}

/** iOS names its ports. Android names a few, and gives the rest by `AudioDeviceInfo` type. */
const KINDS: Record<string, RouteKind | undefined> = {
  Speaker: 'speaker',
  Receiver: 'speaker',
  Headphones: 'wired',
  LineOut: 'wired',
  USBAudio: 'wired',
  BluetoothA2DPOutput: 'bluetooth',
  BluetoothLE: 'bluetooth',
  'Wired Headset': 'wired',
  'Wired Headphones': 'wired',
  'Bluetooth A2DP': 'bluetooth',
  'Other (5)': 'wired', // TYPE_LINE_ANALOG
  'Other (11)': 'wired', // TYPE_USB_DEVICE
  'Other (22)': 'wired', // TYPE_USB_HEADSET
  'Other (23)': 'bluetooth', // TYPE_HEARING_AID
  'Other (26)': 'bluetooth', // TYPE_BLE_HEADSET
  'Other (27)': 'bluetooth', // TYPE_BLE_SPEAKER
};

/** Android lists only what is connected. It plays on the latest, which has the highest id. */
export function phoneOutput({ currentOutputs, availableOutputs }: AudioDevicesInfo): Output {
  const [current] = currentOutputs;
  if (current) return { id: current.id, name: current.name, kind: KINDS[current.category] ?? null };

  const [latest] = availableOutputs
    .filter(({ category }) => KINDS[category])
    .sort((a, b) => Number(b.id) - Number(a.id));
  return latest
    ? {
        id: `${latest.category} ${latest.name}`,
        name: latest.name,
        kind: KINDS[latest.category] ?? null,
      }
    : { id: 'Speaker', name: null, kind: 'speaker' };
}
