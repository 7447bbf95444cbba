import { useWindowDimensions } from 'react-native';
import { usePracticeOptions } from '@/store/practiceOptions';

/** A measure of sixteenths, with its clef and meter, fits in this many staff spaces. */
const SPACES_IN_A_MEASURE = 52;
const PHONE = { widthPx: 374, spacePx: 7.2 };
/** A tablet has height to spare, and stands further off. */
const TABLET = { shortSidePx: 600, scale: 1.3 };

/** The size of a staff space. A page wider than a phone's spends most of its room on more measures. */
export function useSpacePx(widthPx: number): number {
  const scale = usePracticeOptions(({ notationScale }) => notationScale);
  const { width, height } = useWindowDimensions();
  const deviceScale = Math.min(width, height) >= TABLET.shortSidePx ? TABLET.scale : 1;
  const roomyPx = deviceScale * PHONE.spacePx * (widthPx / PHONE.widthPx) ** 0.25;
  return scale * Math.min(widthPx / SPACES_IN_A_MEASURE, roomyPx);
}
