import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { addPart, removePart } from '@/core/music/edits/parts';
import { DRUM_NAMES } from '@/core/music/kit';
import { DRUMS } from '@/core/music/types';
import { space } from '@/theme';
import type { Editing } from '../hooks/useDraft';
import { Key, KeyRow } from './Key';

export function PartsCard({ draft, edit }: Editing): ReactElement {
  const { parts } = draft.music;
  return (
    <Card title="Parts" flush>
      {parts.map(({ id, name }, index) => (
        <Row
          key={id}
          title={name}
          action={
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${name}`}
              disabled={parts.length === 1}
              onPress={() => edit(removePart, index)}
            />
          }
        />
      ))}
      <View style={styles.keys}>
        <KeyRow>
          {DRUMS.map((drum) => (
            <Key
              key={drum}
              size="wide"
              text={`+ ${DRUM_NAMES[drum]}`}
              label={`Add ${drum} part`}
              onPress={() => edit(addPart, drum)}
            />
          ))}
        </KeyRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  keys: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
