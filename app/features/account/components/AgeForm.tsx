import type { ReactElement } from 'react';
import { z } from 'zod';
import { Text } from '@/components/ui/Text';
import { OneFieldForm } from './OneFieldForm';

const ageSchema = z
  .string()
  .trim()
  .regex(/^0?[1-9]\d?$/, 'Enter your age in years.');

export function AgeForm({ onAnswer }: { onAnswer: (age: number) => void }): ReactElement {
  return (
    <>
      <Text role="heading" variant="headlineSmall">
        First, how old are you?
      </Text>
      <OneFieldForm
        label="Your age"
        inputMode="numeric"
        schema={ageSchema}
        submitLabel="Continue"
        onSubmit={(age) => onAnswer(Number(age))}
      />
      <Text variant="bodyMedium" tone="textMuted" centered>
        Your age isn’t saved or sent anywhere.
      </Text>
    </>
  );
}
