import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

interface InitialScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The `onLayout` of the direct child of the Screen that the form opens at. */
  scrollToLayout(event: LayoutChangeEvent): void;
}

export function useInitialScroll(): InitialScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasScrolledRef = useRef(false);

  function scrollToLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }
  return { scrollRef, scrollToLayout };
}
