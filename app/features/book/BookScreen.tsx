import { type ReactElement, useDeferredValue, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { EXERCISE_CHAPTERS, RUDIMENT_CHAPTERS } from '@/core/book/book';
import { ChapterCard } from './components/ChapterCard';

const CHAPTERS = { exercises: EXERCISE_CHAPTERS, rudiments: RUDIMENT_CHAPTERS };
const SECTIONS = [
  { value: 'exercises', label: 'Exercises' },
  { value: 'rudiments', label: 'Rudiments' },
] as const;

export function BookScreen({ navigation }: ScreenProps<'Book'>): ReactElement {
  const [section, setSection] = useState<keyof typeof CHAPTERS>('exercises');
  const chapters = useDeferredValue(CHAPTERS[section]);
  return (
    <Screen title="Exercise book" onBack={navigation.goBack}>
      <Segmented label="Section" choices={SECTIONS} value={section} onChange={setSection} />
      {chapters.map((chapter) => (
        <ChapterCard key={chapter.skill} {...chapter} />
      ))}
    </Screen>
  );
}
