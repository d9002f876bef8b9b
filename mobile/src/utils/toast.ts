import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';
import { getErrorMessage } from './errorMessages';

const MIN_DURATION_MS = 5000;
const DURATION_PER_CHARACTER_MS = 70;

export interface ToastOptions {
  tone?: 'info' | 'success' | 'error';
  /** For example Undo. */
  action?: { label: string; onPress(): unknown };
}

export function showToast(text: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type: 'default',
    text1: text,
    props: options,
    visibilityTime: Math.max(MIN_DURATION_MS, text.length * DURATION_PER_CHARACTER_MS),
  });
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
