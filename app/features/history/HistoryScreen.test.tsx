import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/app/testing/renderScreen';
import { measureOf, musicOf } from '@/core/music/testing/build';
import { repOf } from '@/core/progress/testing/reps';
import { loadPiece } from '@/store/library';
import { loadReps } from '@/store/reps';
import { HistoryScreen } from './HistoryScreen';

jest.mock('@/store/library', () => ({ loadPiece: jest.fn(), useLibrary: jest.fn() }));
jest.mock('@/store/reps', () => ({ loadReps: jest.fn(), useReps: jest.fn() }));

const navigation = { goBack: jest.fn(), popTo: jest.fn() };
const bassTwo = { partId: 'bass', bassDrum: 2 };
const repeated = [1, 2, 1, 2].map((sourceMeasure) => measureOf([4], { sourceMeasure }));
const WHOLE = { loopEnd: 4, measureScores: [100, 100, 100, 100] };

function open(reps) {
  loadPiece.mockResolvedValue(musicOf({ bass: repeated }));
  loadReps.mockResolvedValue(reps.map((rep, i) => repOf({ id: `${i}`, ...bassTwo, ...rep })));
  renderScreen(
    <HistoryScreen navigation={navigation} route={{ params: { pieceId: 'piece', ...bassTwo } }} />,
  );
}

test("shows one bass drum's bests, with loops apart from the whole piece", async () => {
  open([
    { ...WHOLE, tempo: 110 },
    { ...WHOLE, tempo: 120, scorePct: 80 },
    { ...WHOLE, tempo: 200, bassDrum: 3 },
    { tempo: 150, wholePiece: false },
  ]);
  expect(await screen.findByLabelText('Best clean tempo 110')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tempo (BPM): from 110 to 120, highest 120')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Loop of measures 1–2' })).toHaveTextContent(/150 BPM/);
  fireEvent.press(screen.getByRole('radio', { name: 'Loops' }));
  expect(screen.getByLabelText('Tempo (BPM): from 150 to 150, highest 150')).toBeOnTheScreen();
});

test('a dirty measure goes back to Practice as the loop', async () => {
  open([{ ...WHOLE, measureScores: [100, 100, 60, 100] }]);
  fireEvent.press(await screen.findByRole('button', { name: 'Loop measure 1, 2nd time, 60%' }));
  const loop = { start: 3, end: 3 };
  expect(navigation.popTo).toHaveBeenCalledWith('Practice', { pieceId: 'piece', loop });
});

test('a loop that the piece no longer has is listed but not offered', async () => {
  open([{ loopStart: 4, loopEnd: 5, wholePiece: false }]);
  expect(await screen.findByText('Loop of measures since removed')).toBeOnTheScreen();
  expect(screen.queryByText('Best clean loops')).toBeNull();
});

test('says what to do before the first rep', async () => {
  open([{ bassDrum: 3 }]);
  expect(await screen.findByText('No reps yet')).toBeOnTheScreen();
});

test('says why the reps could not be read', async () => {
  loadReps.mockRejectedValueOnce(new Error('Update the app.'));
  open([]);
  expect(await screen.findByText('Update the app.')).toBeOnTheScreen();
});
