import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that delivers a late layout event to its current handler, and drops it after unmounting.
 * FlashList 2.0 throws "index out of bounds" when a stale handler runs after the list has shrunk, as in a search.
 */
export function ListCell({ ref, style, onLayout, children }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}
