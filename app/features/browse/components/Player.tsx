import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Paper } from '@/app/features/practice/components/page/Paper';
import { PiecePage } from '@/app/features/practice/components/setup/PiecePage';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedStrip } from '@/components/ui/SegmentedStrip';
import { Text } from '@/components/ui/Text';
import { measureLabels } from '@/core/music/measureLabels';
import { plural } from '@/core/plural';
import { wholePiece } from '@/core/timeline/loop';
import type { SharedPiece } from '@/services/firebase/browse';
import { useSession } from '@/store/session';
import { space } from '@/theme';
import { usePlayback } from '../hooks/usePlayback';

/** A shared piece to read and hear. Tapping a measure plays from there. */
export function Player({ piece: { music, authorName } }: { piece: SharedPiece }): ReactElement {
  const primaryDrum = useSession(({ profile }) => profile.primaryDrum);
  const [partId, setPartId] = useState(music.parts.find(({ drum }) => drum === primaryDrum)?.id);
  const part = music.parts.find(({ id }) => id === partId) ?? music.parts[0];
  const labels = useMemo(() => measureLabels(part.measures), [part]);
  const { isPlaying, measureIndex, playFrom, stop } = usePlayback(music, part.id);
  const sounding = { start: measureIndex + 1, end: measureIndex + 1 };
  return (
    <>
      <View style={styles.controls}>
        <View style={styles.about}>
          <Text variant="bodyMedium" tone="textMuted" style={styles.words}>
            {`${part.name} · ${plural(part.measures.length, 'measure')} · ${music.defaultTempo} BPM\nShared by ${authorName}`}
          </Text>
          <IconButton
            filled
            icon={isPlaying ? 'stop' : 'play'}
            label={isPlaying ? 'Stop' : 'Play'}
            onPress={isPlaying ? stop : () => playFrom(0)}
          />
        </View>
        {music.parts.length > 1 && (
          <SegmentedStrip
            label="Part"
            choices={music.parts.map(({ id, name }) => ({ value: id, label: name }))}
            value={part.id}
            onChange={setPartId}
          />
        )}
      </View>
      <Paper>
        {(size) => (
          <PiecePage
            {...size}
            part={part}
            bassDrum={null}
            labels={labels}
            loop={isPlaying ? sounding : wholePiece(part.measures.length)}
            focusIndex={measureIndex}
            onTapMeasure={playFrom}
          />
        )}
      </Paper>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  about: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
