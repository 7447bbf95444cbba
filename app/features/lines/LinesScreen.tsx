import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function LinesScreen(): ReactElement {
  return <Screen title="Lines" />;
}
