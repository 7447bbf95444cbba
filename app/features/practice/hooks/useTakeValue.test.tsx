import { act, render, screen } from '@testing-library/react-native';
import { memo } from 'react';
import { Text } from 'react-native';
import { useTakeValue } from './useTakeValue';

jest.useFakeTimers();

const Line = memo(function Line({ take, lineSeconds }) {
  const line = useTakeValue(take, (seconds) => Math.floor(seconds / lineSeconds));
  return <Text>Line {line}</Text>;
});

test('a value follows the take, also after turning the phone has changed the page', () => {
  const take = { playedSeconds: jest.fn(() => 8) };
  render(<Line take={take} lineSeconds={2} />);
  screen.rerender(<Line take={take} lineSeconds={4} />);
  take.playedSeconds.mockReturnValue(12);
  act(() => jest.advanceTimersByTime(40));
  expect(screen.getByText(/Line/)).toHaveTextContent('Line 3');
});
