import { act, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { useProgress } from '@/store/progress';
import { LIGHT_THEME } from '@/theme/paperTheme';
import { Milestones } from './Milestones';

jest.mock('@/store/folders', () => ({ watch: jest.fn() }));

test('names only the challenges and the level that are new', async () => {
  const { challenges } = useProgress.getState();
  const withDone = (count) => challenges.map((each, i) => ({ ...each, completed: i < count }));
  useProgress.setState({ level: 1, challenges: withDone(1) });
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <Milestones since={useProgress.getState()} />
    </ThemeProvider>,
  );
  expect(screen.queryByRole('alert')).toBeNull();

  act(() => useProgress.setState({ level: 2, challenges: withDone(2) }));
  const { title, xpReward } = challenges[1];
  expect(await screen.findByText('You reached level 2')).toBeOnTheScreen();
  expect(screen.getByText(/XP/)).toHaveTextContent(`+${xpReward} XP · ${title}`);
});
