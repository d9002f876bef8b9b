import { noop, without } from 'es-toolkit';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** The ids of the open overlays, with the topmost last. */
const OverlayStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([[], noop]);

/** Hides all but the topmost layer from screen readers. `aria-modal` does not do that from inside a portal. */
function Layer({ overlayId, children }: { overlayId?: string; children: ReactNode }): ReactNode {
  const [overlayIds] = use(OverlayStackContext);
  const isCovered = overlayIds.length > 0 && overlayIds.at(-1) !== overlayId;
  return (
    <View
      // Flattening would remount the native children at each change of `isCovered`.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={{ flex: 1 }}
    >
      {children}
    </View>
  );
}

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <OverlayStackContext value={useState<string[]>([])}>
      <Portal.Host>
        <Layer>{children}</Layer>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** The portal of a sheet or dialog. It takes the keyboard and the screen reader from the content under it. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const overlayId = useId();
  const [, setOverlayIds] = use(OverlayStackContext);
  // A layout effect precedes the mount of `children`, so an `autoFocus` input among them keeps its keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => without(ids, overlayId));
  }, [overlayId, setOverlayIds]);
  return (
    <Portal>
      <Layer overlayId={overlayId}>{children}</Layer>
    </Portal>
  );
}
