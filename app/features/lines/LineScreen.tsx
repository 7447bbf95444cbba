import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function LineScreen(): ReactElement {
  return <Screen title="Line" />;
}
