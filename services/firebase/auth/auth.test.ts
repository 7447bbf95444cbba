import { codeInText } from './code';
import { reasonFor } from './reasons';
import { secureStorage } from './secureStorage';

const mockKeychain = new Map();
let mockWritesLeft = Infinity;

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  deleteItemAsync: async (key) => mockKeychain.delete(key),
  async setItemAsync(key, value) {
    const isAllowed = /^[\w.-]+$/.test(key) && Buffer.byteLength(value) <= 2048;
    if (!isAllowed || mockWritesLeft-- <= 0) throw new Error('Refused');
    mockKeychain.set(key, Buffer.from(value).toString());
  },
}));

const CODE = 'Zx3_k-9aBcDeFgHiJkLm';
const LINK = `https://example.com/__/auth/action?mode=signIn&oobCode=${CODE}&lang=en`;
const wrapped = (link) => `https://example.com/?link=${encodeURIComponent(link)}`;

test.each([` ${CODE}\n`, LINK, `Sign in <${LINK}>`, wrapped(LINK), wrapped(wrapped(LINK))])(
  'the code is found in %j',
  (text) => expect(codeInText(text)).toBe(CODE),
);

test.each(['', '123456', 'https://example.com/?mode=signIn'])('%j holds no code', (text) => {
  expect(codeInText(text)).toBeNull();
});

test("closing a provider's window is no failure, and an unknown failure keeps its detail", () => {
  const failure = (code) => Object.assign(new Error('Detail.'), { code });
  expect(reasonFor(failure('auth/popup-closed-by-user'))).toBeNull();
  expect(reasonFor(failure('auth/new-code'))).toBe("That didn't work. Detail.");
});

test("a long session fits the secure store's limits, survives a cut write, and leaves nothing", async () => {
  const key = 'firebase:authUser:key:[DEFAULT]';
  const session = `x${'🥁'.repeat(1500)}`;
  await secureStorage.setItem(key, 'y'.repeat(5000));
  await secureStorage.setItem(key, session);
  expect(await secureStorage.getItem(key)).toBe(session);

  mockWritesLeft = 1;
  await expect(secureStorage.setItem(key, 'z'.repeat(900))).rejects.toThrow();
  expect(await secureStorage.getItem(key)).toBe(session);

  mockWritesLeft = Infinity;
  await secureStorage.setItem(key, session);
  await secureStorage.removeItem(key);
  expect([await secureStorage.getItem(key), mockKeychain.size]).toEqual([null, 0]);
});
