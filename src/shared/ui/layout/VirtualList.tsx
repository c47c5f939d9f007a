import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type VirtualListProps<Item> = Omit<FlashListProps<Item>, 'CellRendererComponent'> & {
  ref?: Ref<FlashListRef<Item>>;
};

/**
 * Passes a layout event to the cell's current `onLayout`, and drops it after an unmount. An earlier
 * `onLayout` throws if the list has since shrunk below its index (Shopify/flash-list#2291).
 */
function ListCell({ onLayout, ...viewProps }: ViewProps & { ref: Ref<View> }): ReactNode {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** FlashList, made safe for data that shrinks. Every long list uses it. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
