import type { IconName } from '@/components/ui/Icon';
import type { RouteKind } from '@/services/audio/outputs';

export const ROUTE_LOOKS: Record<RouteKind, { title: string; icon: IconName }> = {
  speaker: { title: 'Speaker', icon: 'volume-high' },
  wired: { title: 'Wired headphones', icon: 'headphones' },
  bluetooth: { title: 'Bluetooth headphones', icon: 'bluetooth-audio' },
};
