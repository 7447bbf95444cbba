import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';

/** Some iOS releases refuse a value over 2 KB, and a character takes up to four bytes. */
const SLICE = /[^]{1,500}/gu;

/** The secure store takes only letters, digits, dots, dashes and underscores in a key. */
function safeKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

async function sliceKeysOf(key: string): Promise<string[]> {
  return JSON.parse((await getItemAsync(safeKey(key))) ?? '[]');
}

/** Keeps Firebase's session in the keychain or keystore, as slices and a list of their keys. */
export const secureStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const slices = await Promise.all((await sliceKeysOf(key)).map((each) => getItemAsync(each)));
    return slices.length === 0 || slices.includes(null) ? null : slices.join('');
  },

  async setItem(key, value) {
    const oldKeys = await sliceKeysOf(key);
    // Two sets of keys take turns, so a write that is cut short leaves the last session whole.
    const side = oldKeys[0]?.endsWith('.a0') ? 'b' : 'a';
    const slices = value.match(SLICE) ?? [];
    const keys = slices.map((_, index) => `${safeKey(key)}.${side}${index}`);
    await Promise.all(slices.map((slice, index) => setItemAsync(keys[index], slice)));
    await setItemAsync(safeKey(key), JSON.stringify(keys));
    await Promise.all(oldKeys.map((each) => deleteItemAsync(each)));
  },

  async removeItem(key) {
    const keys = [safeKey(key), ...(await sliceKeysOf(key))];
    await Promise.all(keys.map((each) => deleteItemAsync(each)));
  },
};
