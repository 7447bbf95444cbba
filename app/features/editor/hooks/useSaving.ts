import { useState } from 'react';
import { afterPaint } from '@/components/ui/afterPaint';
import { differ, type Draft } from '@/core/music/edits/draft';
import { finish } from '@/core/music/edits/finish';
import type { Music, Piece } from '@/core/music/types';
import { addPiece, saveMusic, useLibrary } from '@/store/library';
import { showError, showMessage } from '@/store/messages';

type Version = Pick<Piece, 'id' | 'updatedAt'>;

interface Saving {
  /** Undefined until a new piece is first saved. */
  pieceId?: string;
  hasUnsavedWork: boolean;
  /** False for a new piece, even an untouched one. */
  isSaved: boolean;
  isSaving: boolean;
  /** Gives the piece's id, or null when it could not be saved. */
  save: () => Promise<string | null>;
}

function inLibrary(pieceId: string): Version | undefined {
  return useLibrary.getState().pieces.find(({ id }) => id === pieceId);
}

/** When another device changed or deleted the piece meanwhile, neither version is lost. */
async function store(music: Music, over?: Version): Promise<Version | undefined> {
  if (over && over.updatedAt === inLibrary(over.id)?.updatedAt) {
    await saveMusic(over.id, music);
    return inLibrary(over.id);
  }
  const added = await addPiece(music, over?.id);
  if (over) showMessage('This piece changed somewhere else, so yours is saved as a copy.');
  return added;
}

export function useSaving(draft: Draft, opened?: Version): Saving {
  const [saved, setSaved] = useState({ draft, version: opened });
  const [isSaving, setIsSaving] = useState(false);
  const hasUnsavedWork = differ(draft, saved.draft);
  const pieceId = saved.version?.id;
  const isSaved = pieceId !== undefined && !hasUnsavedWork;

  const save = async (): Promise<string | null> => {
    if (isSaved) return pieceId;
    setIsSaving(true);
    await afterPaint();
    try {
      const version = await store(finish(draft), saved.version);
      setSaved({ draft, version });
      return version?.id ?? null;
    } catch (error) {
      showError(error);
      return null;
    } finally {
      setIsSaving(false);
    }
  };

  return { pieceId, hasUnsavedWork, isSaved, isSaving, save };
}
