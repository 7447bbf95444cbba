import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { request } from '@/app/features/online/request';
import { Button } from '@/components/ui/Button';
import { ask } from '@/store/messages';
import { useSession } from '@/store/session';
import type { Line } from '../hooks/useLines';

interface Props {
  line: Line;
  onLeft: () => void;
}

function consequences({ ownerId, members }: Line, userId: string): string {
  const heir = members.find((member) => member.userId !== userId);
  if (!heir) return "You're its only member, so the line closes. Your pieces stay in your library.";
  const succession = ownerId === userId ? ` ${heir.displayName} takes over as owner.` : '';
  return `Its music leaves your library, and the pieces that you shared go private.${succession}`;
}

export function LeaveButton({ line, onLeft }: Props): ReactElement {
  const userId = useSession((session) => session.userId);
  const leaving = useMutation({
    mutationFn: () => request(({ callFunction }) => callFunction('leaveLine', { lineId: line.id })),
  });

  async function leave(): Promise<void> {
    const isSure = await ask({
      title: `Leave ${line.name}?`,
      message: consequences(line, userId),
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (isSure) leaving.mutate(undefined, { onSuccess: () => onLeft() });
  }

  return <Button kind="danger" label="Leave line" busy={leaving.isPending} onPress={leave} />;
}
