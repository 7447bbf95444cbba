import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function PreviewScreen(): ReactElement {
  return <Screen title="Preview" />;
}
