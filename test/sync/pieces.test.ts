import { createHash, randomUUID } from 'node:crypto';
import { MUSIC } from '@/core/cloud/testing/documents';
import { MAX_MEASURES } from '@/core/music/limits';
import { measureOf, musicOf } from '@/core/music/testing/build';
import { lines, pieces } from '@/functions/src/database';
import { fetchAgain } from '@/services/storage/cursors';
import { eventually, newPlayer } from '../functions/players';
import { newDevice } from './devices';

const titled = (title) => ({ ...MUSIC, title });
const onServer = async (id) => (await pieces.doc(id).get()).data();

async function twoDevicesWithAPiece(sharing) {
  const userId = randomUUID();
  const [phone, tablet] = [newDevice(userId), newDevice(userId)];
  const id = await phone.add(titled('Opener'));
  if (sharing) await phone.share(id, sharing);
  await phone.sync();
  await tablet.sync();
  return { phone, tablet, id };
}

test('a piece reaches the other device, and a sync with nothing new reads four documents', async () => {
  const { tablet, id } = await twoDevicesWithAPiece();
  expect(await tablet.music(id)).toEqual(titled('Opener'));
  expect((await tablet.sync()).map(({ reads }) => reads)).toEqual([1, 1, 1, 1]);
});

test('a piece of the most measures, too large for one document, syncs', async () => {
  const noise = (seed) => createHash('sha512').update(seed).digest('base64');
  const measure = (_, bar) =>
    measureOf(Array.from({ length: 8 }, (_, note) => [1 / 2, { text: noise(`${bar} ${note}`) }]));
  const music = musicOf({ snare: Array.from({ length: MAX_MEASURES }, measure) });
  const { phone, tablet, id } = await twoDevicesWithAPiece();
  await phone.save(id, music);
  await phone.sync();
  await tablet.sync();
  expect((await onServer(id)).chunkCount).toBeGreaterThan(1);
  expect(JSON.stringify(await tablet.music(id))).toBe(JSON.stringify(music));
});

test('when two devices edit one piece, both end with both versions', async () => {
  const { phone, tablet, id } = await twoDevicesWithAPiece();
  await phone.save(id, titled('Phone'));
  await tablet.save(id, titled('T'.repeat(80)));
  for (const device of [phone, tablet, tablet, phone]) await device.sync();
  for (const device of [phone, tablet])
    expect(await device.titles()).toEqual(['Phone', `${'T'.repeat(64)} (other version)`]);
  expect(tablet.messages).toEqual([expect.stringContaining('changed on another device')]);
});

test('a delete reaches the other device, which keeps an edit that it had not sent', async () => {
  const { phone, tablet, id } = await twoDevicesWithAPiece();
  await phone.share(id, { deleted: true });
  await tablet.save(id, titled('Edited'));
  for (const device of [phone, tablet]) await device.sync();
  expect(await onServer(id)).toMatchObject({ deleted: true, title: 'Opener' });
  expect(await phone.titles()).toEqual([]);
  expect(await tablet.titles()).toEqual(['Edited (other version)']);
});

test('a save whose reply was lost is no conflict with the next one', async () => {
  const { phone, id } = await twoDevicesWithAPiece();
  await phone.save(id, titled('Second'));
  await expect(phone.sync({ fault: 'replyLost', at: 1 })).rejects.toThrow();
  expect((await onServer(id)).title).toBe('Second');
  await phone.save(id, titled('Third'));
  await phone.sync();
  expect((await onServer(id)).title).toBe('Third');
  expect(await phone.titles()).toEqual(['Third']);
});

test('a piece is still shared until the server confirms, and a stale save never shares it again', async () => {
  const { phone, tablet, id } = await twoDevicesWithAPiece({ visibility: 'public' });
  await phone.share(id, { visibility: 'private' });
  await expect(phone.sync({ fault: 'dropped' })).rejects.toThrow();
  expect((await phone.entry(id)).unsentSharing).toEqual({ wasShared: true });
  await phone.sync();
  expect((await phone.entry(id)).unsentSharing).toBeNull();

  await tablet.save(id, titled('Stale'));
  await tablet.sync();
  expect(await onServer(id)).toMatchObject({ title: 'Stale', visibility: 'private' });
  expect((await tablet.entry(id)).summary.visibility).toBe('private');
});

test('a share that is sent again does not undo a Private from another device', async () => {
  const { phone, tablet, id } = await twoDevicesWithAPiece();
  await phone.share(id, { visibility: 'public' });
  await expect(phone.sync({ fault: 'replyLost' })).rejects.toThrow();
  await tablet.sync();
  await tablet.share(id, { visibility: 'private' });
  for (const device of [tablet, phone]) await device.sync();
  expect((await onServer(id)).visibility).toBe('private');
  expect((await phone.entry(id)).summary.visibility).toBe('private');
  expect(phone.messages).toEqual([expect.stringContaining('Another device changed who sees')]);

  await phone.share(id, { visibility: 'public' });
  await phone.sync();
  expect((await onServer(id)).visibility).toBe('public');
});

test("a device's own Private, with its reply lost, does not hold back its next share", async () => {
  const { phone, id } = await twoDevicesWithAPiece({ visibility: 'public' });
  await phone.share(id, { visibility: 'private' });
  await expect(phone.sync({ fault: 'replyLost' })).rejects.toThrow();
  await phone.share(id, { visibility: 'public' });
  await phone.sync();
  expect((await onServer(id)).visibility).toBe('public');
  expect(phone.messages).toEqual([]);
});

test('a refused write gives a message, leaves the local copy and holds up nothing', async () => {
  const { phone, id } = await twoDevicesWithAPiece();
  const takenId = await phone.add(titled('Refused'));
  await pieces.doc(takenId).set({ ...(await onServer(id)), ownerId: 'another' });
  const laterId = await phone.add(titled('Later'));
  await phone.share(id, { visibility: 'line', lineId: 'not-my-line' });
  await phone.sync();

  expect(phone.messages).toEqual([
    'The server refused “Refused”. Nothing is lost on this device.',
    'The server refused to share “Opener” there, so it is set to Private.',
  ]);
  expect(await phone.music(takenId)).toEqual(titled('Refused'));
  expect((await phone.entry(id)).summary.visibility).toBe('private');
  expect((await onServer(laterId)).title).toBe('Later');
});

test('damaged music comes back from the server', async () => {
  const { phone, id } = await twoDevicesWithAPiece();
  phone.disk.texts.set(`${phone.userId}/music/${id}`, '{"form');
  await phone.open().change((change) => fetchAgain(change, id));
  await phone.sync();
  expect(await phone.music(id)).toEqual(titled('Opener'));
});

test("a line's piece arrives on a member's device, follows its edits, and leaves with the share or the member", async () => {
  const [leader, member] = [await newPlayer(), await newPlayer()];
  const [leaders, members] = [newDevice(leader.id), newDevice(member.id)];
  const { lineId } = await leader.call('createLine', { name: 'Battery' });
  const { joinCode } = (await lines.doc(lineId).get()).data();
  await member.call('joinLine', { joinCode });
  async function memberHas(titles) {
    await leaders.sync();
    await eventually(async () => {
      await members.sync();
      expect(await members.titles()).toEqual(titles);
    });
  }

  const id = await leaders.add(titled('Cadence'));
  await leaders.share(id, { visibility: 'line', lineId });
  await memberHas(['Cadence']);
  await leaders.save(id, titled('Cadence 2'));
  await memberHas(['Cadence 2']);
  await leaders.share(id, { visibility: 'private' });
  await memberHas([]);
  await leaders.share(id, { visibility: 'line', lineId });
  await memberHas(['Cadence 2']);
  await member.call('leaveLine', { lineId });
  await memberHas([]);
  expect([...members.disk.texts.values()].join()).not.toContain('Cadence');
  await member.call('joinLine', { joinCode });
  await memberHas(['Cadence 2']);
});
