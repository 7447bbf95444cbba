import type { Question } from '@/store/messages';

export const DISCARD_REEL: Question = {
  title: 'Discard this reel?',
  message: 'The video will be deleted. Any XP from the rep stays yours.',
  confirmLabel: 'Discard reel',
  cancelLabel: 'Keep it',
  destructive: true,
};
