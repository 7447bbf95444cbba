import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { request } from '@/app/features/online/request';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { LineMember } from '@/core/cloud/lines';
import { DRUM_NAMES } from '@/core/music/kit';
import { ask } from '@/store/messages';
import { useSession } from '@/store/session';
import { type Line, refreshLines } from '../hooks/useLines';

export function MembersCard({ line }: { line: Line }): ReactElement {
  const canRemove = useSession(({ userId }) => userId === line.ownerId);
  const removal = useMutation({
    mutationFn: (memberId: string) =>
      request(({ callFunction }) =>
        callFunction('removeLineMember', { lineId: line.id, memberId }),
      ),
    onSuccess: refreshLines,
  });

  async function remove({ userId, displayName }: LineMember): Promise<void> {
    const isSure = await ask({
      title: `Remove ${displayName}?`,
      message:
        "They lose the line's music, and the pieces that they shared go with them. The join code changes.",
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isSure) removal.mutate(userId);
  }

  return (
    <Card flush title="Members">
      {line.members.map((member) => {
        const isOwner = member.userId === line.ownerId;
        return (
          <Row
            key={member.userId}
            icon={isOwner ? 'account-star-outline' : 'account-outline'}
            title={member.displayName}
            subtitle={DRUM_NAMES[member.drum] + (isOwner ? ' · Owner' : '')}
            action={
              canRemove &&
              !isOwner && (
                <IconButton
                  icon="account-remove-outline"
                  label={`Remove ${member.displayName}`}
                  disabled={removal.isPending}
                  onPress={() => remove(member)}
                />
              )
            }
          />
        );
      })}
    </Card>
  );
}
