import { randomUUID } from 'node:crypto';
import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { phone, SPEAKER } from '@/services/audio/testing/simulatedPhone';
import { ACCESS } from '@/services/storage/access';
import { updateAccess, updateProfile } from '@/store/session';
import { signInWithCode } from '@/store/signIn';
import { App } from '../App';

export const newEmail = () => `${randomUUID()}@example.com`;

const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } }, persist() {} };

const wait = () => act(() => jest.advanceTimersByTimeAsync(50));

/** Jest lays nothing out, and the notation and the camera wait to be told their size. */
async function settle() {
  await wait();
  const sized = screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  await act(async () => sized.forEach(({ props }) => props.onLayout(LAYOUT)));
  await wait();
}

export async function see(...texts) {
  for (const text of texts) expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

async function press(element) {
  await act(async () => void fireEvent.press(element));
  await settle();
}

export const tap = async (text) => press((await screen.findAllByText(text)).at(-1));

export const tapLabeled = async (label) => press(await screen.findByLabelText(label));

export const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

async function openApp() {
  phone.reset({ output: SPEAKER, leak: 0.25 });
  await renderAsync(<App />);
  await settle();
}

export async function openSignedOut(access = {}) {
  await updateAccess({ ...ACCESS.empty, ...access });
  await openApp();
}

/** Opens Home in a new account, after `prepare` has filled it. */
export async function openSignedIn(prepare = async () => undefined) {
  await signInWithCode(newEmail(), 'code');
  await updateProfile({ displayName: 'Freshman', state: 'TX' });
  await prepare();
  await openApp();
  await see('Warm up');
}

export function willPickFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri: file.uri }] });
}

/** Waits for the count-in to start, plays strokes at these rep times, and lets the last one ring. */
export async function play(repSeconds) {
  await waitFor(() => expect(phone.played.length).toBeGreaterThan(0), {
    timeout: 5000,
    interval: 20,
  });
  phone.drum(repSeconds);
  await settle();
  await act(() => phone.run(repSeconds.at(-1) + 1.5));
}
