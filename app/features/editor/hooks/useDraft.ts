import { useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { type Change, commit, type Draft, openDraft } from '@/core/music/edits/draft';
import type { Music } from '@/core/music/types';
import { plural } from '@/core/plural';
import { ask, showError } from '@/store/messages';

type Update<Args extends unknown[]> = (draft: Draft, ...args: Args) => Draft;
type Edit<Args extends unknown[]> = (draft: Draft, ...args: Args) => Change;

export interface Editing {
  draft: Draft;
  /** For what costs no notes: choosing a slot, typing and Undo. */
  update: <Args extends unknown[]>(update: Update<Args>, ...args: Args) => void;
  /** Makes an edit, asking first if it drops notes, or says why it can't be made. */
  edit: <Args extends unknown[]>(edit: Edit<Args>, ...args: Args) => void;
}

export interface EditingSheet extends Editing {
  onClose: () => void;
}

/** A sheet closes before its edit, to make way for any question. */
export function closingOnEdit({ onClose, ...editing }: EditingSheet): Editing {
  return {
    ...editing,
    edit(edit, ...args) {
      onClose();
      editing.edit(edit, ...args);
    },
  };
}

function confirmDropping(count: number): Promise<boolean> {
  return ask({
    title: `Remove ${plural(count, 'note')}?`,
    message: 'This change takes out music that is written. Undo brings it back.',
    confirmLabel: 'Remove',
  });
}

function createEditing(music: Music): StoreApi<Editing> {
  return createStore<Editing>((set, get) => ({
    draft: openDraft(music),
    update: (update, ...args) => set({ draft: update(get().draft, ...args) }),
    async edit(edit, ...args) {
      const { draft } = get();
      try {
        const change = edit(draft, ...args);
        if (change.droppedNotes && !(await confirmDropping(change.droppedNotes))) return;
        set({ draft: commit(draft, change) });
      } catch (error) {
        showError(error);
      }
    },
  }));
}

/** Its functions never change, so an edit redraws only the keys that it changes. */
export function useDraft(music: Music): Editing {
  const [store] = useState(() => createEditing(music));
  return useStore(store);
}
