import { render, screen } from '@testing-library/react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { PaperProvider } from 'react-native-paper';
import { levelProgress } from '@/core/progress/xp';
import { useProgress } from '@/store/progress';
import { LIGHT_THEME } from '@/theme/paperTheme';
import { Banner } from './Banner';

jest.mock('@/store/progress', () => ({ useProgress: jest.fn() }));
jest.mock('@/store/session', () => ({ useSession: () => '' }));

test('the ring and the bar show the way to the next level', () => {
  useProgress.mockReturnValue({ xpTotal: 150, ...levelProgress(150) });
  render(
    <PaperProvider theme={LIGHT_THEME}>
      <Banner />
    </PaperProvider>,
  );
  expect(screen.getByLabelText('Level 1')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(CircularProgress).props.fill).toBe(25);
  expect(screen.getByLabelText('Progress to level 2')).toHaveAccessibilityValue({ now: 25 });
});
