import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import { colors, radii, shadows, sizes } from '../../theme';
import { hideToast, type ToastOptions } from '../../utils/toast';
import { Button, Icon, IconButton, Inline, Text } from '../Common';

/** Clears the tab bar and a floating button, or a screen's footer. */
const BOTTOM_OFFSET = 140;

const TONES = {
  info: { name: 'information-outline', color: 'secondary' },
  success: { name: 'check-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
} as const;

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
  return (
    <Inline style={styles.toast}>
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
    </Inline>
  );
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <ToastManager
      useModal={false}
      showProgressBar={false}
      position="bottom"
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
      config={{ default: renderToast }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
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
