import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell whose size is reported only for the row that it holds now. Sizes arrive late, and FlashList 2.3 throws
 * "index out of bounds" for a row that has left the list meanwhile. This can go when `validateItemSize` checks its index.
 */
export function ListCell({ onLayout, index, ...props }: ViewProps & { index: number; ref?: Ref<View> }): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
