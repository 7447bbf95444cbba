import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Chapter } from '@/core/book/types';
import { space } from '@/theme';
import { ExerciseRow } from './ExerciseRow';

export function ChapterCard({ skill, entries }: Chapter): ReactElement {
  return (
    <Card title={skill} flush>
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {entry.level !== entries[index - 1]?.level && (
            <Text variant="titleSmall" tone="primary" style={styles.level}>
              {entry.level}
            </Text>
          )}
          <ExerciseRow entry={entry} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ level: { paddingHorizontal: space.md, paddingTop: space.sm } });
