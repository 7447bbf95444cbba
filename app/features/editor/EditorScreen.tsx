import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function EditorScreen(): ReactElement {
  return <Screen title="Editor" />;
}
