import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function PracticeScreen(): ReactElement {
  return <Screen title="Practice" />;
}
