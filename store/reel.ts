import { format } from 'date-fns/format';
import { create } from 'zustand';
import { mediaStore } from '@/services/media/mediaStore';
import { media } from '@/services/media/platform';
import type { ReelFile, ReelParts } from '@/services/media/types';
import { releaseAudio } from './audio';
import { showError, showMessage } from './messages';
import type { SetOutcome } from './practiceSet';
import { type ReelPlan, type Scene, shoot } from './reelShoot';

export interface Review {
  name: 'review';
  file: ReelFile;
  gallery: 'open' | 'saving' | 'saved' | 'denied';
}

type Stage =
  | { name: 'framing'; hasCameraFailed?: boolean }
  | { name: 'filming'; scene: Scene }
  | { name: 'composing'; progress: number | null }
  | { name: 'failed'; parts: ReelParts; reason: string }
  | Review;

interface Reel {
  stage: Stage;
  /** How the last rep went. */
  outcome: SetOutcome | null;
}

const FRAMING: Reel = { stage: { name: 'framing' }, outcome: null };

export const useReel = create<Reel>(() => FRAMING);

/** Aborted when the reel in hand is closed. Work on it that is still running then shows nothing. */
let current = new AbortController();
let playing = new AbortController();

function show(stage: Stage, closed: AbortSignal): void {
  if (!closed.aborted) useReel.setState({ stage });
}

/** Clears what a take left after it was closed or came to nothing, unless another has begun. */
function tidyUp(): void {
  if (useReel.getState().stage.name === 'framing') media.clear();
}

/** Whether closing the reel now would lose a finished take. */
export function isUnsaved(stage: Stage): boolean {
  if (stage.name === 'review') return stage.gallery !== 'saved';
  return stage.name === 'composing' || stage.name === 'failed';
}

/** Gives the URI to use from now on. The store keeps its copy only if the player saves the reel. */
async function putInStore(uri: string, closed: AbortSignal): Promise<string> {
  const store = mediaStore;
  if (!store) return uri;
  const id = await store.save(uri);
  if (closed.aborted) await store.remove(id);
  closed.addEventListener('abort', () => {
    if (isUnsaved(useReel.getState().stage)) store.remove(id).catch(showError);
  });
  return (await store.get(id)) ?? uri;
}

export async function composeReel(parts: ReelParts): Promise<void> {
  const { signal } = current;
  const name = `Tapoff-${format(Date.now(), 'yyyy-MM-dd-HHmmss')}.mp4`;
  const onProgress = (progress: number | null): void =>
    show({ name: 'composing', progress }, signal);
  onProgress(null);
  try {
    const gallery = (await media.maySave()) ? 'open' : 'denied';
    const composed = await media.compose(parts, { fileName: name, signal, onProgress });
    const file = { uri: await putInStore(composed, signal), name };
    show({ name: 'review', file, gallery }, signal);
  } catch (error) {
    show({ name: 'failed', parts, reason: (error as Error).message }, signal);
  }
  tidyUp();
}

export async function recordReel(plan: ReelPlan): Promise<void> {
  closeReel();
  const { signal } = current;
  playing = new AbortController();
  const showScene = (scene: Scene): void => show({ name: 'filming', scene }, signal);
  showScene({ kind: 'sticksUp' });
  const direction = { stop: playing.signal, drop: signal, show: showScene };
  const shot = await shoot(plan, direction).catch(() => null);
  if (signal.aborted) return tidyUp();

  releaseAudio();
  useReel.setState({ outcome: shot?.outcome ?? null });
  if (shot?.parts) return composeReel(shot.parts);
  show({ name: 'framing', hasCameraFailed: !shot }, signal);
  tidyUp();
}

/** Ends the rep early. What was played becomes the reel. */
export function stopReel(): void {
  playing.abort();
}

export async function saveReel(review: Review): Promise<void> {
  const { signal } = current;
  show({ ...review, gallery: 'saving' }, signal);
  try {
    show({ ...review, gallery: (await media.save(review.file)) ? 'saved' : 'denied' }, signal);
  } catch {
    show(review, signal);
    showMessage("Couldn't save the reel. Free some space and try again, or share it.");
  }
}

export function shareReel({ file }: Review): void {
  media.share(file).catch(() => showMessage("Couldn't share the reel. Try again, or save it."));
}

/** Ends whatever is going on, and removes the reel's files. */
export function closeReel(): void {
  current.abort();
  current = new AbortController();
  releaseAudio();
  useReel.setState(FRAMING);
  media.clear();
}
