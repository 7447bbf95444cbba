import { memo, type ReactElement } from 'react';
import { BestTempo } from '@/app/features/book/components/BestTempo';
import { useStack } from '@/app/navigation/routes';
import { dayText } from '@/components/ui/dayText';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { DRUM_NAMES } from '@/core/music/kit';
import { type Drum, DRUMS, type PieceSummary } from '@/core/music/types';
import { useLibrary } from '@/store/library';
import { useSession } from '@/store/session';

interface Props {
  piece: PieceSummary;
  /** The drum that the list is filtered by. */
  drum?: Drum;
  onOptions: (piece: PieceSummary) => void;
}

const STANDINGS = {
  private: { icon: 'music-note-eighth', text: 'Private' },
  copy: { icon: 'content-copy', text: 'Your copy' },
  line: { icon: 'account-group-outline', text: 'Shared to line' },
  public: { icon: 'earth', text: 'Public' },
  stillShared: { icon: 'cloud-sync-outline', text: 'Still shared until it syncs' },
  fromLine: { icon: 'account-group', text: 'From your line' },
} satisfies Record<string, { icon: IconName; text: string }>;

function useStanding(piece: PieceSummary): keyof typeof STANDINGS {
  const isOwn = useSession(({ userId }) => userId === piece.ownerId);
  const isStillShared = useLibrary(({ stillSharedIds }) => stillSharedIds.includes(piece.id));
  if (!isOwn) return 'fromLine';
  if (piece.visibility !== 'private') return piece.visibility;
  if (isStillShared) return 'stillShared';
  return piece.sourcePieceId ? 'copy' : 'private';
}

export const PieceRow = memo(function PieceRow({ piece, drum, onOptions }: Props): ReactElement {
  const stack = useStack();
  const standing = useStanding(piece);
  const { id, title, parts, updatedAt } = piece;
  const drums = DRUMS.filter((each) => parts.some((part) => part.drum === each));
  const { icon, text } = STANDINGS[standing];
  return (
    <Row
      icon={icon}
      title={title}
      subtitle={`${drums.map((each) => DRUM_NAMES[each]).join(', ')}\n${text} · Updated ${dayText(updatedAt)}`}
      detail={<BestTempo pieceId={id} drum={drum} />}
      onPress={() => stack.navigate('Practice', { pieceId: id })}
      action={
        standing !== 'fromLine' && (
          <IconButton
            icon="dots-vertical"
            label={`Options for ${title}`}
            onPress={() => onOptions(piece)}
          />
        )
      }
    />
  );
});
