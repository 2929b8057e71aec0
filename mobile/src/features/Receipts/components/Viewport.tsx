import { createContext, useCallback, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../../../components/layout/useBottomInset';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import { isMostlyVisible, type VerticalBounds } from '../isMostlyVisible';

type VisibilityCheck = (view: View | null) => Promise<boolean>;

const ViewportContext = createContext<VisibilityCheck | null>(null);

function measureBounds(view: View): Promise<VerticalBounds> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** Wraps a scroll view, so that its content can check what is visible. The area under the tab bar is excluded. */
export function Viewport({ children }: PropsWithChildren): ReactElement {
  const viewportRef = useRef<View>(null);
  const bottomInset = useBottomInset();

  const checkVisibility = useCallback<VisibilityCheck>(
    async (view) => {
      if (!view || !viewportRef.current) return false;
      const [viewBounds, { top, bottom }] = await Promise.all([
        measureBounds(view),
        measureBounds(viewportRef.current),
      ]);
      return isMostlyVisible(viewBounds, { top, bottom: bottom - bottomInset });
    },
    [bottomInset],
  );

  return (
    <View ref={viewportRef} collapsable={false} className="flex-1">
      <ViewportContext value={checkVisibility}>{children}</ViewportContext>
    </View>
  );
}

export function useVisibilityCheck(): VisibilityCheck {
  return useRequiredContext(ViewportContext, 'Viewport');
}
