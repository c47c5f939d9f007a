import { use, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../config';
import { useBottomClearance } from './bottom-clearance';
import { useRefreshControl } from './refresh-control';
import { TopBarLayoutContext } from './top-bar-layout';

/** The space below the caret that keeps the field's box and its error visible. */
const CARET_CLEARANCE = 56;

interface ScreenProps {
  children: ReactNode;
  /** A Header. It does not scroll. */
  header?: ReactNode;
  /** A BottomBar. It stays above the keyboard. */
  footer?: ReactNode;
  /** Scrolls the content, and the focused field into view. Omit it if the content is a list. */
  isScrollable?: boolean;
  /** Replaces the content's default classes: `gap-4 px-4 pt-2` if scrollable, otherwise none. */
  contentClassName?: string;
  /** Draws the content under the status bar, for a cover or a map with a floating Header. */
  isFullBleed?: boolean;
  /** Adds pull to refresh to a scrollable screen. */
  onRefresh?(): unknown;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps scrolled full-bleed content from showing through the status bar. */
function StatusBarBackdrop(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute left-0 right-0 top-0 bg-background" style={{ height: insets.top }} />
  );
}

function ScrollableBody({
  children,
  footer,
  contentClassName = 'gap-4 px-4 pt-2',
  isFullBleed,
  onRefresh,
  scrollRef,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={Math.max(footerHeight - insets.bottom, 0) + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        // The number pads of iOS have no return key. Android ignores this value.
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        onScroll={
          isFullBleed
            ? (event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCREEN_MARGIN)
            : undefined
        }
        style={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: footer ? SCREEN_MARGIN : bottomClearance,
        }}
      >
        <View className={`grow ${contentClassName}`}>{children}</View>
      </KeyboardAwareScrollView>
      {isFullBleed && isScrolled && <StatusBarBackdrop />}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({ children, footer, contentClassName = '' }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const topBar = use(TopBarLayoutContext);

  // The keyboard covers the home bar, so the offset subtracts the padding reserved for it.
  // `automaticOffset` would omit the top bar if the screen is laid out before it is in the window.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topBar.y + topBar.height - insets.bottom}
      style={{ flex: 1 }}
    >
      <View className={`flex-1 ${contentClassName}`}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

/** The root of every page: background, safe areas and keyboard avoidance. */
export function Screen({ header, isScrollable, ...bodyProps }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: bodyProps.isFullBleed ? 0 : insets.top }}
    >
      {header}
      {isScrollable ? <ScrollableBody {...bodyProps} /> : <FixedBody {...bodyProps} />}
    </View>
  );
}
