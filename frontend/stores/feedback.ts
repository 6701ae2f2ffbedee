import { t } from 'i18next';
import { create } from 'zustand';
import type { ButtonVariant } from '@/components/ui/Button';

export interface Choice<Id extends string> {
  id: Id;
  label: string;
  variant?: ButtonVariant;
}

interface Question<Id extends string = string> {
  title: string;
  message?: string;
  /** The first is the safe or main choice. */
  choices: Choice<Id>[];
}

interface Toast {
  message: string;
  tone: 'success' | 'danger' | 'accent';
}

interface Feedback {
  question: (Question & { answer: (id: string | null) => void }) | null;
  toast: Toast | null;
}

export const useFeedback = create<Feedback>(() => ({ question: null, toast: null }));

export const showToast = (message: string, tone: Toast['tone'] = 'success') =>
  useFeedback.setState({ toast: { message, tone } });

/** Resolves to null when the rider closes the dialog, or another question takes its place. */
export function askToChoose<Id extends string>(question: Question<Id>): Promise<Id | null> {
  useFeedback.getState().question?.answer(null);
  return new Promise((resolve) => {
    const answer = (id: string | null) => {
      useFeedback.setState({ question: null });
      resolve(question.choices.find((choice) => choice.id === id)?.id ?? null);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

export async function askToConfirm({ confirmLabel, destructive, ...text }: Confirmation) {
  const choice = await askToChoose({
    ...text,
    choices: [
      { id: 'confirm', label: confirmLabel, variant: destructive ? 'danger' : 'primary' },
      { id: 'cancel', label: t('common.cancel') },
    ],
  });
  return choice === 'confirm';
}
