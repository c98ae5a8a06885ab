import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { describeError } from './api-error';
import { currentLocale } from './i18n';

export const useToast = create<{ toast: { message: string; failed: boolean } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, { failed = false } = {}): void {
  useToast.setState({ toast: { message, failed } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Fits a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showToast(describeError(error, currentLocale()), { failed: true });
}

/** A notification inside the page, for where the system shows none. */
export interface NoticeToast {
  id: string;
  title: string;
  body: string;
  urgent: boolean;
  onPress: () => void;
}

const NOTICES_WAITING = 10;

/** The first one is shown, and the others wait their turn. */
export const useNoticeToasts = create<{ notices: NoticeToast[] }>(() => ({ notices: [] }));

/** An urgent notice goes ahead of those that are not, and nothing takes its place. */
export function showNoticeToast(notice: NoticeToast): void {
  useNoticeToasts.setState(({ notices }) => {
    const kept = [...notices.slice(0, 1), ...notices.slice(1).slice(1 - NOTICES_WAITING), notice];
    return { notices: kept.sort((a, b) => Number(b.urgent) - Number(a.urgent)) };
  });
}

export function dismissNoticeToast(id: string): void {
  useNoticeToasts.setState(({ notices }) => ({
    notices: notices.filter((notice) => notice.id !== id),
  }));
}

export const clearNoticeToasts = (): void => useNoticeToasts.setState({ notices: [] });
