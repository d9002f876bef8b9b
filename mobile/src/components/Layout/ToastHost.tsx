import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import { colors, radii, shadows, sizes } from '../../theme';
import { hideToast, type ToastOptions } from '../../utils/toast';
import { Button, Icon, IconButton, Inline, Text } from '../Common';

/** Clears the tab bar and a floating button, or a screen's footer. */
const BOTTOM_OFFSET = 140;
/** Clears a footer above the keyboard. */
const KEYBOARD_OFFSET = 80;

const TONES = {
  info: { name: 'information-outline', color: 'secondary' },
  success: { name: 'check-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
} as const;

function ToastFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom = Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET);
  return <Inline style={[styles.toast, { bottom }]}>{children}</Inline>;
}

function renderToast({
  text1: text,
  props: { tone = 'info', action } = {},
}: {
  text1?: string;
  props?: ToastOptions;
}): ReactNode {
  function runToastAction(): unknown {
    hideToast();
    return action?.onPress();
  }
  // The portal leaves toastify's touchable wrapper, inside which VoiceOver cannot reach the button.
  return (
    <Portal>
      <ToastFrame>
        {tone === 'progress' ? (
          <ActivityIndicator aria-hidden color={colors.secondary} />
        ) : (
          <Icon {...TONES[tone]} />
        )}
        <Text role="status" size={14} grow style={styles.text}>
          {text}
        </Text>
        {action ? (
          <Button variant="text" label={action.label} isCompact onPress={runToastAction} />
        ) : (
          <IconButton icon="close" label="Dismiss" size={20} onPress={hideToast} />
        )}
      </ToastFrame>
    </Portal>
  );
}

/** Shows toasts above `children` and their overlays. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <Portal.Host>
      {children}
      <ToastManager useModal={false} showProgressBar={false} config={{ default: renderToast }} />
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: sizes.maxSheetWidth,
    paddingLeft: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
  },
  text: { paddingVertical: 12 },
});
