import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ReelScreen(): ReactElement {
  return <Screen title="Reel" />;
}
