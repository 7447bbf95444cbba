import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/theme';

interface Props {
  x: number;
  y: number;
  clean: boolean;
}

export const MARK_RADIUS = 6;

/** A filled diamond for a clean rep, and a ring for any other. */
export function RepMark({ x, y, clean }: Props): ReactElement {
  const { good, surface, textMuted } = usePalette();
  const r = MARK_RADIUS;
  if (clean) return <Path d={`M${x - r},${y} l${r},${-r} l${r},${r} l${-r},${r} Z`} fill={good} />;
  return <Circle cx={x} cy={y} r={r / 2} fill={surface} stroke={textMuted} strokeWidth={1.5} />;
}
