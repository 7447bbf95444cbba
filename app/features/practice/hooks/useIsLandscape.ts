import { useWindowDimensions } from 'react-native';

/** Wider than any phone in portrait, where an open keyboard can also leave the window squat. */
const NARROWEST_LANDSCAPE = 520;

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > Math.max(height, NARROWEST_LANDSCAPE);
}
