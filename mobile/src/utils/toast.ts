import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';
import { getErrorMessage } from './errorMessages';

const MIN_DURATION_MS = 5000;
const DURATION_PER_CHARACTER_MS = 70;

export interface ToastOptions {
  /** A `progress` toast stays until it is hidden or replaced. */
  tone?: 'info' | 'success' | 'error' | 'progress';
  /** For example Undo. */
  action?: { label: string; onPress(): unknown };
}

export function showToast(text: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type: 'default',
    text1: text,
    props: options,
    autoHide: options.tone !== 'progress',
    visibilityTime: Math.max(MIN_DURATION_MS, text.length * DURATION_PER_CHARACTER_MS),
  });
}

export function hideToast(): void {
  Toast.hide();
}

/** Runs `action` and shows its failure as a toast. Resolves to whether it succeeded. */
export async function runAction(action: () => unknown): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    showToast(getErrorMessage(error), { tone: 'error' });
    return false;
  }
}
