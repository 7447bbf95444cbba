import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { request } from '@/app/features/online/request';
import { Unloaded } from '@/app/features/online/Unloaded';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetRows } from '@/components/ui/SheetRows';
import { Text } from '@/components/ui/Text';
import { refreshBlocks, useBlocks } from '../hooks/useBlocks';

export function BlockedSheet({ onClose }: { onClose: () => void }): ReactElement {
  const blocks = useBlocks();
  const unblocking = useMutation({
    mutationFn: (authorId: string) =>
      request(({ unblockAuthor }, userId) => unblockAuthor(userId, authorId)),
    onSettled: refreshBlocks,
  });
  return (
    <Sheet title="Blocked authors" onClose={onClose}>
      {blocks.isSuccess ? (
        <>
          <Text tone="textMuted">
            {blocks.data.length > 0
              ? "Their music doesn't show in Browse."
              : "You haven't blocked anyone. To do so, open their piece and tap the flag."}
          </Text>
          <SheetRows>
            {blocks.data.map(({ id, displayName }) => (
              <Row
                key={id}
                title={displayName}
                action={
                  <Button
                    kind="quiet"
                    label="Unblock"
                    disabled={unblocking.isPending}
                    onPress={() => unblocking.mutate(id)}
                  />
                }
              />
            ))}
          </SheetRows>
        </>
      ) : (
        <Unloaded subject="the list" queries={[blocks]} />
      )}
    </Sheet>
  );
}
