import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function BookScreen(): ReactElement {
  return <Screen title="Book" />;
}
