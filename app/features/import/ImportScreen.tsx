import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ImportScreen(): ReactElement {
  return <Screen title="Import" />;
}
