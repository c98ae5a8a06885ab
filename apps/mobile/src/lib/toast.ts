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
