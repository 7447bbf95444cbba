import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Meter } from '@/components/ui/Meter';
import type { FileState } from '../hooks/useScoreFile';

interface Props {
  state: FileState;
  replacedTitle?: string;
  onPick: () => void;
  onCancel: () => void;
}

const HOW_TO_EXPORT =
  'Export the score as MusicXML (.musicxml, .xml or .mxl) from MuseScore, Sibelius, Finale, Dorico, Flat or Noteflight. A full band score is fine.';

/** Everything before a file has been read: the invitation, the progress, or why it was refused. */
export function FileStep({ state, replacedTitle, onPick, onCancel }: Props): ReactElement {
  if (state.step === 'reading') {
    return (
      <EmptyState icon="file-music-outline" title="Reading the score" message={state.fileName}>
        <Meter label="Reading the score" share={state.share} />
        <Button kind="quiet" label="Cancel" onPress={onCancel} />
      </EmptyState>
    );
  }
  if (state.step === 'refused') {
    return (
      <EmptyState
        icon="file-alert-outline"
        title="Couldn't read this file"
        message={`${state.reason} ${state.advice}`}
      >
        <Button label="Choose another file" onPress={onPick} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="file-music-outline"
      title={replacedTitle ? 'Bring in the new revision' : 'Bring in your show music'}
      message={
        replacedTitle
          ? `“${replacedTitle}” takes its notes from a new MusicXML file, and keeps its drums, sharing and history.`
          : HOW_TO_EXPORT
      }
    >
      <Button icon="folder-open-outline" label="Choose a file" onPress={onPick} />
    </EmptyState>
  );
}
