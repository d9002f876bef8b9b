import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes } from '../../theme';
import { hideToast } from '../../utils/toast';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

const ENTRY_DURATION_MS = 160;
const ENTRY_DISTANCE = 80;
const DOUBLE_TAP_INTERVAL_MS = 350;

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): unknown;
  children: ReactNode;
  /** False where the content brings its own list. */
  isScrollable?: boolean;
  /** Stays visible below the content. */
  footer?: ReactNode;
}

/** Ignores the second tap of a double tap on the control that opened the sheet. */
function Backdrop({ onPress }: { onPress(): unknown }): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Pressable
      testID="sheet-backdrop"
      accessible={false}
      tabIndex={-1}
      onPress={() => isEnabled && onPress()}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * A bottom sheet, open while it is mounted. Its children render in a portal, outside the screen's
 * React context, so hooks that need the screen belong in the component that renders the Sheet.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
  isScrollable = true,
  footer,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_DISTANCE);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    // A toast would cover the sheet's controls.
    hideToast();
    offset.set(withTiming(0, { duration: ENTRY_DURATION_MS }));
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [offset]);

  return (
    <Overlay>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { paddingTop: insets.top + 16 }]}
      >
        <Backdrop onPress={onClose} />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }, entryStyle]}
        >
          <Inline style={styles.header}>
            <Stack gap={0} grow>
              <Text role="heading" size={20} weight="bold" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text size={14} color="textMuted" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Inline>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { paddingLeft: sizes.pagePadding, paddingRight: 4, paddingVertical: 12 },
  content: { gap: 12, paddingHorizontal: sizes.pagePadding, paddingBottom: sizes.pagePadding },
});
