export interface RingProps {
  size: number;
  thickness: number;
  /** From 0 to 1, clockwise from the top. */
  share: number;
  color: string;
  trackColor: string;
}
