import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { type Choice, Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import type { RouteKind } from '@/services/audio/outputs';
import { latencyOf, type Route, useLatencies } from '@/store/latencies';
import { space } from '@/theme';
import { ROUTE_LOOKS } from '../routeLooks';

const KINDS: Choice<RouteKind>[] = [
  { value: 'wired', label: 'Wired' },
  { value: 'bluetooth', label: 'Bluetooth' },
  { value: 'speaker', label: 'Speaker' },
];

interface Props {
  route: Route;
  /** Given where the platform can't tell, so that the player says. */
  onChoose?: (kind: RouteKind) => void;
}

export function RouteCard({ route, onChoose }: Props): ReactElement {
  const latencyMs = useLatencies((latencies) => latencyOf(route, latencies));
  const status = latencyMs === null ? 'Not calibrated yet' : 'Calibrated';
  const subtitle = route.name === null ? status : `${route.name} · ${status}`;
  return (
    <Card flush>
      <Row
        {...ROUTE_LOOKS[route.kind]}
        subtitle={route.kind === 'speaker' ? 'Needs no set-up' : subtitle}
        detail={latencyMs !== null && <Text variant="headlineSmall">{latencyMs} ms</Text>}
      />
      {onChoose && (
        <View style={styles.choice}>
          <Segmented
            label="Playing through"
            choices={KINDS}
            value={route.kind}
            onChange={onChoose}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
