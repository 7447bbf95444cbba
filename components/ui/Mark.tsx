import type { ReactElement } from 'react';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { usePalette } from '@/theme';

/** A marching stick lying along the x axis, from its butt to its neck. Its bead is at the origin. */
const SHAFT =
  'M-84-4.6H-36C-24-4.6-14-2.2-4-1.9V1.9C-14 2.2-24 4.6-36 4.6H-84A4.6 4.6 0 0 1-84-4.6Z';
const STICKS = ['translate(89 45.4) rotate(20)', 'translate(89 54.6) rotate(-20)'];

/** Tapoff's mark: two sticks that form an accent. */
export function Mark({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {STICKS.map((transform) => (
        <G key={transform} transform={transform} fill={palette.brass}>
          <Path d={SHAFT} />
          <Ellipse rx={5.6} ry={3.7} />
        </G>
      ))}
    </Svg>
  );
}
