import { lines } from '@/functions/src/database';
import { newPlayer } from './players';

test('a new line has its maker as owner and only member, and a code with no look-alikes', async () => {
  const owner = await newPlayer();
  const { lineId } = await owner.call('createLine', { name: '  Varsity ' });
  expect((await lines.doc(lineId).get()).data()).toMatchObject({
    name: 'Varsity',
    ownerId: owner.id,
    memberIds: [owner.id],
    joinCode: expect.stringMatching(/^[^0O1IL2Z5S8B]{6}$/),
  });
});
