import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { NoticeKind } from './Notice';

export type Question = {
  title: string;
  message?: string;
  /** Shown below `message`. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type Overlays = {
  /** The open sheets, lowest first. A toast or a question appears over the last. */
  sheets: string[];
  toast: { message: string; kind: NoticeKind } | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
};

export const useOverlays = create<Overlays>(() => ({ sheets: [], toast: null, question: null }));

/** A passing message that takes no taps. */
export function toast(message: string, kind: NoticeKind = 'info') {
  useOverlays.setState({ toast: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Asks in a dialog, and resolves to whether the user agreed. */
export function confirm(question: Question) {
  useOverlays.getState().question?.answer(false);
  return new Promise<boolean>((resolve) => {
    const answer = (confirmed: boolean) => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export const hideToast = () => useOverlays.setState({ toast: null });

/** Puts a sheet on top, until the function returned is called. */
export function raiseSheet(id: string) {
  useOverlays.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
  return () =>
    useOverlays.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== id) }));
}
