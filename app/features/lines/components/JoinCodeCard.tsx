import type { ReactElement } from 'react';
import { Platform, Share, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { showError } from '@/store/messages';
import { space } from '@/theme';
import type { Line } from '../hooks/useLines';

const HAS_SHARE_SHEET = Platform.OS !== 'web' || 'share' in navigator;

function invite({ name, joinCode }: Line): void {
  Share.share({ message: `Join ${name} on Tapoff with the code ${joinCode}.` }).catch(
    (error: Error) => {
      // A browser reports a closed share sheet as an error.
      if (error.name !== 'AbortError') showError(error);
    },
  );
}

export function JoinCodeCard({ line }: { line: Line }): ReactElement {
  return (
    <Card title="Join code">
      <View style={styles.row}>
        <Text selectable variant="headlineLarge" tone="primary" style={styles.code}>
          {line.joinCode}
        </Text>
        {HAS_SHARE_SHEET && (
          <IconButton
            filled
            icon="share-variant"
            label="Send the code"
            onPress={() => invite(line)}
          />
        )}
      </View>
      <Text variant="bodyMedium" tone="textMuted">
        Anyone with this code can join from their Lines tab.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  code: { letterSpacing: space.xs },
});
