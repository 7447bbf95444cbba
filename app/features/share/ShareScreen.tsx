import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ShareScreen(): ReactElement {
  return <Screen title="Share" />;
}
