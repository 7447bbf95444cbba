import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { MAX_TEMPO, MIN_TEMPO, parseTempo } from '@/core/music/tempo';
import type { TimeSig } from '@/core/music/types';
import { font, TOUCH_TARGET, usePalette } from '@/theme';
import { TempoStepper } from '../TempoStepper';

interface Props {
  tempo: number;
  step: number;
  timeSig: TimeSig;
  onChange: (tempo: number) => void;
}

interface Typing {
  text: string;
  /** What the field goes back to if the text is no tempo. */
  tempoBefore: number;
}

export function TempoField({ tempo, step, timeSig, onChange }: Props): ReactElement {
  const palette = usePalette();
  const [typing, setTyping] = useState<Typing | null>(null);
  const [isRefused, setIsRefused] = useState(false);

  // The tempo follows each keystroke, since on a phone a tap on Start leaves the field in focus.
  const type = (text: string): void => {
    const tempoBefore = typing?.tempoBefore ?? tempo;
    setTyping({ text, tempoBefore });
    setIsRefused(text.trim() !== '' && parseTempo(text) === null);
    onChange(parseTempo(text) ?? tempoBefore);
  };
  const stepBy = (direction: number): void => {
    setTyping(null);
    setIsRefused(false);
    onChange(tempo + direction * step);
  };

  return (
    <View style={styles.field}>
      <TempoStepper tempo={tempo} timeSig={timeSig} onStep={stepBy}>
        <TextInput
          aria-label="Tempo"
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.1}
          value={typing?.text ?? String(tempo)}
          onChangeText={type}
          onBlur={() => setTyping(null)}
          style={[styles.input, { color: palette.text }]}
        />
      </TempoStepper>
      {isRefused && (
        <Text role="alert" variant="bodyMedium" tone="bad">
          {`Type a number from ${MIN_TEMPO} to ${MAX_TEMPO}.`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: 184 },
  input: {
    width: 56,
    height: TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
    fontFamily: font.display,
    fontSize: 26,
  },
});
