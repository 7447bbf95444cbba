import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { Slot } from '@/services/storage/record';
import { currentFolder, type Scope, watch } from './folders';
import { showError } from './messages';

/** The records behind the stores of account scope, which move with a guest. */
export const accountSettings: Slot<unknown>[] = [];

interface Options<State> {
  name: string;
  scope: Scope;
  /** Give a field that is added later a `.default()`, so that older records still open. */
  schema: z.ZodType<State>;
  initial: State;
}

/** A zustand store of plain data that is loaded before screens show, and saved on each `setState`. */
export function persistedStore<State extends object>({
  name,
  scope,
  schema,
  initial,
}: Options<State>): UseBoundStore<StoreApi<State>> {
  const slot = { key: `settings/${name}`, label: 'some settings', schema, empty: initial };
  const store = create(() => initial);
  let isLoading = false;
  let savesUnderWay = 0;

  if (scope === 'account') accountSettings.push(slot);
  watch(scope, slot, (stored) => {
    if (savesUnderWay > 0) return;
    isLoading = true;
    store.setState(stored, true);
    isLoading = false;
  });
  store.subscribe((state) => {
    if (isLoading) return;
    savesUnderWay++;
    currentFolder(scope)
      .change((change) => change.write(slot, state))
      .catch(showError)
      .finally(() => savesUnderWay--);
  });
  return store;
}
