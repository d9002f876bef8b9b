import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { Banners } from './Banners';

interface ScreenProps {
  /** A Header, TabHeader or HeaderBar. */
  header: ReactNode;
  children: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  fillColor?: 'background' | 'surface';
  /** Shrinks the content for the keyboard. ScrollContent does not need it; a List with inputs does. */
  avoidsKeyboard?: boolean;
}

/** The frame of every screen: safe areas, header, banners and keyboard handling. */
export function Screen({
  header,
  children,
  footer,
  fillColor = 'background',
  avoidsKeyboard = false,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const frameStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors[header ? 'background' : fillColor],
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, frameStyle]}
    >
      {header}
      <Banners />
      <View style={[styles.fill, { backgroundColor: colors[fillColor], paddingBottom: bottomInset }]}>
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <KeyboardStickyView
            enabled={!avoidsKeyboard}
            offset={{ opened: tabBarHeight ?? bottomInset }}
            style={[styles.footer, { backgroundColor: colors[fillColor] }]}
          >
            {footer}
          </KeyboardStickyView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.border },
});
