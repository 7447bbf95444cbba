import { type BySample, bySample, SAMPLE_NAMES, type SampleName } from '@/core/sound/samples';

/** Loads every sample at the first call, and again only after a failure. */
export function sampleLoader<Value>(
  load: (name: SampleName) => Promise<Value>,
): () => Promise<BySample<Value>> {
  let loading: Promise<Value[]> | null = null;
  return async () => {
    try {
      const values = await (loading ??= Promise.all(SAMPLE_NAMES.map(load)));
      return bySample((_, i) => values[i]);
    } catch (error) {
      loading = null;
      throw error;
    }
  };
}
