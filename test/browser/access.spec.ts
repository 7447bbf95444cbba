import { note, snareXml } from '@/core/musicxml/testing/xml';
import { expectAccessible } from './support/access';
import { askForLink, newEmail, pasteLink, setUpProfile } from './support/accounts';
import { button, giveAge, tab } from './support/app';
import { simulateDrummer } from './support/drummer';
import { test } from './support/emulators';
import { chooseFile } from './support/importing';
import { eighths, playAndStop, setLoop, setTempo } from './support/practice';

test('every screen passes axe in light and dark, and has 44-point controls', async ({ page }) => {
  test.slow();
  const drummer = await simulateDrummer(page, { route: 'speaker', speakerGain: 0.05 });
  await page.context().grantPermissions(['camera']);
  /** Taps each button or tab in turn, and checks the screen that then shows the text. */
  async function visit(names, text) {
    for (const name of names) await button(page, name).or(tab(page, name)).first().click();
    await expectAccessible(page, text);
  }

  await page.goto('/');
  await visit(['Continue'], 'Enter your age');
  await giveAge(page, 16);
  await visit([], 'Sign in or sign up');
  await pasteLink(page, (await askForLink(page, newEmail())).oobLink);
  await visit([], 'Set up your profile');
  await setUpProfile(page);
  await visit([], 'Warm up');

  await visit([/^Exercise book/], 'Beginner');
  await visit([/^Eights/], 'Whole piece');
  await visit([/^Practice options/], 'Play along with');
  await visit(['Close', 'Listen'], '· Measure');
  await button(page, 'Stop').click();
  await setTempo(page, 200);
  await setLoop(page, 1, 1);
  await playAndStop(page, drummer, eighths(200, 1).slice(1));
  await visit([], 'Not clean');
  await visit(['Back', 'History'], 'Latest reps');
  await visit(['Back', 'Record reel'], 'Passes');
  await visit(['Back', 'Back', 'Back', /^Leaderboard/], 'Texas');

  await visit(['Back', 'Library', 'Import'], 'Choose a file');
  await chooseFile(page, snareXml(note(4)));
  await visit([], 'Check the parts');
  await visit(['Add to library'], 'Written tempo');
  await visit(['Back'], 'Private');
  await visit([/^Options for/, 'Share settings'], 'Who can see it');
  await page.getByRole('radio', { name: 'Public' }).click();
  await visit(['Make public'], 'This piece is public.');
  await visit(['Back', 'Browse'], 'Shared by Test Player');
  await visit([/Shared by Test Player/], '1 measure');

  await visit(['Back', 'Lines'], 'No line yet');
  await button(page, 'Create a line').click();
  await page.getByLabel('Line name').fill('Varsity');
  await visit(['Create'], 'Nothing shared yet');
  await visit(['Back', 'Profile'], 'Tempo step');
  await visit([/^Calibration/], 'Input level');
  await visit(['Back', /^About/], 'Licenses');
});
