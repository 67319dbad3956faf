import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { t } from '@/lib/i18n';
import { haptics } from '@/services/device/haptics';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface TextQuestion extends Question {
  label: string;
  initialValue?: string;
  maxLength?: number;
  /** Says what is wrong with the answer, if anything. A blank answer is never accepted. */
  validate?: (answer: string) => string | undefined;
}

export interface OpenDialog {
  id: number;
  question: Question | TextQuestion;
  /** Null means cancelled. */
  answer: (text: string | null) => void;
}

export interface ToastOptions {
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export const useDialog = create<{ open: OpenDialog | null }>(() => ({ open: null }));

let lastId = 0;

function ask(question: OpenDialog['question']): Promise<string | null> {
  useDialog.getState().open?.answer(null);
  return new Promise((resolve) => {
    const answer = (text: string | null): void => {
      useDialog.setState({ open: null });
      resolve(text);
    };
    useDialog.setState({ open: { id: ++lastId, question, answer } });
  });
}

export async function confirm(question: Question): Promise<boolean> {
  return (await ask(question)) !== null;
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    destructive: true,
  });
}

export function confirmDelete(title: string, message?: string): Promise<boolean> {
  return confirm({ title, message, confirmLabel: t('common.delete'), destructive: true });
}

/** Resolves with the trimmed answer, or null when cancelled. */
export function prompt(question: TextQuestion): Promise<string | null> {
  return ask(question);
}

export function toast(message: string, { tone = 'success', action }: ToastOptions = {}): void {
  if (tone !== 'info') haptics[tone]();
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone, action },
    visibilityTime: action || tone === 'error' ? 7000 : 3000,
  });
}

export function toastFailure({ message }: Error): void {
  toast(message, { tone: 'error' });
}
