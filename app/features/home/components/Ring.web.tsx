import type { ReactElement } from 'react';
import type { RingProps } from './ringType';

/** In a browser the phones' ring sets an SVG attribute that React reports as an error. */
export function Ring({ size, thickness, share, color, trackColor }: RingProps): ReactElement {
  const hole = size / 2 - thickness;
  const style = {
    width: size,
    height: size,
    borderRadius: '50%',
    background: `conic-gradient(${color} ${share}turn, ${trackColor} 0)`,
    mask: `radial-gradient(transparent ${hole - 1}px, black ${hole}px)`,
  };
  return <div style={style} />;
}
