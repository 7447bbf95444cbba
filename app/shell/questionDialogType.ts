import type { Question } from '@/store/messages';

export interface QuestionDialogProps {
  question: Question;
  onAnswer: (confirmed: boolean) => void;
}
