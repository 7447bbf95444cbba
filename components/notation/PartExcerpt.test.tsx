import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import Svg from 'react-native-svg';
import { partOf } from '@/core/engraving/testing/engrave';
import { measureOf } from '@/core/music/testing/build';
import { LIGHT } from '@/theme/palette';
import { PartExcerpt } from './PartExcerpt';

test('an excerpt names its measures and fits itself to its width', () => {
  const part = partOf(Array(4).fill(measureOf([1, 1, 1, 1])), 'snare', { name: 'Snare 1' });
  render(
    <ThemeProvider theme={{ palette: LIGHT }}>
      <PartExcerpt part={part} firstIndex={0} lastIndex={7} />
    </ThemeProvider>,
  );
  const lineWidthsAt = (width) => {
    const excerpt = screen.getByRole('img', { name: 'Snare 1 notation, measures 1–4' });
    fireEvent(excerpt, 'layout', { nativeEvent: { layout: { width } } });
    return screen.UNSAFE_getAllByType(Svg).map(({ props }) => Math.round(props.width));
  };
  expect(lineWidthsAt(300)).toEqual([300, 300]);
  expect(lineWidthsAt(700)).toEqual([700]);
});
