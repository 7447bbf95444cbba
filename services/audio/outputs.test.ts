import { phoneOutput } from './outputs';

const device = (id, category, name = 'Phone') => ({ id: String(id), category, name });
const BUILT_IN = [
  device(1, 'Built-in Earpiece'),
  device(2, 'Built-in Speaker'),
  device(9, 'Other (18)'),
];
const onAndroid = (...connected) =>
  phoneOutput({ currentOutputs: [], availableOutputs: [...BUILT_IN, ...connected] });

it.each([
  ['Speaker', 'speaker'],
  ['Headphones', 'wired'],
  ['BluetoothA2DPOutput', 'bluetooth'],
  ['AirPlay', null],
])('reads the iOS port %s as %s', (category, kind) => {
  expect(phoneOutput({ currentOutputs: [device(1, category)], availableOutputs: [] }).kind).toBe(
    kind,
  );
});

it('takes Android to be on the speaker unless something is connected, and then on the latest', () => {
  expect(onAndroid().kind).toBe('speaker');
  expect(onAndroid(device(20, 'Bluetooth SCO', 'Watch')).kind).toBe('speaker');
  expect(onAndroid(device(20, 'Other (26)')).kind).toBe('bluetooth');
  expect(onAndroid(device(100, 'Other (22)'), device(20, 'Bluetooth A2DP')).kind).toBe('wired');
});

it('knows the same Android earbuds under a new id, and tells them from others', () => {
  const idOf = (id, name) => onAndroid(device(id, 'Bluetooth A2DP', name)).id;
  expect(idOf(20, 'Buds')).toBe(idOf(31, 'Buds'));
  expect(idOf(20, 'Buds')).not.toBe(idOf(20, 'Cans'));
});
