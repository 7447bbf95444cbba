import type { ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';
import type { RingProps } from './ringType';

export function Ring({ size, thickness, share, color, trackColor }: RingProps): ReactElement {
  return (
    <CircularProgress
      size={size}
      width={thickness}
      fill={100 * share}
      rotation={0}
      lineCap="round"
      tintColor={color}
      backgroundColor={trackColor}
    />
  );
}
