import { measureOf, musicOf } from '@/core/music/testing/build';
import { readPiece } from './readPiece';
import { readRepOptions } from './repOptions';

jest.mock('./readPiece', () => ({ readPiece: jest.fn() }));
readPiece.mockResolvedValue(musicOf({ snare: Array(4).fill(measureOf([4])) }));

const read = (options) => readRepOptions(['piece.xml', ...options.split(' ')], ['out']);

test('reads a rep, and caps its tempo', async () => {
  expect(
    await read('--drum snare --tempo 999 --loop 2-3 --backing click --out a.wav'),
  ).toMatchObject({
    timeline: { setup: { tempo: 240, loop: { start: 2, end: 3 } } },
    mix: { backing: 'click' },
    passes: 1,
    route: 'headphones',
    values: { out: 'a.wav' },
  });
});

test.each([
  ['--tempo 90', 'Give --drum: one of snare, tenors, bass.'],
  ['--drum bass --tempo 90', 'This piece has no bass part.'],
  ['--drum snare --tempo abc', '--tempo takes a number of beats a minute, not "abc".'],
  ['--drum snare --tempo 90 --loop 3-2', 'A loop must start before it ends.'],
  ['--drum snare --tempo 90 --loop x', '--loop takes measures such as 3-4, not "x".'],
  ['--drum snare --tempo 90 --passes 0', '--passes takes a whole number from 1 to 10000, not "0".'],
])('refuses %s', (options, message) => expect(read(options)).rejects.toThrow(message));
