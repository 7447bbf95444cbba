import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { bookPiece } from '@/core/book/book';
import { summarize } from '@/core/music/summary';
import { useLibrary } from '@/store/library';
import { LIGHT_THEME } from '@/theme/paperTheme';
import { LibraryScreen } from './LibraryScreen';

const mockNavigate = jest.fn();
jest.mock('@/app/navigation/routes', () => ({ useStack: () => ({ navigate: mockNavigate }) }));
jest.mock('@/services/storage/disk', () => ({
  disk: jest.requireActual('@/services/storage/testing/memoryDisk').memoryDisk(),
}));

const OWN = { ...summarize(bookPiece('book-eights')), ownerId: 'guest' };

function open(pieces, stillSharedIds = []) {
  useLibrary.setState({
    pieces: pieces.map((piece) => ({ ...OWN, id: piece.title, ...piece })),
    stillSharedIds,
  });
  render(
    <PaperProvider theme={LIGHT_THEME}>
      <LibraryScreen />
    </PaperProvider>,
  );
  return screen.findByText(pieces[0].title);
}

test("only a piece's owner gets its options", async () => {
  await open([{ title: 'Opener' }, { title: 'Ballad', ownerId: 'another', visibility: 'line' }]);
  expect(screen.getByText(/From your line/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Options for Ballad')).toBeNull();

  fireEvent.press(screen.getByLabelText('Options for Opener'));
  fireEvent.press(await screen.findByText('Replace from file'));
  expect(mockNavigate).toHaveBeenCalledWith('Import', { replacePieceId: 'Opener' });
});

test('a piece is not called private until the server has confirmed it', async () => {
  await open([{ title: 'Opener' }], ['Opener']);
  expect(screen.getByText(/Still shared/)).toBeOnTheScreen();
});

test('of 500 pieces, only the first screenful is drawn', async () => {
  await open(Array.from({ length: 500 }, (_, index) => ({ title: `Lick ${index}` })));
  expect(screen.getAllByText(/^Lick/).length).toBeLessThan(30);
});
