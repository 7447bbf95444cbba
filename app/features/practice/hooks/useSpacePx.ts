import { useWindowDimensions } from 'react-native';
import { clamp } from '@/core/statistics';
import { usePracticeOptions } from '@/store/practiceOptions';

/** A measure of sixteenths, with its clef and meter, fits in this many staff spaces. */
const SPACES_ACROSS = 54;

/** The size of a staff space: by the size of the device, then by the player's choice. */
export function useSpacePx(): number {
  const { width, height } = useWindowDimensions();
  const scale = usePracticeOptions(({ notationScale }) => notationScale);
  return clamp(Math.min(width, height) / SPACES_ACROSS, 6, 9) * scale;
}
