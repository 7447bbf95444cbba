/** A value at given rep times. It moves evenly between them, and rests before and after. */
export interface Keyframes {
  seconds: number[];
  values: number[];
}

export type Stop = [seconds: number, value: number];

export function keyframes(stops: Stop[]): Keyframes {
  return { seconds: stops.map(([seconds]) => seconds), values: stops.map(([, value]) => value) };
}

export function valueAt({ seconds, values }: Keyframes, repSeconds: number): number {
  // Lets the screen call this on the UI thread. Elsewhere it is just a string.
  'worklet';
  const next = seconds.findIndex((time) => time > repSeconds);
  if (next <= 0) return values[next === 0 ? 0 : values.length - 1];
  const share = (repSeconds - seconds[next - 1]) / (seconds[next] - seconds[next - 1]);
  return values[next - 1] + share * (values[next] - values[next - 1]);
}
