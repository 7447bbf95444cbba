import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ask } from '@/store/messages';
import { closeReel } from '@/store/reel';
import { DISCARD_REEL } from '../discardQuestion';

async function discard(): Promise<void> {
  if (await ask(DISCARD_REEL)) closeReel();
}

export function DiscardButton(): ReactElement {
  return <Button kind="danger" icon="delete-outline" label="Discard" onPress={discard} />;
}
