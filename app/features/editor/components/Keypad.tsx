import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { undo } from '@/core/music/edits/draft';
import { hasMark, MARKS, toggleMark } from '@/core/music/edits/marks';
import { writeRest, writeStroke } from '@/core/music/edits/notes';
import { chooseValue, removeTuplet, repeatToEnd, TUPLETS } from '@/core/music/edits/rhythm';
import { partAt, slotAt, valueAt } from '@/core/music/edits/slots';
import { space, usePalette } from '@/theme';
import type { Editing } from '../hooks/useDraft';
import { DrumKeys } from './DrumKeys';
import { DynamicKeys } from './DynamicKeys';
import { Key, KeyRow } from './Key';
import { MoreKeys } from './MoreKeys';
import { ValueKey } from './ValueKey';

/** The keys that change the chosen slot. */
export function Keypad(editing: Editing): ReactElement {
  const { draft, update, edit } = editing;
  const palette = usePalette();
  const [sheet, setSheet] = useState<'more' | 'dynamic' | null>(null);
  const slot = slotAt(draft);
  const { base, dots, tuplet } = valueAt(draft);
  const isTriplet = tuplet?.actual === 3;
  return (
    <View
      style={[styles.keypad, { backgroundColor: palette.surface, borderColor: palette.border }]}
    >
      <KeyRow>
        <ValueKey {...editing} base={1} icon="music-note-quarter" />
        <ValueKey {...editing} base={1 / 2} icon="music-note-eighth" />
        <ValueKey {...editing} base={1 / 4} icon="music-note-sixteenth" />
        <Key
          text="Dot"
          icon="music-note-quarter-dotted"
          isOn={dots > 0}
          onPress={() => edit(chooseValue, { base, dots: dots > 0 ? 0 : 1 })}
        />
        <Key
          text="Triplet"
          icon="numeric-3"
          isOn={isTriplet}
          onPress={() =>
            isTriplet ? edit(removeTuplet) : edit(chooseValue, TUPLETS['Eighth triplet'])
          }
        />
        <Key text="More" icon="dots-horizontal" onPress={() => setSheet('more')} />
      </KeyRow>
      <KeyRow>
        {MARKS.map((mark) => (
          <Key
            key={mark}
            text={mark}
            isOn={hasMark(slot, mark)}
            onPress={() => edit(toggleMark, mark)}
          />
        ))}
        <Key text="pp–ff" label="Dynamic" onPress={() => setSheet('dynamic')} />
      </KeyRow>
      {partAt(draft).drum !== 'snare' && <DrumKeys {...editing} />}
      <KeyRow>
        <Key text="Undo" icon="undo" disabled={!draft.before} onPress={() => update(undo)} />
        <Key text="Fill" icon="repeat" onPress={() => edit(repeatToEnd)} />
        <Key text="Rest" icon="music-rest-quarter" onPress={() => edit(writeRest)} />
        <Key size="hand" text="L" label="Left hand" onPress={() => edit(writeStroke, 'L')} />
        <Key size="hand" text="R" label="Right hand" onPress={() => edit(writeStroke, 'R')} />
      </KeyRow>
      {sheet === 'more' && <MoreKeys {...editing} onClose={() => setSheet(null)} />}
      {sheet === 'dynamic' && <DynamicKeys {...editing} onClose={() => setSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: space.xs, padding: space.sm, borderTopWidth: 1 },
});
