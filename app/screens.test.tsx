import './testing/nativeModules';
import './testing/server';
import { act, screen } from '@testing-library/react-native';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { measureOf, musicOf } from '@/core/music/testing/build';
import { showFile } from '@/dev/bench/import/showFile';
import { version } from '@/package.json';
import { addPiece } from '@/store/library';
import {
  newEmail,
  openSignedIn,
  openSignedOut,
  play,
  see,
  tap,
  tapLabeled,
  type,
  willPickFile,
} from './testing/player';

const LICK = {
  ...musicOf({ snare: [measureOf([1, 1, 1, 1])] }),
  title: 'Quarters',
  defaultTempo: 120,
};
const LICK_SECONDS = [2, 2.5, 3, 3.5];

async function openLibrary() {
  await openSignedIn(() => addPiece(LICK));
  await tap('Library');
}

jest.useFakeTimers();
// Jest has no `import()`.
jest.mock('./features/about/credits', () => ({
  loadCredits: async () => jest.requireActual('./features/about/licenses.json'),
}));

describe('signed out', () => {
  test("Sign-in, Profile setup and moving the guest's music lead to Home", async () => {
    await openSignedOut();
    await act(() => addPiece(LICK));
    await type('Your age', '16');
    await tap('Continue');
    await type('Email', newEmail());
    expect(screen.queryAllByText(/Apple/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
    await tap('Email me a link');
    await type(
      'Link or code',
      'https://example.com/?mode=signIn&oobCode=abcdefghijklmnopqrstuvwxyz',
    );
    await tap('Finish signing in');
    await type('Display name', 'Freshman');
    await tap('Start practicing');
    await tap('Move them to my account');
    await see(/Freshman/, 'Warm up');
  });

  test.each([
    ['Home', ['Warm up', 'Eights']],
    ['Exercise book', ['Eights', /paradiddle/i]],
    ['Leaderboard', ['Sign in']],
    ['Library', ['No music yet', 'Import', 'New piece']],
    ['Browse', ['Sign in']],
    ['Lines', ['Sign in']],
    ['Profile', ['Playing as a guest', 'Tempo step']],
  ])('%s', async (name, texts) => {
    await openSignedOut({ hasChosenGuest: true, isGuestUnder13: false });
    await tap(name);
    await see(...texts);
  });

  test('Sign-in, from Profile', async () => {
    await openSignedOut({ hasChosenGuest: true, isGuestUnder13: false });
    await tap('Profile');
    await tap('Sign in');
    await see('Email me a link');
  });
});

describe('with an account', () => {
  test('Practice scores a rep, which then shows in History', async () => {
    await openLibrary();
    await tap('Quarters');
    await screen.findByLabelText('Measure 1');
    await tap('Start');
    await play(LICK_SECONDS);
    await tap('Stop');
    await see('Rep result', /^100/, '+23 XP');

    await tapLabeled('Back');
    await tapLabeled('History');
    await see('History', /1 rep/);
  });

  test('Reel films a rep and saves it', async () => {
    await openLibrary();
    await tap('Quarters');
    await tapLabeled('Record reel');

    await tap('Record');
    await play(LICK_SECONDS);
    await screen.findByText('Score 100%', {}, { timeout: 10_000 });
    await tap('Save to gallery');
    await see('Saved to your gallery.');
    expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/Tapoff-.*\.mp4$/));
  });

  test('Import reads a file and opens the Editor', async () => {
    await openLibrary();
    await tap('Import');
    willPickFile('opener.musicxml', showFile(2));
    await tap('Choose a file');
    await see('Check the parts');
    await tap('Add to library');
    await screen.findByLabelText('Add measure');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Opener');
  });

  test('Share settings', async () => {
    await openLibrary();
    await tapLabeled('Options for Quarters');
    await tap('Share settings');
    await see('This piece is private.', 'Varsity', 'Public');
  });

  test.each([
    ['Browse > Street Beat', [/Section Leader/, 'Add to library']],
    ['Lines > Varsity', ['BCD234', 'Section Leader', 'Street Beat']],
    ['Leaderboard', ['Indiana', /12,500/, 'Texas']],
    ['Profile', ['Freshman', 'Up to date', 'Delete account']],
    ['Profile > Calibration', [/speaker/i, 'Start the test']],
    ['Profile > About', [`Version ${version}`, 'Kept on this device', 'Kept with an account']],
    ['Profile > About > Archivo typeface', [/The Archivo Project Authors/]],
  ])('%s', async (path, texts) => {
    await openSignedIn();
    for (const step of path.split(' > ')) await tap(step);
    await see(...texts);
  });
});
