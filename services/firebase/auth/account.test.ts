import { signInAsync } from 'expo-apple-authentication';
import { reauthenticateWithCredential } from 'firebase/auth';
import { deleteUser } from './account';

jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: jest.fn(async () => ({ identityToken: 'identity', authorizationCode: 'code' })),
}));
jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'app.tapoff' } } }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => 'digest',
  randomUUID: () => 'nonce',
}));
jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  reauthenticateWithCredential: jest.fn(),
}));
jest.mock('../client', () => ({ auth: { config: { apiHost: 'auth.example', apiKey: 'key' } } }));

function userOf(signInProvider, ...otherProviders) {
  return {
    providerData: [signInProvider, ...otherProviders].map((providerId) => ({ providerId })),
    getIdToken: async () => 'id',
    getIdTokenResult: async () => ({ signInProvider }),
    delete: jest.fn(),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  global.fetch = jest.fn(async () => ({ ok: true }));
});

test("Apple's code is revoked before the account is deleted", async () => {
  const user = userOf('apple.com');
  expect(await deleteUser(user)).toEqual({ isLeftAtApple: false });

  const [[url, { headers, body }]] = fetch.mock.calls;
  expect(url).toBe('https://auth.example/v2/accounts:revokeToken?key=key');
  expect(headers['X-Ios-Bundle-Identifier']).toBe('app.tapoff');
  expect(JSON.parse(body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'code',
    idToken: 'id',
  });
  expect(fetch.mock.invocationCallOrder[0]).toBeLessThan(user.delete.mock.invocationCallOrder[0]);
});

test.each([
  ['refused', async () => ({ ok: false })],
  ['unanswered', () => Promise.reject(new TypeError('Network request failed'))],
])('the account still goes when revoking is %s', async (_, answer) => {
  const user = userOf('apple.com');
  fetch.mockImplementationOnce(answer);
  expect(await deleteUser(user)).toEqual({ isLeftAtApple: true });
  expect(user.delete).toHaveBeenCalled();
});

test.each([
  ["Apple's sheet is closed", signInAsync],
  ['another Apple Account answers', reauthenticateWithCredential],
])('nothing is revoked or deleted when %s', async (_, step) => {
  const user = userOf('apple.com');
  step.mockRejectedValueOnce(new Error('No'));
  await expect(deleteUser(user)).rejects.toThrow('No');
  expect([fetch.mock.calls, user.delete.mock.calls]).toEqual([[], []]);
});

test('a player who signed in another way is never sent to Apple', async () => {
  expect(await deleteUser(userOf('password'))).toEqual({ isLeftAtApple: false });
  expect(await deleteUser(userOf('password', 'apple.com'))).toEqual({ isLeftAtApple: true });
  expect(signInAsync).not.toHaveBeenCalled();
});
