import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function BrowseScreen(): ReactElement {
  return <Screen title="Browse" />;
}
