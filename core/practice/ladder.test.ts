import { afterRep, newLadder } from './ladder';

function climb(ladder, reps) {
  return [...reps].map((rep) => {
    ladder = afterRep(ladder, rep === '+');
    return `${ladder.move} ${ladder.tempo}`;
  });
}

test('clean reps climb to the goal without passing it, and one more ends the ladder', () => {
  expect(climb(newLadder(100, 105, 4), '+++')).toEqual(['up 104', 'up 105', 'top 105']);
});

test('it takes three dirty reps in a row to step down', () => {
  expect(climb(newLadder(100, 120, 2), '--+----').join()).toBe(
    'hold 100,hold 100,up 102,hold 102,hold 102,down 100,hold 100',
  );
});

test('the slowest tempo holds', () => {
  expect(climb(newLadder(30, 60, 2), '---').at(-1)).toBe('hold 30');
});
