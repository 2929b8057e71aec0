import {
  createContext,
  useCallback,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { Unsubscribe } from '../../utils/createObservable';

const SheetHostContext = createContext<(() => Unsubscribe) | null>(null);

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const registerSheet = useRequiredContext(SheetHostContext, 'SheetHost');
  useLayoutEffect(() => registerSheet(), [registerSheet]);
}

/**
 * Draws sheets over `children`, and hides `children` from screen readers while a sheet is open.
 * React Native's View ignores `aria-modal`, which does this in a browser.
 */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerSheet = useCallback((): Unsubscribe => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerSheet}>
      <Portal.Host>
        <View className="flex-1" collapsable={false} aria-hidden={openSheetCount > 0}>
          {children}
        </View>
      </Portal.Host>
    </SheetHostContext>
  );
}
