import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The answer can't be taken back. */
  destructive?: boolean;
}

interface Messages {
  /** Shown together, so that none turns up after its screen is gone. */
  messages: string[];
  /** Asked one after the other. */
  questions: (Question & { resolve: (confirmed: boolean) => void })[];
}

export const useMessages = create<Messages>(() => ({ messages: [], questions: [] }));

export function showMessage(message: string): void {
  useMessages.setState(({ messages }) => ({ messages: [...new Set([...messages, message])] }));
}

export function showError(error: unknown): void {
  showMessage(error instanceof Error ? error.message : String(error));
}

export function dismissMessage(message: string): void {
  useMessages.setState(({ messages }) => ({
    messages: messages.filter((other) => other !== message),
  }));
}

export function ask(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    useMessages.setState(({ questions }) => ({
      questions: [...questions, { ...question, resolve }],
    }));
  });
}

export function answer(confirmed: boolean): void {
  const [current, ...questions] = useMessages.getState().questions;
  useMessages.setState({ questions });
  current?.resolve(confirmed);
}
