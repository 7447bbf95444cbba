import { useEffect, useRef, useState } from 'react';
import { checkFileSize, EXPORT_AGAIN_ADVICE, ImportError } from '@/core/musicxml/importError';
import type { ReadScore } from '@/core/musicxml/types';
import type { PickedFile } from '@/services/files/pickedFile';
import { pickFile } from '@/services/files/pickFile';
import { showError } from '@/store/messages';

export type FileState =
  | { step: 'waiting' }
  | { step: 'reading'; fileName: string; share: number }
  | { step: 'refused'; reason: string; advice: string }
  | { step: 'read'; score: ReadScore };

interface ScoreFile {
  state: FileState;
  pick: () => void;
  cancel: () => void;
}

const WAITING: FileState = { step: 'waiting' };

function refusal(error: unknown): FileState {
  const reason = error instanceof Error ? error.message : String(error);
  return {
    step: 'refused',
    reason,
    advice: error instanceof ImportError ? error.advice : EXPORT_AGAIN_ADVICE,
  };
}

/** Picks a MusicXML file and reads it. Leaving the screen cancels the read. */
export function useScoreFile(): ScoreFile {
  const [state, setState] = useState<FileState>(WAITING);
  const reading = useRef<AbortController>(null);
  useEffect(() => () => reading.current?.abort(), []);

  async function read(file: PickedFile): Promise<void> {
    reading.current?.abort();
    reading.current = new AbortController();
    const { signal } = reading.current;
    const show = (next: FileState): void => {
      if (!signal.aborted) setState(next);
    };
    const onProgress = (share: number): void =>
      show({ step: 'reading', fileName: file.name, share });
    try {
      checkFileSize(file.byteCount);
      onProgress(0);
      // Loaded on first need, so that start-up never waits for the XML, zip and text decoders.
      const { readScore } = await import('@/core/musicxml/readScore');
      const score = await readScore(await file.read(), file.name, { onProgress, signal });
      show({ step: 'read', score });
    } catch (error) {
      show(refusal(error));
    }
    file.release();
  }

  function pick(): void {
    pickFile()
      .then((file) => file && read(file))
      .catch(showError);
  }

  function cancel(): void {
    reading.current?.abort();
    setState(WAITING);
  }

  return { state, pick, cancel };
}
