import { z } from 'zod';
import { HEADPHONES, type Headphones, type Output, type RouteKind } from '@/services/audio/outputs';
import { showError } from './messages';
import { persistedStore } from './persisted';
import { updateProfile, useSession } from './session';

/** An output whose kind is known. Each has a latency of its own. */
export interface Route extends Output {
  kind: RouteKind;
}

const schema = z.object({
  latencies: z.record(z.string(), z.number()),
  /** What the player said is connected, for each output that the platform can't name. */
  answers: z.record(z.string(), z.enum(HEADPHONES)),
});

type Latencies = z.infer<typeof schema>;

export const useLatencies = persistedStore<Latencies>({
  name: 'latencies',
  scope: 'device',
  schema,
  initial: { latencies: {}, answers: {} },
});

const keyOf = ({ kind, id }: Output): string => `${kind}/${id}`;

export function latencyOf(
  route: Route | null,
  { latencies }: Latencies = useLatencies.getState(),
): number | null {
  return route && (latencies[keyOf(route)] ?? null);
}

/** The route that an output is taken for when the microphone doesn't hear the count-in. */
export function routeOf(
  output: Output,
  { answers }: Latencies = useLatencies.getState(),
): Route | null {
  const kind: RouteKind | undefined = output.kind ?? answers[keyOf(output)];
  return kind ? { ...output, kind } : null;
}

/** The route that an output is taken for when the microphone does hear it. */
export function audibleRouteOf(output: Output): Route {
  return { ...output, kind: output.kind ?? 'speaker' };
}

export function saveHeadphones(output: Output, kind: Headphones): void {
  useLatencies.setState(({ answers }) => ({ answers: { ...answers, [keyOf(output)]: kind } }));
}

export function saveLatency(route: Route, measuredMs: number): void {
  const latencyMs = Math.round(measuredMs);
  if (latencyMs !== latencyOf(route)) {
    useLatencies.setState(({ latencies }) => ({
      latencies: { ...latencies, [keyOf(route)]: latencyMs },
    }));
  }
  if (latencyMs !== useSession.getState().profile.latencyMs)
    updateProfile({ latencyMs }).catch(showError);
}
