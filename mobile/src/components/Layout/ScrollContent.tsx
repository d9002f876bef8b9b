import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import {
  RefreshControl,
  type RefreshControlProps,
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useAction } from '../../hooks/useAction';
import type { QueryStatus } from '../../hooks/useQueries';
import { useSyncEngine } from '../../hooks/useSession';
import { colors, sizes, type Spacing } from '../../theme';
import { QueryFallback } from '../Common';

/** Leaves room under a focused input for its error message and a footer. */
const KEYBOARD_CLEARANCE = 96;

/** Returns the horizontal padding that centres the content on a wide screen. */
export function usePagePadding(minPadding: number = sizes.pagePadding): number {
  return Math.max(minPadding, (useWindowDimensions().width - sizes.maxContentWidth) / 2);
}

/** Returns a pull-to-refresh control that reloads every query of the focused screen. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const engine = useSyncEngine();
  const [reloadQueries, isRefreshing] = useAction(() => engine.getSession()?.synchronizeState());
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={reloadQueries}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

interface ScrollContentProps {
  children: ReactNode;
  /** False in a form. */
  isRefreshable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The scrolling body of a screen. It keeps a focused input above the keyboard. */
export function ScrollContent({ children, isRefreshable = true, style }: ScrollContentProps): ReactNode {
  const refreshControl = useRefreshControl();
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={[
        { flexGrow: 1, gap: 12, paddingHorizontal: usePagePadding(), paddingTop: 12, paddingBottom: 24 },
        style,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'ListEmptyComponent' | 'ListHeaderComponent'> {
  /** Chooses between the skeleton, the error state and `emptyState` while `data` is empty. */
  status?: QueryStatus;
  emptyState: ReactNode;
  header?: ReactNode;
  gap?: Spacing;
  hasFab?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** The virtualised body of a screen. Cells are recycled, so an item must keep no state of its own. */
export function List<Item>({
  status,
  emptyState,
  header,
  gap = 12,
  hasFab,
  ...props
}: ListProps<Item>): ReactNode {
  const Separator = useMemo(() => () => <View style={{ height: gap }} />, [gap]);
  return (
    <FlashList
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: usePagePadding(),
        paddingTop: 12,
        paddingBottom: hasFab ? sizes.fabClearance : 24,
      }}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={{ gap: 8, paddingBottom: 12 }}>{header}</View> : null}
      ListEmptyComponent={
        <View>{status ? <QueryFallback status={status}>{emptyState}</QueryFallback> : emptyState}</View>
      }
      {...props}
    />
  );
}
