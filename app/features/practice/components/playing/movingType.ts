import type { ViewProps } from 'react-native';
import type { Keyframes } from '@/core/practice/keyframes';
import type { Take } from '@/services/audio/take';

/** A view that follows keyframes through a take, and keeps moving while JavaScript is busy. */
export interface MovingProps extends ViewProps {
  take: Take;
  x?: Keyframes;
  y: Keyframes;
  /** How far it moves for each unit of the keyframes. */
  unitPx: number;
}
