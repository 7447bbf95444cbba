import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { closeReel } from '@/store/reel';
import { askToDiscard } from '../hooks/useDiscardGuard';

async function discard(): Promise<void> {
  if (await askToDiscard()) closeReel();
}

export function DiscardButton(): ReactElement {
  return <Button kind="danger" icon="delete-outline" label="Discard" onPress={discard} />;
}
