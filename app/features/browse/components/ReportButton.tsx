import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { request } from '@/app/features/online/request';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { REPORT_REASONS, type ReportReason } from '@/core/cloud/reports';
import type { SharedPiece } from '@/services/firebase/browse';
import { showMessage } from '@/store/messages';

const REASONS: Record<ReportReason, string> = {
  copyright: 'Shared without permission',
  offensive: 'Offensive words',
  spam: 'Spam, or not music',
};

interface Props {
  piece: SharedPiece;
  onBlocked: () => void;
}

export function ReportButton({ piece, onBlocked }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const reporting = useMutation({
    mutationFn: (reason: ReportReason) =>
      request(({ reportPiece }, userId) => reportPiece(userId, piece.id, reason)),
    onMutate: close,
    onSuccess: () => showMessage('Reported. A moderator will look at this piece.'),
  });
  const blocking = useMutation({
    mutationFn: () => request(({ blockAuthor }, userId) => blockAuthor(userId, piece)),
    onMutate: close,
    onSuccess: () => showMessage(`Browse no longer shows music from ${piece.authorName}.`),
  });
  return (
    <>
      <IconButton
        icon="flag-outline"
        label="Report or block"
        disabled={reporting.isPending || blocking.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Report this piece" onClose={close}>
          <Text tone="textMuted">
            What is wrong with it? Its author is not told who reported it.
          </Text>
          {REPORT_REASONS.map((reason) => (
            <Button
              key={reason}
              kind="secondary"
              label={REASONS[reason]}
              onPress={() => reporting.mutate(reason)}
            />
          ))}
          <Button
            kind="danger"
            icon="account-cancel-outline"
            label="Block its author"
            onPress={() => blocking.mutate(undefined, { onSuccess: () => onBlocked() })}
          />
        </Sheet>
      )}
    </>
  );
}
