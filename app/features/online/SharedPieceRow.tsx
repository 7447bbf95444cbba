import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import type { PieceDoc } from '@/core/cloud/pieces';
import { DRUM_NAMES } from '@/core/music/kit';

interface Props {
  piece: PieceDoc;
  onPress: () => void;
}

export function SharedPieceRow({ piece, onPress }: Props): ReactElement {
  const drums = piece.drums.map((drum) => DRUM_NAMES[drum]).join(', ');
  return (
    <Row
      icon="music-note-eighth"
      title={piece.title}
      subtitle={`${drums} · ${piece.defaultTempo}\u00a0BPM\nShared by ${piece.authorName}`}
      onPress={onPress}
    />
  );
}
